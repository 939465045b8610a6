import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { usePalette, type Palette } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

const HasFont = createContext(false);

/** Loads the icon font once. The library's own component does so for each icon, which slows lists. */
export function IconFont({ children }: { children: ReactNode }) {
  const [isLoaded] = useFonts(Ionicons.font);
  return <HasFont value={isLoaded}>{children}</HasFont>;
}

type Props = { name: IconName; size?: number; ink?: keyof Palette };

/** Decoration only. Its box has its size before the font arrives, so nothing shifts. */
export function Icon({ name, size = 22, ink = "accent" }: Props) {
  const color = usePalette()[ink];
  const hasFont = useContext(HasFont);
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {hasFont && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, includeFontPadding: false },
});
