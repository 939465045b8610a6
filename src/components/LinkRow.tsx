import type { ReactNode } from "react";
import { View } from "react-native";

import type { Palette } from "@/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { useSurfaces } from "./surfaces";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

type Props = TapProps & {
  glyph?: GlyphName;
  title: string;
  under?: string;
  ink?: keyof Palette;
  leads?: boolean;
  end?: ReactNode;
};

/** A tappable row: an icon, a title and a quiet line. `leads` adds a chevron. */
export function LinkRow({ glyph, title, under, ink, leads, end, style, children, ...rest }: Props) {
  const surfaces = useSurfaces();
  return (
    <Tap {...rest} style={[surfaces.row, style]}>
      {glyph && <Glyph name={glyph} ink={ink} />}
      <View style={surfaces.fill}>
        <Words kind="strong" ink={ink === "danger" ? ink : "ink"}>
          {title}
        </Words>
        {under && (
          <Words kind="note" ink={ink ?? "quiet"}>
            {under}
          </Words>
        )}
        {children}
      </View>
      {end}
      {leads && <Glyph name="chevron-forward" size={18} ink={ink ?? "quiet"} />}
    </Tap>
  );
}
