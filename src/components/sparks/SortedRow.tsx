import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { whereabouts } from "@/lib/rules/sparks";
import { actions, useT, useTables } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "../Button";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import type { RowFocus } from "./row-focus";

export const SortedRow = memo(function SortedRow({
  spark,
  focus,
}: {
  spark: Spark;
  focus: RowFocus;
}) {
  const t = useT();
  const surfaces = useSurfaces();
  const where = whereabouts(useTables("routines", "oneThings"), spark);
  const { id, text } = spark;
  const isHeld = where.kind === "unfinishedPick";
  return (
    <View testID="spark-row" style={surfaces.card}>
      <View
        ref={focus.refFor(id)}
        accessible
        tabIndex={-1}
        style={[styles.words, isHeld && styles.alone]}
      >
        <Text>{text}</Text>
        <Text kind="note" ink="quiet">
          {t(`sorted.where.${where.kind}`, { name: "name" in where ? where.name : "" })}
        </Text>
      </View>
      {!isHeld && (
        <View style={styles.actions}>
          <Button
            small
            icon="arrow-undo-outline"
            label={t("sorted.bringBack")}
            about={text}
            onPress={() => focus.after([id], actions.sparks.bringBack(id))}
          />
          <Button
            small
            look="danger"
            label={t("sorted.deleteForGood")}
            about={text}
            onPress={() => focus.after([id], actions.sparks.deleteForGood(id))}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  words: { gap: 2, paddingHorizontal: gap.l, paddingTop: gap.l },
  alone: { paddingBottom: gap.l },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: gap.s,
  },
});
