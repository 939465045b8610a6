import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import { lettering, usePalette, type Palette } from "@/theme";

type Props = TextProps & {
  kind?: keyof typeof lettering;
  ink?: keyof Palette;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
};

export function Text({ kind = "body", ink = "ink", level, style, ...rest }: Props) {
  const palette = usePalette();
  const heading = level && ({ role: "heading", "aria-level": level } as const);
  // Large type grows by less, as the system's own titles do.
  const mostGrowth = kind === "title" || kind === "lead" ? 1.5 : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      {...heading}
      {...rest}
      style={[styles[kind], styles.wraps, { color: palette[ink] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...lettering, wraps: { flexShrink: 1, maxWidth: "100%" } });
