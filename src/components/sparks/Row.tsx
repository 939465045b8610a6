import type { ReactNode } from "react";
import { View } from "react-native";

import { useDraft, useT } from "@/lib/store";
import { sparkPlace } from "@/lib/store/spark-actions";

import { Tap } from "../Tap";
import { Text } from "../Text";
import { MoreWaysOut, SparkEditor } from "./OpenedSpark";
import type { RowProps } from "./row-controls";
import { useRowStyles } from "./row-styles";

type Props = RowProps & {
  mark: ReactNode;
  under?: string;
  actions: { label: string; onPress(): void }[];
};

function Words({ spark: { id, text }, rows, under }: Pick<Props, "spark" | "rows" | "under">) {
  const t = useT();
  const styles = useRowStyles();
  const draft = useDraft<string>(sparkPlace(id));
  const unsaved = draft !== undefined && t("sparks.unsaved", { text: draft });
  return (
    <Tap
      ref={rows.refFor(id)}
      aria-label={[t("sparks.open", { text }), under, unsaved].filter(Boolean).join(". ")}
      onPress={() => rows.open(id)}
      style={styles.words}
    >
      <Text kind="spark">{text}</Text>
      {under && (
        <Text kind="label" ink="accent">
          {under}
        </Text>
      )}
      {unsaved && (
        <Text kind="label" ink="warmInk" numberOfLines={2}>
          {unsaved}
        </Text>
      )}
    </Tap>
  );
}

/** A spark in any list. A tap on its words opens it in its place. */
export function Row({ spark, rows, isOpen, mark, under, actions }: Props) {
  const styles = useRowStyles();
  return (
    <View testID="spark-row" style={[styles.row, isOpen && styles.open]}>
      {isOpen ? (
        <SparkEditor spark={spark} rows={rows} />
      ) : (
        <Words spark={spark} rows={rows} under={under} />
      )}
      {mark}
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Tap
            key={label}
            aria-label={`${label}: ${spark.text}`}
            onPress={onPress}
            style={styles.action}
          >
            <Text kind="note" ink="quiet">
              {label}
            </Text>
          </Tap>
        ))}
      </View>
      {isOpen && <MoreWaysOut spark={spark} rows={rows} />}
    </View>
  );
}
