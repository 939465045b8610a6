import { View } from "react-native";

import { corner, gap, themed } from "@/theme";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";

type Props = { label: string; under: string; isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function Toggle({ label, under, isOn, onChange }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const knob = (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <LinkRow
      role="switch"
      aria-checked={isOn}
      title={label}
      under={under}
      end={knob}
      onPress={() => onChange(!isOn)}
      style={surfaces.ruled}
    />
  );
}

const useStyles = themed((palette) => ({
  track: { width: 52, padding: gap.xs, borderRadius: corner.pill, backgroundColor: palette.quiet },
  on: { alignItems: "flex-end", backgroundColor: palette.accent },
  knob: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: palette.card },
}));
