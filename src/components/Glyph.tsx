import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { usePalette, type Palette } from "@/theme";

export type GlyphName = keyof typeof Ionicons.glyphMap;

type Props = { name: GlyphName; size?: number; ink?: keyof Palette };

/** Decoration only. Its box has its size before the icon font arrives, so nothing shifts. */
export function Glyph({ name, size = 22, ink = "accent" }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={palette[ink]} />
    </View>
  );
}
