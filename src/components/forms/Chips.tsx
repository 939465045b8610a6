import { View } from "react-native";

import { corner, gap, themed } from "@/theme";

import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";

type Props<T> = {
  label: string;
  options: { value: T; text: string; spoken?: string }[];
  /** One value makes radio buttons, and a list makes checkboxes. */
  chosen: T | T[];
  onChoose(value: T): void;
};

export function Chips<T extends string | number>({ label, options, chosen, onChoose }: Props<T>) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const many = Array.isArray(chosen);
  return (
    <View
      role={many ? "group" : "radiogroup"}
      aria-label={label}
      style={[surfaces.buttons, many && styles.close]}
    >
      {options.map(({ value, text, spoken }) => {
        const isOn = many ? chosen.includes(value) : chosen === value;
        return (
          <Tap
            key={value}
            role={many ? "checkbox" : "radio"}
            aria-checked={isOn}
            aria-label={spoken}
            onPress={() => onChoose(value)}
            style={[styles.chip, many && styles.round, isOn && styles.on]}
          >
            <Text kind="label" ink={isOn ? "onAccent" : "ink"}>
              {text}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: gap.l,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.card,
  },
  // Seven of these fit one row of a 390-point screen.
  close: { gap: 3 },
  round: { paddingHorizontal: gap.xs },
  on: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
