import { View } from "react-native";

import { whereabouts } from "@/lib/rules/sparks";
import { actions, useT, useTables } from "@/lib/store";

import { Icon } from "../Icon";
import { Row } from "./Row";
import type { RowProps } from "./row-controls";
import { useRowStyles } from "./row-styles";

const ICONS = {
  done: "checkmark-circle",
  released: "leaf-outline",
  routine: "list-outline",
  gone: "list-outline",
  keeper: "calendar-outline",
  oneThing: "flag-outline",
  unfinishedPick: "flag-outline",
} as const;

export function SortedRow(props: RowProps) {
  const t = useT();
  const styles = useRowStyles();
  const { spark, rows } = props;
  const { kind, name, isDeleted } = whereabouts(
    useTables("routines", "keepers", "oneThings"),
    spark,
  );
  const where = t(`sorted.where.${kind}`, { name });
  const ways = (["bringBack", "deleteForGood"] as const).map((way) => ({
    label: t(`sorted.${way}`),
    onPress: () => rows.sort([spark.id], () => actions.sparks[way](spark.id)),
  }));
  return (
    <Row
      {...props}
      mark={
        <View style={styles.mark}>
          <Icon name={ICONS[kind]} ink={kind === "done" ? "accent" : "quiet"} />
        </View>
      }
      under={isDeleted ? t("sorted.sinceDeleted", { where }) : where}
      actions={kind === "unfinishedPick" ? [] : ways}
    />
  );
}
