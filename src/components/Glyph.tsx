import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { usePalette, type Palette } from "@/theme";

export type GlyphName = keyof typeof Ionicons.glyphMap;

const HasFont = createContext(false);

/** Loads the icon font once. The library's own component does so for each icon, which slows lists. */
export function GlyphFont({ children }: { children: ReactNode }) {
  const [isLoaded] = useFonts(Ionicons.font);
  return <HasFont value={isLoaded}>{children}</HasFont>;
}

type Props = { name: GlyphName; size?: number; ink?: keyof Palette };

/** Decoration only. Its box has its size before the font arrives, so nothing shifts. */
export function Glyph({ name, size = 22, ink = "accent" }: Props) {
  const color = usePalette()[ink];
  const hasFont = useContext(HasFont);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {hasFont && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, includeFontPadding: false },
});
