/** Colours that only maps use, by colour scheme. */
export const mapColors = {
  light: {
    land: "#E8EEE9",
    grid: "#E0E8E2",
    road: "#FFFFFF",
    roadOutline: "#CFDAD3",
    ring: "#9FB1A6",
    park: "#DBEDDD",
    water: "#CFE2F3",
    position: "#2E73C8",
    positionHalo: "rgba(46, 115, 200, 0.2)",
  },
  dark: {
    land: "#0F1614",
    grid: "#161F1C",
    road: "#2B3733",
    roadOutline: "#0A0E0D",
    ring: "#46564F",
    park: "#12261B",
    water: "#102233",
    position: "#6AA6F0",
    positionHalo: "rgba(106, 166, 240, 0.24)",
  },
} as const;

/** The theme colour of each kind of path. */
export const PATH_COLORS = { primary: "brand", muted: "onSurfaceVariant" } as const;
export const PATH_WIDTH = 6;
