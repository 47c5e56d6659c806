import { CATEGORY_COLORS } from "@/constants/theme";
import { getValueRange, type SeriesPoint } from "@/lib/analytics/series";
import type { SpendBar } from "@/lib/analytics/spendBars";
import { COST_CATEGORIES, type CostCategory, sumAllCosts } from "@/lib/costs/costs";
import type { Formatter } from "@/lib/format/localization";

import { REPORT_COLORS } from "./document";
import { html, type Html } from "./html";

const WIDTH = 700;
const PLOT_TOP = 22;
const PLOT_BOTTOM = 150;
const MAX_BAR_WIDTH = 40;
const MAX_AXIS_LABEL_COUNT = 13;

function renderLabel(x: number, y: number, text: string): Html {
  return html`<text x="${x}" y="${y}" text-anchor="middle" font-size="10" fill="${REPORT_COLORS.onSurfaceVariant}">${text}</text>`;
}

function getCenterX(index: number, columnCount: number): number {
  return (WIDTH * (index + 0.5)) / columnCount;
}

/** `share` is the height as a fraction of the plot. */
function getY(share: number): number {
  return PLOT_BOTTOM - share * (PLOT_BOTTOM - PLOT_TOP);
}

function renderFrame(columns: readonly { axisLabel: string }[], marks: Html[]): Html {
  const labelStep = Math.ceil(columns.length / MAX_AXIS_LABEL_COUNT);
  const labels = columns.map(
    ({ axisLabel }, index) =>
      index % labelStep === labelStep - 1 &&
      renderLabel(
        Math.min(getCenterX(index, columns.length), WIDTH - 26),
        PLOT_BOTTOM + 16,
        axisLabel,
      ),
  );
  return html`<figure><svg viewBox="0 0 ${WIDTH} ${PLOT_BOTTOM + 22}" width="100%">
    <path d="M0 ${PLOT_BOTTOM}H${WIDTH}" stroke="${REPORT_COLORS.outline}" />${marks}${labels}
  </svg></figure>`;
}

export function renderSwatch(category: CostCategory): Html {
  return html`<svg width="9" height="9"><rect width="9" height="9" rx="3" fill="${REPORT_COLORS[CATEGORY_COLORS[category]]}" /></svg>`;
}

export function renderSpendChart(bars: readonly SpendBar[], formatter: Formatter): Html {
  const maxMilli = Math.max(1, ...bars.map(({ costs }) => sumAllCosts(costs)));
  const barWidth = Math.min(MAX_BAR_WIDTH, (WIDTH / bars.length) * 0.6);
  const marks = bars.map(({ costs }, index) => {
    const x = getCenterX(index, bars.length);
    let stackedMilli = 0;
    const segments = COST_CATEGORIES.map((category) => {
      const bottom = getY(stackedMilli / maxMilli);
      stackedMilli += costs[category];
      const top = getY(stackedMilli / maxMilli);
      return html`<rect x="${x - barWidth / 2}" y="${top}" width="${barWidth}" height="${bottom - top}"
        fill="${REPORT_COLORS[CATEGORY_COLORS[category]]}" />`;
    });
    return html`${segments}${renderLabel(x, getY(stackedMilli / maxMilli) - 5, formatter.formatWholeMoney(stackedMilli))}`;
  });
  return renderFrame(bars, marks);
}

export function renderLineChart(points: readonly SeriesPoint[], formatter: Formatter): Html {
  const [min, max] = getValueRange(points);
  const positions = points.map(({ value }, index) => ({
    value,
    x: getCenterX(index, points.length),
    y: getY((value - min) / (max - min)),
  }));
  const line = html`<polyline points="${positions.map(({ x, y }) => `${x},${y} `)}"
    fill="none" stroke="${REPORT_COLORS.brand}" stroke-width="2" />`;
  const dots = positions.map(
    ({ x, y, value }) => html`<circle cx="${x}" cy="${y}" r="3" fill="${REPORT_COLORS.brand}" />
      ${renderLabel(x, y - 9, formatter.formatNumber(value, 1))}`,
  );
  return renderFrame(points, [line, ...dots]);
}
