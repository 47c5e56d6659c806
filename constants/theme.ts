import type { TextStyle } from "react-native";

const lightColors = {
  screenBackground: "#FFFFFF",
  cardBackground: "#FFFFFF",
  controlBackground: "#F3F6F4",
  selectedControlBackground: "#FFFFFF",
  outline: "#DDE2E0",
  onSurface: "#121817",
  onSurfaceVariant: "#55605C",
  brand: "#17784A",
  onBrand: "#FFFFFF",
  brandContainer: "#E6F5EC",
  onBrandContainer: "#146A41",
  heroBackground: "#17784A",
  onHero: "#FFFFFF",
  onHeroVariant: "#E0F2E8",
  heroDecoration: "rgba(255, 255, 255, 0.05)",
  heroMuted: "rgba(255, 255, 255, 0.3)",
  highlight: "#F5C518",
  onHighlight: "#121817",
  warning: "#7A5200",
  warningContainer: "#FFF3D1",
  warningOutline: "#C98A00",
  danger: "#A52A21",
  dangerContainer: "#FCE8E6",
  info: "#1E5AA3",
  infoContainer: "#E5F0FB",
  tabBarBackground: "#121817",
  tabBarIcon: "#B4BEBA",
  licenseCard: "#1F4E8C",
  insuranceCard: "#0F5C63",
  permitCard: "#5B3A94",
  otherCard: "#39443F",
  chartFuel: "#17784A",
  chartService: "#2E73C8",
  chartParts: "#C98A00",
  chartOther: "#8A5CC7",
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  ...lightColors,
  screenBackground: "#0A0E0D",
  cardBackground: "#141B19",
  controlBackground: "#202927",
  selectedControlBackground: "#38443F",
  outline: "#28322F",
  onSurface: "#E8EFEC",
  onSurfaceVariant: "#9FAAA6",
  brand: "#43C07E",
  onBrand: "#04170D",
  brandContainer: "#11301F",
  onBrandContainer: "#5FD094",
  heroBackground: "#125C39",
  highlight: "#F8D24D",
  warning: "#F4C752",
  warningContainer: "#33280A",
  warningOutline: "#F4C752",
  danger: "#FF9187",
  dangerContainer: "#3A1715",
  info: "#8CBDF7",
  infoContainer: "#12263B",
  tabBarBackground: "#28322F",
  chartFuel: "#43C07E",
  chartService: "#6AA6F0",
  chartParts: "#F4C752",
  chartOther: "#B692EA",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<ColorRole, string>;
}

export const themes: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: lightColors },
  dark: { scheme: "dark", colors: darkColors },
};

/** Pairs of a container colour and the content colour that is legible on it. */
export const tones = {
  neutral: { background: "controlBackground", foreground: "onSurface" },
  brand: { background: "brandContainer", foreground: "onBrandContainer" },
  warning: { background: "warningContainer", foreground: "warning" },
  danger: { background: "dangerContainer", foreground: "danger" },
  info: { background: "infoContainer", foreground: "info" },
} as const satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export const CATEGORY_COLORS = {
  fuel: "chartFuel",
  service: "chartService",
  parts: "chartParts",
  other: "chartOther",
} as const satisfies Record<string, ColorRole>;

export type Tone = keyof typeof tones;

/** The gutter is `lg`; blocks are `md` apart and rows `sm`. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { field: 12, button: 14, card: 16, hero: 24, full: 999 } as const;

/** Minimum touch targets. `road` is for controls used while driving or riding. */
export const touchTargets = { default: 44, road: 64 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

export const shadows = {
  control: "0 1px 3px rgba(12, 24, 18, 0.16)",
  floating: "0 10px 28px rgba(12, 24, 18, 0.24)",
} as const;

export const fontFamilies = {
  medium: "Nunito_500Medium",
  semiBold: "Nunito_600SemiBold",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
} as const;

export const typography = {
  display: { fontSize: 38, lineHeight: 44, fontFamily: fontFamilies.extraBold },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.extraBold },
  heading: { fontSize: 19, lineHeight: 25, fontFamily: fontFamilies.extraBold },
  value: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.extraBold },
  label: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.bold },
  control: { fontSize: 14, lineHeight: 18, fontFamily: fontFamilies.bold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 17, fontFamily: fontFamilies.semiBold },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.extraBold },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fontFamilies.bold,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
