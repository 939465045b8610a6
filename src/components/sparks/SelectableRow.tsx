import { View } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { useT } from "@/lib/store";
import { TARGET, themed } from "@/theme";

import { Tap } from "../Tap";
import { Text } from "../Text";
import { Tick } from "../Tick";
import { useRowStyles } from "./row-styles";

const ACTIONS = ["addToRoutine", "makeOneThing", "letGo"] as const;

type Props = { spark: Spark; isSelected: boolean; onToggle(id: string): void };

/** A waiting spark under Select. Its actions keep their room, so that no row moves. */
export function SelectableRow({ spark: { id, text }, isSelected, onToggle }: Props) {
  const t = useT();
  const styles = { ...useRowStyles(), ...useStyles() };
  return (
    <Tap
      testID="spark-row"
      role="checkbox"
      aria-checked={isSelected}
      aria-label={text}
      onPress={() => onToggle(id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.mark}>
        <Tick square isOn={isSelected} />
      </View>
      <Text kind="spark" style={styles.words}>
        {text}
      </Text>
      <View aria-hidden style={[styles.actions, styles.unseen]}>
        {ACTIONS.map((action) => (
          <Text key={action} kind="note" style={[styles.action, styles.target]}>
            {t(`sparks.${action}`)}
          </Text>
        ))}
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  selected: { backgroundColor: palette.tint },
  target: { minHeight: TARGET, minWidth: TARGET },
}));
