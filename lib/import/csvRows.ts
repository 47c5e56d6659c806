import Papa from "papaparse";

import { UserFacingError } from "@/lib/errors";
import type { Translate } from "@/locales";

export const MAX_FILE_MEGABYTES = 20;
const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 2000;

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 20_000;

export interface CsvRow {
  /** The one-based line on which the row starts. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

function decodeText(bytes: Uint8Array, translate: Translate): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(translate("csvImport.errors.notUtf8"), { cause });
  }
}

/**
 * The delimiter that yields the most cells free of other delimiters. Papa Parse's own guess expects
 * rows of equal length, which titles and sections break, and is misled by decimal commas.
 */
function detectDelimiter(text: string, delimiters: readonly string[]): string {
  const lines = text
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .replace(/"[^"\n]*"/g, "")
    .split("\n");
  const cellCounts = delimiters.map(
    (delimiter) =>
      lines
        .filter((line) => line.includes(delimiter))
        .flatMap((line) => line.split(delimiter))
        .filter((cell) => !/[;\t|]/.test(cell)).length,
  );
  return delimiters[cellCounts.indexOf(Math.max(...cellCounts))] ?? ",";
}

/** Repairs spaces before an opening quote, and text after a closing one: `"Full tank" 2`. */
function repairQuotes(text: string, delimiter: string): string {
  const boundary = `${delimiter}\n`;
  const quotedCell = new RegExp(
    `(^|[${boundary}]) *"([^"]*(?:""[^"]*)*)"([^"${boundary}]*)(?=[${boundary}]|$)`,
    "g",
  );
  return text.replace(quotedCell, '$1"$2$3"');
}

/** The non-empty rows of a CSV file. Throws UserFacingError when it cannot be split into rows. */
export function readCsvRows(
  bytes: Uint8Array,
  translate: Translate,
  { delimiters = DELIMITERS, maxRowCount = MAX_ROW_COUNT } = {},
): CsvRow[] {
  const text = decodeText(bytes, translate).replace(/\r\n?/g, "\n").replaceAll("\0", "");
  const delimiter = detectDelimiter(text, delimiters);
  const rows: CsvRow[] = [];
  let line = 1;

  Papa.parse<string[]>(repairQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      if (errors.length > 0) {
        throw new UserFacingError(translate("csvImport.errors.unclosedQuote", { line }));
      }
      if (data.length > MAX_COLUMN_COUNT) {
        throw new UserFacingError(
          translate("csvImport.errors.tooManyColumns", { line, limit: MAX_COLUMN_COUNT }),
        );
      }
      const content = data.join("");
      if (content.trim() !== "") rows.push({ line, cells: data.map((cell) => cell.trim()) });
      if (rows.length > maxRowCount) {
        throw new UserFacingError(
          translate("csvImport.errors.tooManyRows", { limit: maxRowCount }),
        );
      }
      line += content.split("\n").length;
    },
  });
  return rows;
}
