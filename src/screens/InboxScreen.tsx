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
import { countSparks } from "@/lib/rules/spark-lists";
import { useData, useT } from "@/lib/store";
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
  const isEmpty = useData((data) => countSparks(data.sparks, "inbox") === 0);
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

  const sortAFew = (
    <Chip
      isSuggested
      style={styles.sort}
      icon="albums-outline"
      label={t("round.title")}
      disabled={isEmpty}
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

  const dock = selection && (
    <SelectionDock list={list} ticked={selection} onTick={setSelection} onSort={sort} />
  );

  return (
    <Page inTabs flat bar={bar} dock={dock}>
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
