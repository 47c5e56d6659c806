import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";

import { findRecordKind } from "./cells/costNames";
import { memoizeResults } from "./collections";
import { findTableQuantityUnit } from "./conventions";
import { createCostReader, mergeVisitItems } from "./costReader";
import type { CsvRow } from "./csvRows";
import { createFieldReader, type ReadOptions, SkippedRowError } from "./fieldReader";
import { createFillUpReader } from "./fillUpReader";
import type { Problem } from "./problems";
import type { FileRecord } from "./records";
import type { ImportSource, SourceTable } from "./source";

const BATCH_ROW_COUNT = 1000;

interface ReadResult {
  records: FileRecord[];
  problems: Problem[];
}

async function readTable(
  source: ImportSource,
  table: SourceTable,
  options: ReadOptions,
): Promise<ReadResult> {
  const records: FileRecord[] = [];
  const problems: Problem[] = [];
  const fields = createFieldReader(table, options, problems);
  const readFillUp = createFillUpReader(table, fields, {
    ...options,
    tableUnit: findTableQuantityUnit(source, table),
  });
  const readCost = createCostReader(table, fields);
  const parseRecordKind = memoizeResults(findRecordKind);

  function readRow(row: CsvRow): FileRecord {
    // An unquoted delimiter inside a value moves the later cells to the wrong columns.
    if (row.cells.slice(table.header.length).some(Boolean))
      throw new SkippedRowError({ cause: "extraCells" });
    const isFillUp =
      table.kind === "fuel" && parseRecordKind(fields.getText(row, "recordKind")) === null;
    return isFillUp ? readFillUp(row) : readCost(row);
  }

  for (const [index, row] of table.rows.entries()) {
    if ((index + 1) % BATCH_ROW_COUNT === 0) await yieldToEventLoop();
    const problemCount = problems.length;
    try {
      records.push(readRow(row));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      // The cause of skipping replaces the row's other problems.
      problems.splice(problemCount, Infinity, { line: row.line, ...error.problem });
    }
  }
  if (table.kind !== "service") return { records, problems };
  return {
    records: mergeVisitItems(records.filter((record) => record.kind === "service")),
    problems,
  };
}

/** Reads every row of `source` into a record, or into a problem that says why it was skipped. */
export async function readRecords(source: ImportSource, options: ReadOptions): Promise<ReadResult> {
  const results: ReadResult[] = [];
  for (const table of source.tables) results.push(await readTable(source, table, options));
  return {
    records: results.flatMap(({ records }) => records),
    problems: results.flatMap(({ problems }) => problems),
  };
}
