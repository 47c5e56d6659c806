import { themes } from "@/constants/theme";
import type { DeviceLocale } from "@/lib/settings/unitSettings";
import type { PageLayout } from "@/services/pdfPrinter";

import { Html, html, type HtmlValue } from "./html";

const A4: PageLayout = { width: 595, height: 842, margin: 36 };
const LETTER: PageLayout = { width: 612, height: 792, margin: 36 };
const LETTER_REGIONS = "US CA MX PH CL CO CR GT PA PR SV VE".split(" ");

export const REPORT_COLORS = themes.light.colors;

export interface Report {
  title: string;
  /** The vehicle's name, or "All vehicles". */
  subject: string;
  /** The dates that the report covers. */
  periodText: string;
  body: Html;
}

export function getPageLayout({ regionCode }: DeviceLocale): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? "") ? LETTER : A4;
}

function buildStyleSheet({ width, height, margin }: PageLayout): Html {
  const { brand, onSurface, onSurfaceVariant, outline, controlBackground } = REPORT_COLORS;
  return new Html(`
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${onSurface}; font: 9.5pt/1.4 -apple-system, Roboto, "Noto Sans", sans-serif; font-variant-numeric: tabular-nums; }
    header { display: flex; justify-content: space-between; align-items: center; gap: 16pt; padding: 16pt 20pt; border-radius: 12pt; background: ${brand}; color: #fff; }
    h1 { margin: 0; font-size: 20pt; }
    h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
    h3 { margin: 14pt 0 4pt; font-size: 10.5pt; color: ${brand}; break-after: avoid; }
    p { margin: 2pt 0; overflow-wrap: anywhere; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid ${outline}; text-align: left; vertical-align: top; }
    th { color: ${onSurfaceVariant}; font-size: 8pt; text-transform: uppercase; }
    thead { break-after: avoid; }
    tr, figure, .stats { break-inside: avoid; }
    figure { margin: 6pt 0; }
    small { color: ${onSurfaceVariant}; font-size: 8.5pt; }
    .total { break-before: avoid; }
    .brand { flex: none; text-align: center; font-size: 13pt; font-weight: 800; line-height: 1.1; }
    section + section { break-before: page; }
    .columns { display: flex; align-items: flex-start; gap: 20pt; margin-top: 10pt; }
    .text { min-width: 68pt; overflow-wrap: anywhere; }
    .short, .number { white-space: nowrap; }
    .number { text-align: right; }
    .total td { border-top: 1pt solid ${onSurface}; border-bottom: 0; font-weight: 700; }
    .stats { display: flex; flex-wrap: wrap; gap: 8pt; margin: 6pt 0; }
    .stats div { flex: 1 1 auto; padding: 9pt 12pt; border-radius: 8pt; background: ${controlBackground}; }
    .stats b { display: block; font-size: 14pt; }
  `);
}

const BRAND_MARK = html`<svg width="56" height="34" viewBox="0 0 140 84" fill="none" stroke-linecap="round">
  <path d="M10 70a60 60 0 0 1 120 0" stroke="#fff" stroke-opacity=".3" stroke-width="14" />
  <path d="M10 70a60 60 0 0 1 112-30" stroke="#fff" stroke-width="14" />
  <path d="M70 70l33-19" stroke="${REPORT_COLORS.highlight}" stroke-width="8" />
  <circle cx="70" cy="70" r="10" fill="${REPORT_COLORS.highlight}" />
</svg>`;

/** A self-contained page: the print engines cannot load local files or fonts. */
export function renderDocument(
  { title, subject, periodText, body }: Report,
  layout: PageLayout,
  texts: { appName: string; footer: string },
): string {
  return html`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8" /><title>${title}</title><style>${buildStyleSheet(layout)}</style></head>
      <body>
        <header>
          <div><h1>${title}</h1><p>${subject} · ${periodText}</p></div>
          <div class="brand">${BRAND_MARK}<br />${texts.appName}</div>
        </header>
        <p class="number"><small>${texts.footer}</small></p>
        ${body}
      </body>
    </html>`.markup;
}

/** A row of headline figures. */
export function renderStats(stats: readonly { label: string; value: string }[]): Html {
  const cells = stats.map(
    ({ label, value }) => html`<div><b>${value}</b><small>${label}</small></div>`,
  );
  return html`<div class="stats">${cells}</div>`;
}

export interface TableColumn {
  heading: string;
  /** "text" wraps, "short" stays on one line, and "number" is also right-aligned. */
  kind: "text" | "short" | "number";
}

/** A table whose rows are never split over pages. */
export function renderTable(
  columns: readonly TableColumn[],
  rows: readonly HtmlValue[][],
  totalRow?: HtmlValue[],
): Html {
  const renderCells = (cells: HtmlValue[]) =>
    cells.map((cell, index) => html`<td class="${columns[index]?.kind}">${cell}</td>`);
  const headings = columns.map(({ heading, kind }) => html`<th class="${kind}">${heading}</th>`);
  return html`<table>
    <thead><tr>${headings}</tr></thead>
    <tbody>
      ${rows.map((cells) => html`<tr>${renderCells(cells)}</tr>`)}
      ${totalRow && html`<tr class="total">${renderCells(totalRow)}</tr>`}
    </tbody>
  </table>`;
}
