import type { ReactNode } from "react";
import { View } from "react-native";

import type { Palette } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { useSurfaces } from "./surfaces";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

type Props = TapProps & {
  icon?: IconName;
  title: string;
  under?: string;
  ink?: keyof Palette;
  leads?: boolean;
  end?: ReactNode;
};

/** A tappable row: an icon, a title and a quiet line. `leads` adds a chevron. */
export function LinkRow({ icon, title, under, ink, leads, end, style, children, ...rest }: Props) {
  const surfaces = useSurfaces();
  return (
    <Tap {...rest} style={[surfaces.row, style]}>
      {icon && <Icon name={icon} ink={ink} />}
      <View style={surfaces.fill}>
        <Text kind="strong" ink={ink === "danger" ? ink : "ink"}>
          {title}
        </Text>
        {under && (
          <Text kind="note" ink={ink ?? "quiet"}>
            {under}
          </Text>
        )}
        {children}
      </View>
      {end}
      {leads && <Icon name="chevron-forward" size={18} ink={ink ?? "quiet"} />}
    </Tap>
  );
}
