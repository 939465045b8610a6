import { StyleSheet, Switch, View } from "react-native";

import { usePalette } from "@/theme";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";

type Props = { label: string; under: string; isOn: boolean; onChange(isOn: boolean): void };

/** The whole row takes the tap, so it is one large target and one stop for a screen reader. */
export function Toggle({ label, under, isOn, onChange }: Props) {
  const { accent, quiet, card } = usePalette();
  const surfaces = useSurfaces();
  // The spread props are the browser's: they keep Tab off the switch, and colour its thumb.
  const end = (
    <View aria-hidden style={styles.shown} {...{ inert: true }}>
      <Switch
        value={isOn}
        trackColor={{ true: accent, false: quiet }}
        thumbColor={card}
        {...{ activeThumbColor: card }}
      />
    </View>
  );
  return (
    <LinkRow
      role="switch"
      aria-checked={isOn}
      title={label}
      under={under}
      end={end}
      onPress={() => onChange(!isOn)}
      style={surfaces.ruled}
    />
  );
}

const styles = StyleSheet.create({ shown: { pointerEvents: "none" } });
