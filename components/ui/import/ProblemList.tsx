import { type ReactNode, useMemo } from "react";

import { Card, Column, IconTile, List, Row, SectionHeader, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { groupItems } from "@/lib/import/collections";
import { describeProblem, getProblemOutcome, type Problem } from "@/lib/import/problems";

const OUTCOME_TILES = {
  skipped: { icon: "minus-circle-outline", tone: "neutral" },
  review: { icon: "alert-outline", tone: "warning" },
  note: { icon: "information-outline", tone: "info" },
} as const;

function ProblemRow({ problem }: { problem: Problem }) {
  const { translate } = useLocalization();
  const { line } = problem;
  return (
    <Card>
      <Row accessible gap="md">
        <IconTile {...OUTCOME_TILES[getProblemOutcome(problem)]} />
        <Column flex={1}>
          <Text variant="label">
            {line === null
              ? translate("csvImport.wholeFile")
              : translate("csvImport.line", { line })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeProblem(problem, translate)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** The scrolling body of the preview: `header`, then every problem under the heading of its outcome. */
export function ProblemList({ problems, header }: { problems: Problem[]; header: ReactNode }) {
  const { translate, formatter } = useLocalization();
  const items = useMemo(
    () =>
      [...groupItems(problems, getProblemOutcome)].flatMap(([outcome, group]) =>
        group.map((problem, index) => ({ problem, outcome, index, groupSize: group.length })),
      ),
    [problems],
  );
  return (
    <List
      items={items}
      header={header}
      getKey={({ outcome, index }) => `${outcome}-${index}`}
      renderItem={({ problem, outcome, index, groupSize }) => (
        <>
          {index === 0 && (
            <SectionHeader
              title={translate(`csvImport.outcomes.${outcome}`)}
              detail={formatter.formatNumber(groupSize)}
            />
          )}
          <ProblemRow problem={problem} />
        </>
      )}
    />
  );
}
