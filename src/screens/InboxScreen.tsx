import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Page } from "@/components/Page";
import { QuestionSheet, type Sorter } from "@/components/sparks/QuestionSheet";
import { SelectionDock } from "@/components/sparks/SelectionDock";
import { SparkList } from "@/components/sparks/SparkList";
import { SparkSearch } from "@/components/sparks/SparkSearch";
import { useSparkList } from "@/components/sparks/use-spark-list";
import { BackBar } from "@/components/titles";
import { countSparks, sparkMatcher, topSparks } from "@/lib/rules/spark-lists";
import { unsortedSparks } from "@/lib/rules/sparks";
import { actions, useT, useTables } from "@/lib/store";
import { gap } from "@/theme";

function OtherLists() {
  const t = useT();
  return (
    <View style={styles.links}>
      <Button
        small
        look="quiet"
        icon="bookmark-outline"
        label={t("lists.aside.title")}
        onPress={() => router.navigate("/sparks/aside")}
      />
      <Button
        small
        look="quiet"
        icon="archive-outline"
        label={t("lists.sorted.title")}
        onPress={() => router.navigate("/sparks/sorted")}
      />
    </View>
  );
}

/** `openOn` is the spark that a reminder names. */
export function InboxScreen({ openOn }: { openOn?: string }) {
  const t = useT();
  const data = useTables("sparks");
  const list = useSparkList("inbox", openOn);
  const [selection, setSelection] = useState<ReadonlySet<string>>();

  const toggle = (id: string) =>
    setSelection((ids) => {
      const next = new Set(ids);
      return next.delete(id) ? next : next.add(id);
    });

  function toggleSelecting() {
    list.rows.open();
    setSelection(selection ? undefined : new Set());
  }

  const sort: Sorter = async (ids, change) => {
    const saved = await list.rows.sort(ids, change);
    if (saved) setSelection(undefined);
    return saved;
  };

  function dockFor(ticked: ReadonlySet<string>) {
    const ids = unsortedSparks(data, ticked).map(({ id }) => id);
    const matches = list.query ? sparkMatcher(list.query) : () => true;
    const unticked = (limit?: number) =>
      topSparks(data.sparks, "inbox", limit, (spark) => !ticked.has(spark.id) && matches(spark));
    const isAll = ids.length > 0 && unticked(1).length === 0;
    return (
      <SelectionDock
        count={ids.length}
        isAll={isAll}
        onToggleAll={() =>
          setSelection(new Set(isAll ? [] : [...ids, ...unticked().map(({ id }) => id)]))
        }
        onAsk={(about) => list.rows.ask(about, ids)}
        onRelease={(as) => sort(ids, () => actions.sparks.release(ids, as))}
      />
    );
  }

  const sortAFew = (
    <Chip
      isSuggested
      style={styles.sort}
      icon="albums-outline"
      label={t("round.title")}
      disabled={countSparks(data.sparks, "inbox") === 0}
      onPress={() => router.navigate("/sparks/sort")}
    />
  );

  const bar = (
    <>
      <BackBar title={t("lists.inbox.title")} backTo="/" action={sortAFew} />
      <SparkSearch list={list}>
        <Button
          small
          label={t(selection ? "common.cancel" : "sparks.select")}
          onPress={toggleSelecting}
        />
      </SparkSearch>
    </>
  );

  return (
    <Page inTabs flat bar={bar} dock={selection && dockFor(selection)}>
      <SparkList
        list={list}
        header={<OtherLists />}
        selection={selection && { ids: selection, toggle }}
      />
      {list.question && (
        <QuestionSheet question={list.question} onSort={sort} onClosed={list.answered} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sort: { marginRight: gap.s },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: gap.s,
    paddingHorizontal: gap.s,
    marginBottom: -gap.s,
  },
});
