import { View } from "react-native";

import { actions, useT, useWhenWords } from "@/lib/store";

import { Icon } from "../Icon";
import { Row } from "./Row";
import type { RowProps } from "./row-controls";
import { useRowStyles } from "./row-styles";

/** A spark that is away until a day, or just kept. */
export function AsideRow(props: RowProps) {
  const t = useT();
  const styles = useRowStyles();
  const when = useWhenWords();
  const {
    spark: { id, backOn, remindAt },
    rows,
  } = props;
  const { returnEarly, release } = actions.sparks;
  return (
    <Row
      {...props}
      mark={
        <View style={styles.mark}>
          <Icon
            name={remindAt ? "notifications-outline" : backOn ? "time-outline" : "bookmark-outline"}
          />
        </View>
      }
      under={backOn && when(backOn, remindAt)}
      actions={[
        { label: t("sorted.bringBack"), onPress: () => rows.sort([id], () => returnEarly(id)) },
        { label: t("common.done"), onPress: () => rows.sort([id], () => release([id], "done")) },
        { label: t("sparks.letGo"), onPress: () => rows.sort([id], () => release([id], "letGo")) },
      ]}
    />
  );
}
