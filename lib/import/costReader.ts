import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/lib/input/fieldSchemas";
import { joinDetails } from "@/lib/text/joinDetails";
import { toMilli } from "@/lib/units/money";

import { findExpenseCategory, findRecordKind, findServiceType, isLabor } from "./cells/costNames";
import { toKeywords } from "./cells/keywords";
import { groupItems, memoizeResults } from "./collections";
import type { CsvRow } from "./csvRows";
import { type FieldReader, SkippedRowError } from "./fieldReader";
import { type Expense, type Service, sumTotalMilli } from "./records";
import { getFieldHeader, type SourceTable } from "./source";

const NEGATIVE_NUMBER = /^\D{0,4}[-−(]\D{0,4}\d/;

/** Turns a code such as "wheel_bearing" into "Wheel bearing". */
function toLabel(name: string): string {
  const label = name.replaceAll("_", " ").trim().slice(0, MAX_NAME_LENGTH);
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Interprets a list of types such as "air_filter,engine_oil". */
function classifyTypes(text: string) {
  const names = text
    .split(/[,;+\n]/)
    .map(toLabel)
    .filter(Boolean);
  return {
    recordKind: findRecordKind(text),
    category: names.every(findExpenseCategory) ? findExpenseCategory(text) : null,
    builtInTypes: names.flatMap((name) => findServiceType(name) ?? []),
    serviceTypes: names
      .filter((name) => !isLabor(name))
      .map((name) => findServiceType(name) ?? name),
  };
}

function joinNotes(notes: (string | null)[]): string | null {
  return joinDetails(...new Set(notes)).slice(0, MAX_NOTE_LENGTH) || null;
}

/** Returns the function that reads a row of `table` as a service or an expense, or throws SkippedRowError. */
export function createCostReader(table: SourceTable, fields: FieldReader) {
  const readTotal = fields.createNumberReader("total");
  const readOdometerKm = fields.createDistanceReader("odometer");
  const parseTypes = memoizeResults(classifyTypes);
  const headerKind = findRecordKind(getFieldHeader(table, "type"));

  function classifyRow(row: CsvRow) {
    const type = parseTypes(fields.getText(row, "type"));
    const title = parseTypes(fields.getText(row, "title"));
    const statedKind = parseTypes(fields.getText(row, "recordKind")).recordKind;
    for (const kind of [
      statedKind,
      type.recordKind,
      title.recordKind === "purchase" ? title.recordKind : null,
    ]) {
      if (kind && kind !== "service" && kind !== "expense")
        throw new SkippedRowError({ cause: kind });
    }
    if (NEGATIVE_NUMBER.test(fields.getText(row, "total")))
      throw new SkippedRowError({ cause: "income" });

    const category = type.category ?? (type.builtInTypes.length === 0 ? title.category : null);
    const namesService = type.builtInTypes.length > 0 || (statedKind ?? headerKind) === "service";
    return {
      isService:
        table.kind === "service" || (table.kind !== "expense" && category === null && namesService),
      category: category ?? "other",
      // Wipers filed under "Service" must not reset the general service reminder.
      types: [
        ...type.serviceTypes.filter(
          (name) => name !== "generalService" || title.builtInTypes.length === 0,
        ),
        ...title.builtInTypes,
      ],
    };
  }

  return (row: CsvRow): Service | Expense => {
    const { isService, category, types } = classifyRow(row);
    const { day } = fields.readDate(row);
    const total = readTotal(row);
    if (total === null) {
      fields.checkMissingNumber(row, "total", { isDerivable: false });
      fields.reportProblem(row, "missingCost", "total");
    }
    const record = {
      line: row.line,
      vehicleName: fields.readText(row, "vehicle") ?? "",
      vehicleModel: fields.getText(row, "model"),
      date: day,
      // Other apps write 0 for a cost without a reading.
      odometerKm: readOdometerKm(row) || null,
      needsReview: false,
      totalMilli: toMilli(total ?? 0),
    };
    const label = toLabel(fields.getText(row, "type"));
    const location = fields.readText(row, "location");
    const notes = [fields.readText(row, "title"), fields.readText(row, "notes")];

    if (!isService) {
      const typeNote = toKeywords(label) === category ? null : label;
      return {
        ...record,
        kind: "expense",
        category,
        notes: joinNotes([typeNote, location, ...notes]),
      };
    }
    const isPart =
      table.kind === "service" && record.totalMilli > 0 && label !== "" && !isLabor(label);
    const parts = isPart ? [{ name: label, costMilli: record.totalMilli }] : [];
    return {
      ...record,
      kind: "service",
      types,
      parts,
      workshop: location,
      notes: joinNotes(notes),
    };
  };
}

/** Joins the items that share a vehicle, day, odometer and workshop into one visit. */
export function mergeVisitItems(items: readonly Service[]): Service[] {
  const visits = groupItems(items, ({ vehicleName, date, odometerKm, workshop }) =>
    JSON.stringify([vehicleName, date, odometerKm, workshop]),
  );
  return [...visits.values()].map((visitItems) => ({
    ...visitItems[0],
    types: visitItems.flatMap(({ types }) => types),
    parts: visitItems.flatMap(({ parts }) => parts),
    totalMilli: sumTotalMilli(visitItems),
    notes: joinNotes(visitItems.map(({ notes }) => notes)),
  }));
}
