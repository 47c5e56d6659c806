import Papa from "papaparse";

import type { DeviceLocale } from "@/lib/settings/unitSettings";

/** Pass dates as `YYYY-MM-DD` text, which spreadsheets read in every locale. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = "text/csv";

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";
/** These regions separate lists with semicolons although they write a decimal point. */
const SEMICOLON_REGIONS = ["CH", "LI"];
/** Text that a spreadsheet would evaluate. A plain negative number is left alone. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;
const MAX_DECIMALS = 6;

/**
 * A CSV file that opens in a spreadsheet set to `locale`: numbers have its decimal separator and
 * cells its list separator. Text that would run as a formula gets a leading apostrophe.
 */
export function writeCsv(rows: readonly (readonly CsvCell[])[], locale: DeviceLocale): string {
  const hasDecimalComma = locale.decimalSeparator === ",";
  const usesSemicolon = hasDecimalComma || SEMICOLON_REGIONS.includes(locale.regionCode ?? "");

  function formatCell(cell: CsvCell): string | null {
    if (typeof cell !== "number") return cell;
    const text = String(Number(cell.toFixed(MAX_DECIMALS)));
    return hasDecimalComma ? text.replace(".", ",") : text;
  }

  const body = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter: usesSemicolon ? ";" : ",", escapeFormulae: FORMULA_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
