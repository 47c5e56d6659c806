import type { LocalDate } from "@/lib/dates/localDate";
import {
  MAX_AMOUNT,
  MAX_DISTANCE_KM,
  MAX_MONEY_MILLI,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/lib/input/fieldSchemas";
import { fromMilli } from "@/lib/units/money";
import { KM_PER_UNIT } from "@/lib/units/units";

import { parseDateCell, type ParsedDate, parseTimeCell } from "./cells/dates";
import { createFlagParser, type FlagField } from "./cells/flags";
import { isBlank } from "./cells/keywords";
import { parseNumberCell } from "./cells/numbers";
import { findDistanceUnit, getUnitSuffix } from "./cells/units";
import { memoizeResults } from "./collections";
import { type Conventions, findColumnSeparator } from "./conventions";
import type { CsvRow } from "./csvRows";
import type { Problem, ProblemCause } from "./problems";
import { type Field, getDateText, getFieldHeader, getFieldText, type SourceTable } from "./source";

const MAX_VALUES = {
  amount: MAX_AMOUNT,
  unitPrice: fromMilli(MAX_MONEY_MILLI) / MAX_AMOUNT,
  total: fromMilli(MAX_MONEY_MILLI),
};

/** The apostrophe with which a CSV writer keeps a spreadsheet from running text as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

/** Thrown while reading a row that cannot be imported. */
export class SkippedRowError extends Error {
  constructor(readonly problem: Omit<Problem, "line">) {
    super(`Row skipped with cause ${problem.cause}`);
  }
}

export interface ReadOptions {
  conventions: Conventions;
  today: LocalDate;
  currencyDecimals: number;
}

export type FieldReader = ReturnType<typeof createFieldReader>;

/** Reads typed values from the rows of `table`. What it cannot take as written is added to `problems`. */
export function createFieldReader(
  table: SourceTable,
  { conventions, today }: ReadOptions,
  problems: Problem[],
) {
  const getText = (row: CsvRow, field: Field) => getFieldText(table, row, field);
  const describeCell = (row: CsvRow, field: Field) => ({
    value: getText(row, field),
    column: getFieldHeader(table, field),
  });

  function reportProblem(row: CsvRow, cause: ProblemCause, field: Field): void {
    problems.push({ line: row.line, cause, ...describeCell(row, field) });
  }

  function readText(row: CsvRow, field: Field): string | null {
    const cell = getText(row, field);
    if (cell === "") return null;
    const text = cell.replace(FORMULA_ESCAPE, "");
    const maxLength = field === "notes" || field === "title" ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH;
    if (text.length > maxLength) reportProblem(row, "truncatedText", field);
    return text.slice(0, maxLength);
  }

  function readDate(row: CsvRow): ParsedDate {
    const value = getDateText(table, row);
    const date = parseDateCell(value, conventions.dateOrder);
    if (!date)
      throw new SkippedRowError({ cause: isBlank(value) ? "missingDate" : "invalidDate", value });
    if (date.day > today) problems.push({ line: row.line, cause: "futureDate", value });
    return { day: date.day, time: parseTimeCell(getText(row, "time")) ?? date.time };
  }

  function createNumberReader(field: keyof typeof MAX_VALUES) {
    const separator = findColumnSeparator(table, field) ?? conventions.decimalSeparator;
    return (row: CsvRow): number | null => {
      const value = parseNumberCell(getText(row, field), separator);
      return value !== null && value <= MAX_VALUES[field] ? value : null;
    };
  }

  /** Call it for a field that gave no number. Unless its cell is blank, the row is reported or skipped. */
  function checkMissingNumber(
    row: CsvRow,
    field: Field,
    { isDerivable }: { isDerivable: boolean },
  ) {
    if (isBlank(getText(row, field))) return;
    if (!isDerivable)
      throw new SkippedRowError({ cause: "invalidNumber", ...describeCell(row, field) });
    reportProblem(row, "derivedNumber", field);
  }

  function createDistanceReader(field: "odometer" | "tripDistance") {
    const fileSeparator = table.hasPreciseOdometer ? conventions.decimalSeparator : undefined;
    const columnSeparator = findColumnSeparator(table, field) ?? fileSeparator;
    return (row: CsvRow): number | null => {
      const cell = getText(row, field);
      if (isBlank(cell)) return null;
      // Unless its column has decimals, "47,671" or "47.671" is a whole number.
      const value = parseNumberCell(
        cell,
        columnSeparator ?? (cell.includes(",") ? "point" : "comma"),
      );
      if (value !== null && value <= MAX_DISTANCE_KM) {
        return (
          value * KM_PER_UNIT[findDistanceUnit(getUnitSuffix(cell)) ?? conventions.distanceUnit]
        );
      }
      if (field === "odometer") reportProblem(row, "invalidOdometer", field);
      return null;
    };
  }

  /** An unknown word is reported, and read as `fallback`. */
  function createFlagReader(field: FlagField, fallback: boolean) {
    const hasColumn = table.columns[field] !== undefined;
    const distinctCells = hasColumn
      ? [...new Set(table.rows.map((row) => getText(row, field)))]
      : [];
    const parseFlag = memoizeResults(createFlagParser(field, distinctCells));
    return (row: CsvRow): boolean => {
      const flag = parseFlag(getText(row, field));
      if (flag === null) reportProblem(row, "invalidFlag", field);
      return flag ?? fallback;
    };
  }

  return {
    getText,
    reportProblem,
    readText,
    readDate,
    createNumberReader,
    checkMissingNumber,
    createDistanceReader,
    createFlagReader,
  };
}
