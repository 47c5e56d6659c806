import { parseCodeCell } from "../cells/numbers";
import { guessColumns } from "../columnGuessing";
import { findColumn, hasColumns } from "../sections";
import type { Decoders, Field, FormatName, ImportSource, MappingKind, Table } from "../source";

interface TableFormat extends Pick<ImportSource, "quantityUnit"> {
  format: FormatName;
  kind: MappingKind;
  /** The headers that identify the format. */
  signature: string[];
  /** The headers of the fields that `guessColumns` would miss or misread. */
  headers: Partial<Record<Field, string>>;
  decoders?: Decoders;
  hasPreciseOdometer?: boolean;
}

/** Returns a decoder that replaces a numeric code by its key in `codesByText`. */
function createCodeDecoder(codesByText: Record<string, number[]>) {
  const entries = Object.entries(codesByText);
  return (cell: string) =>
    entries.find(([, codes]) => codes.includes(parseCodeCell(cell)))?.[0] ?? cell;
}

/** Fill-up types are 0 invalid, 1 full, 2 partial and 3 first. Types 0 and 3 restart the chain. */
const SPRITMONITOR_DECODERS: Decoders = {
  isFull: createCodeDecoder({ yes: [0, 1, 3], no: [2] }),
  missedPrevious: createCodeDecoder({ yes: [0, 3], no: [1, 2] }),
  fuelType: createCodeDecoder({
    diesel: [1, 2, 3, 4],
    petrol: [6, 7, 8, 9, 18, 20, 22],
    lpg: [12],
    cng: [13, 14],
    electric: [19, 24],
    AdBlue: [21],
    Hydrogen: [23],
  }),
};

const TABLE_FORMATS: TableFormat[] = [
  {
    format: "brim",
    kind: "fuel",
    signature: ["Vehicle", "Amount", "Unit", "Missed previous", "Needs review"],
    headers: { needsReview: "Needs review" },
    hasPreciseOdometer: true,
  },
  {
    format: "fuelly",
    kind: "fuel",
    signature: ["fuelup_date", "price"],
    headers: { unitPrice: "price", total: "total", model: "model" },
  },
  {
    format: "fuelly",
    kind: "cost",
    signature: ["service_date", "service_type", "sub_service_types"],
    headers: {
      total: "price",
      recordKind: "service_type",
      type: "sub_service_types",
      model: "model",
    },
  },
  {
    format: "spritmonitor",
    kind: "fuel",
    signature: ["Datum", "Spritmenge", "Tankart"],
    headers: { isFull: "Tankart", missedPrevious: "Tankart", fuelType: "Kraftstoff" },
    decoders: SPRITMONITOR_DECODERS,
    quantityUnit: "L",
  },
  {
    format: "spritmonitor",
    kind: "fuel",
    signature: ["Date", "Odometer", "Trip", "Quantity", "Total price", "Currency", "Type"],
    headers: { isFull: "Type", missedPrevious: "Type", fuelType: "Fuel" },
    decoders: SPRITMONITOR_DECODERS,
  },
  {
    format: "spritmonitor",
    kind: "cost",
    signature: ["Datum", "Km-Stand", "Kostenart"],
    headers: {},
  },
];

/** Describes a file with one table: by its known format, or else by guessing. */
export function recognizeSingleTable(table: Table): ImportSource {
  const guess = guessColumns(table);
  const tableFormat = TABLE_FORMATS.find(({ signature }) => hasColumns(table, signature));
  if (!tableFormat) return { format: "generic", tables: [{ ...table, ...guess }], problems: [] };

  const { format, kind, headers, decoders, hasPreciseOdometer, quantityUnit } = tableFormat;
  const knownColumns = Object.entries(headers).map(([field, name]) => [
    field,
    findColumn(table, name),
  ]);
  const columns = { ...guess.columns, ...Object.fromEntries(knownColumns) };
  return {
    format,
    tables: [{ ...table, kind, columns, decoders, hasPreciseOdometer }],
    quantityUnit,
    problems: [],
  };
}
