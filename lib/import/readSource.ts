import { UserFacingError } from "@/lib/errors";
import type { Translate } from "@/locales";

import { readCsvRows } from "./csvRows";
import { recognizeDrivvo } from "./formats/drivvo";
import { recognizeFuelio } from "./formats/fuelio";
import { recognizeSingleTable } from "./formats/singleTable";
import { reportPreamble, splitSections, toSection } from "./sections";
import type { ImportSource } from "./source";

/** Splits a CSV file into tables and identifies their columns. Throws UserFacingError for a refused file. */
export function readSource(bytes: Uint8Array, translate: Translate): ImportSource {
  const rows = readCsvRows(bytes, translate);
  const sections = splitSections(rows);
  const wholeFile = toSection(rows);
  const sectionedSource = recognizeFuelio(sections) ?? recognizeDrivvo(sections);
  const source = sectionedSource ?? recognizeSingleTable(wholeFile);

  if (!source.tables.some((table) => table.header.length > 1 && table.rows.length > 0)) {
    throw new UserFacingError(translate("csvImport.errors.noRows"));
  }
  const preambleProblems = (sectionedSource ? sections : [wholeFile]).flatMap(reportPreamble);
  return { ...source, problems: [...preambleProblems, ...source.problems] };
}
