import { View } from "react-native";

import { sparkMatcher, topSparks } from "@/lib/rules/spark-lists";
import { unsortedSparks } from "@/lib/rules/sparks";
import { actions, useT, useTables } from "@/lib/store";
import { gap, themed } from "@/theme";

import { Button } from "../Button";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { Tile, TileRow } from "../Tile";
import type { Sorter } from "./QuestionSheet";
import type { SparkListState } from "./use-spark-list";

type Props = {
  list: SparkListState;
  ticked: ReadonlySet<string>;
  onTick(ids: ReadonlySet<string>): void;
  onSort: Sorter;
};

export function SelectionDock({ list: { query, rows }, ticked, onTick, onSort }: Props) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const data = useTables("sparks");
  const ids = unsortedSparks(data, ticked).map(({ id }) => id);
  const count = ids.length;
  const matches = query ? sparkMatcher(query) : () => true;
  const unticked = (limit?: number) =>
    topSparks(data.sparks, "inbox", limit, (spark) => !ticked.has(spark.id) && matches(spark));
  const isAll = count > 0 && unticked(1).length === 0;
  const toggleAll = () => onTick(new Set(isAll ? [] : [...ids, ...unticked().map(({ id }) => id)]));
  const release = (as: "letGo" | "done") => onSort(ids, () => actions.sparks.release(ids, as));
  const ways = [
    { icon: "checkmark-circle-outline", label: t("common.done"), onPress: () => release("done") },
    { icon: "time-outline", label: t("later.title"), onPress: () => rows.ask("later", ids) },
    {
      icon: "list-outline",
      label: t("sparks.addToRoutine"),
      onPress: () => rows.ask("routine", ids),
    },
    { icon: "leaf-outline", label: t("sparks.letGo"), onPress: () => release("letGo") },
  ] as const;
  return (
    <View style={[surfaces.ruled, styles.dock]}>
      <View style={surfaces.buttons}>
        <Text role="status" kind="strong" style={styles.count}>
          {t("sparks.selected", { count })}
        </Text>
        <Button
          small
          label={t(isAll ? "sparks.selectNone" : "sparks.selectAll")}
          onPress={toggleAll}
        />
      </View>
      <TileRow>
        {ways.map((way) => (
          <Tile key={way.icon} disabled={!count} {...way} />
        ))}
      </TileRow>
    </View>
  );
}

const useStyles = themed((palette) => ({
  dock: { paddingHorizontal: gap.s, backgroundColor: palette.card },
  count: { flexGrow: 1, paddingLeft: gap.s },
}));
