import { actions, useT } from "@/lib/store";

import { SwipeRow } from "../platform/SwipeRow";
import { Tap } from "../Tap";
import { Tick } from "../Tick";
import { Row } from "./Row";
import type { RowProps } from "./row-controls";
import { useRowStyles } from "./row-styles";

/** A spark that is waiting. */
export function SparkRow(props: RowProps) {
  const t = useT();
  const styles = useRowStyles();
  const {
    spark: { id, text },
    rows,
  } = props;
  const release = (as: "letGo" | "done") => () =>
    rows.sort([id], () => actions.sparks.release([id], as));
  const route = {
    label: t("sparks.addToRoutine"),
    icon: "list-outline",
    onPress: () => rows.ask("routine", [id]),
  } as const;
  const pick = {
    label: t("sparks.makeOneThing"),
    onPress: () => rows.sort([id], () => actions.oneThing.pick({ type: "spark", id })),
  };
  const letGo = {
    label: t("sparks.letGo"),
    icon: "leaf-outline",
    onPress: release("letGo"),
  } as const;
  const tick = (
    <Tap aria-label={`${t("common.done")}: ${text}`} onPress={release("done")} style={styles.mark}>
      <Tick />
    </Tap>
  );

  return (
    <SwipeRow toRight={route} toLeft={letGo} isLocked={props.isOpen}>
      <Row {...props} mark={tick} actions={[route, pick, letGo]} />
    </SwipeRow>
  );
}
