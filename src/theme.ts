import { createContext, useContext } from "react";
import { Platform, StyleSheet, type TextStyle } from "react-native";

const light = {
  page: "#E9ECE7",
  panel: "#F9FAF7",
  card: "#FFFFFF",
  well: "#ECEFEA",
  accent: "#2C5745",
  accentHeld: "#214635",
  onAccent: "#FFFFFF",
  tint: "#E8F0EB",
  ink: "#161B18",
  quiet: "#586158",
  line: "#D5DDD3",
  strongLine: "#B8C5B9",
  warm: "#FFF9EC",
  warmLine: "#C4A45D",
  warmInk: "#6B5013",
  danger: "#B42318",
  dangerTint: "#FCEAE8",
  toast: "#1F2923",
  onToast: "#F4F7F2",
  toastAction: "#A9DCC0",
  scrim: "rgba(14, 18, 15, 0.45)",
  cardShadow: "0 3px 10px rgba(22, 27, 24, 0.05)",
  floatShadow: "0 2px 6px rgba(22, 27, 24, 0.25)",
};

export type Palette = typeof light;

const dark: Palette = {
  page: "#101512",
  panel: "#161C18",
  card: "#1D2520",
  well: "#222B25",
  accent: "#93C9AC",
  accentHeld: "#7BB596",
  onAccent: "#0D2117",
  tint: "#23352B",
  ink: "#E9EEE8",
  quiet: "#A3AFA5",
  line: "#2C3730",
  strongLine: "#47564C",
  warm: "#1D2520",
  warmLine: "#D9B769",
  warmInk: "#F0D28C",
  danger: "#FF9D92",
  dangerTint: "#3B1F1C",
  toast: "#36443B",
  onToast: "#E9EEE8",
  toastAction: "#A9DCC0",
  scrim: "rgba(0, 0, 0, 0.6)",
  cardShadow: "0 3px 10px rgba(0, 0, 0, 0.18)",
  floatShadow: "0 2px 6px rgba(0, 0, 0, 0.5)",
};

export const PALETTES = { light, dark };

export const gap = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { s: 8, m: 12, l: 20, xl: 28, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 48;

/** On a tablet or a desktop the app keeps a phone's measure. */
export const COLUMN = 560;

export const MOTION_MS = 260;

const fontFamily = Platform.select({ web: "Figtree, system-ui, sans-serif", default: "Figtree" });

export const lettering = {
  title: { fontFamily, fontSize: 30, lineHeight: 36, fontWeight: "700" },
  lead: { fontFamily, fontSize: 22, lineHeight: 28, fontWeight: "700" },
  section: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: "700" },
  spark: { fontFamily, fontSize: 18, lineHeight: 24, fontWeight: "400" },
  strong: { fontFamily, fontSize: 16, lineHeight: 24, fontWeight: "600" },
  body: { fontFamily, fontSize: 16, lineHeight: 24, fontWeight: "400" },
  label: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: "600" },
  note: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontFamily, fontSize: 12, lineHeight: 17, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<keyof typeof PALETTES>("light");
export const useScheme = () => useContext(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];

/** A style sheet for each scheme, made on first use. Returns the hook that gives the current one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(make: (palette: Palette) => T) {
  const sheets: Partial<Record<keyof typeof PALETTES, T>> = {};
  const sheetFor = (scheme: keyof typeof PALETTES) =>
    (sheets[scheme] ??= StyleSheet.create(make(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
