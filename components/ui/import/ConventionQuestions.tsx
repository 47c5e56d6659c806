import { Card, Column, Section, SegmentedControl, Text } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import {
  type ConventionOptions,
  type Conventions,
  listOpenConventions,
} from "@/lib/import/conventions";

interface ConventionQuestionsProps {
  options: ConventionOptions;
  values: Conventions;
  onChange: (answer: Partial<Conventions>) => void;
}

/** Asks what the file's own evidence does not settle. Renders nothing when it settles everything. */
export function ConventionQuestions({ options, values, onChange }: ConventionQuestionsProps) {
  const { translate } = useLocalization();
  const names = listOpenConventions(options);
  if (names.length === 0) return null;
  return (
    <Section title={translate("csvImport.questions.title")}>
      <Card>
        {names.map((name) => (
          <Column key={name} gap="xs">
            <Text variant="label">{translate(`csvImport.questions.${name}`)}</Text>
            <SegmentedControl
              label={translate(`csvImport.questions.${name}`)}
              options={options[name].map((value) => ({
                value,
                label: translate(`csvImport.answers.${value}`),
              }))}
              value={values[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
