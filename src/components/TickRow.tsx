import { View } from "react-native";

import { corner, themed } from "@/theme";

import { Icon } from "./Icon";
import { useSurfaces } from "./surfaces";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

type Props = TapProps & { text: string; ticked: boolean; fades?: boolean };

/** A row with a round tick: a checkbox, or with `role` a radio button. */
export function TickRow({ text, ticked, fades, role = "checkbox", style, ...rest }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <Tap {...rest} role={role} aria-checked={ticked} style={[surfaces.row, style]}>
      <View style={[styles.ring, ticked && styles.ticked]}>
        {ticked && <Icon name="checkmark" size={18} ink="onAccent" />}
      </View>
      <Text ink={fades && ticked ? "quiet" : "ink"} style={surfaces.fill}>
        {text}
      </Text>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  ring: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: palette.accent,
  },
  ticked: { backgroundColor: palette.accent },
}));
