import { View } from "react-native";

import { corner, themed } from "@/theme";

import { Icon } from "./Icon";

/** The round tick. A square one selects, where a round one would mean done. */
export function Tick({ isOn, square }: { isOn?: boolean; square?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, square && styles.square, isOn && styles.on]}>
      {isOn && <Icon name="checkmark" size={16} ink="onAccent" />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: palette.accent,
  },
  square: { borderRadius: 6 },
  on: { backgroundColor: palette.accent },
}));
