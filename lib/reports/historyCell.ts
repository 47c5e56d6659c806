import type { Localization } from "@/lib/format/localization";
import { getHistoryRecordTitle, type HistoryRecord } from "@/lib/service/historyRecord";
import { joinDetails } from "@/lib/text/joinDetails";

import { html, type Html } from "./html";

/** A table cell of a `title` over smaller `details`. */
export function renderItemCell(title: string, details: string): Html {
  return html`${title}${details && html`<br /><small>${details}</small>`}`;
}

export function renderHistoryCell(
  record: HistoryRecord,
  { translate, formatter }: Localization,
): Html {
  const parts = record.parts.map(
    ({ name, costMilli }) => `${name} (${formatter.formatMoney(costMilli)})`,
  );
  return renderItemCell(
    getHistoryRecordTitle(record, translate),
    joinDetails(record.workshop, parts.join(", "), record.notes),
  );
}
