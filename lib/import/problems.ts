import type { Translate } from "@/locales";

import type { AssignableField } from "./source";

const PROBLEM_OUTCOMES = ["skipped", "review", "note"] as const;
export type ProblemOutcome = (typeof PROBLEM_OUTCOMES)[number];

const OUTCOMES_BY_CAUSE = {
  missingDate: "skipped",
  invalidDate: "skipped",
  invalidNumber: "skipped",
  missingAmount: "skipped",
  extraCells: "skipped",
  unsupportedFuel: "skipped",
  missingTank: "skipped",
  unitMismatch: "skipped",
  repeatedFillUp: "skipped",
  alreadyStored: "skipped",
  template: "skipped",
  income: "skipped",
  purchase: "skipped",
  memo: "skipped",
  unusedSection: "skipped",
  unusedColumns: "skipped",
  preamble: "skipped",
  missingOdometer: "review",
  unorderedOdometer: "review",
  repeatedOdometer: "review",
  invalidOdometer: "note",
  derivedNumber: "note",
  missingCost: "note",
  costMismatch: "note",
  invalidFlag: "note",
  futureDate: "note",
  truncatedText: "note",
  replacedFuel: "note",
  foreignCurrency: "note",
  assumedUnitPrice: "note",
  assumedTotal: "note",
  suspectedGap: "note",
} as const satisfies Record<string, ProblemOutcome>;

export type ProblemCause = keyof typeof OUTCOMES_BY_CAUSE;

/** Something in the file that is not imported, or not as written. */
export interface Problem {
  /** One-based. Null when the problem concerns the whole file. */
  line: number | null;
  cause: ProblemCause;
  value?: string;
  column?: string;
  count?: number;
}

export function getProblemOutcome({ cause }: Problem): ProblemOutcome {
  return OUTCOMES_BY_CAUSE[cause];
}

const MAX_QUOTED_LENGTH = 300;

export function describeProblem(problem: Problem, translate: Translate): string {
  const { cause, value = "", column = "", count = 1 } = problem;
  return translate(`csvImport.problems.${cause}`, {
    value: value.slice(0, MAX_QUOTED_LENGTH),
    column,
    count,
  });
}

/** Sorts by outcome, then by line. */
export function sortProblems(problems: readonly Problem[]): Problem[] {
  return PROBLEM_OUTCOMES.flatMap((outcome) =>
    problems
      .filter((problem) => getProblemOutcome(problem) === outcome)
      .sort((first, second) => (first.line ?? 0) - (second.line ?? 0)),
  );
}

export function describeMissingFields(
  fields: readonly AssignableField[],
  translate: Translate,
): string {
  const names = fields.map((field) => translate(`csvImport.fields.${field}`));
  return translate("csvImport.errors.missingColumns", { names: names.join(", ") });
}
