import { router, useFocusEffect } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { RoutineChooser } from "@/components/sparks/RoutineChooser";
import { useRowFocus } from "@/components/sparks/row-focus";
import { SelectionDock } from "@/components/sparks/SelectionDock";
import { SparkRow } from "@/components/sparks/SparkRow";
import { FoundSparks, SparkSearch, useSparkSearch } from "@/components/sparks/SparkSearch";
import { useSurfaces } from "@/components/surfaces";
import { TickRow } from "@/components/TickRow";
import { BackBar } from "@/components/titles";
import type { Spark } from "@/lib/rules/records";
import { actions, useT } from "@/lib/store";

const saveEditOnLeaving = () => () => void actions.rewording.save();

export function InboxScreen() {
  const t = useT();
  const surfaces = useSurfaces();
  const search = useSparkSearch("inbox");
  const { sparks, applied, isOffered } = search;
  const focus = useRowFocus(sparks);
  const [routing, setRouting] = useState<Spark[] | null>(null);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  useFocusEffect(saveEditOnLeaving);

  // What a search hides is not acted on.
  const selected = selection ? sparks.filter(({ id }) => selection.has(id)) : [];
  const isAll = selected.length === sparks.length;

  function toggle(id: string) {
    const next = new Set(selection);
    if (!next.delete(id)) next.add(id);
    setSelection(next);
  }

  async function letSelectedGo() {
    const ids = selected.map(({ id }) => id);
    if ((await focus.after(ids, actions.sparks.letGo(ids))).saved) setSelection(null);
  }

  async function toggleSelecting() {
    if (selection) setSelection(null);
    else if (await actions.rewording.save()) setSelection(new Set());
  }

  const sortedLink = (
    <Button
      small
      look="quiet"
      label={t("sorted.title")}
      onPress={() => router.navigate("/sparks/sorted")}
    />
  );

  const bar = (
    <>
      <BackBar title={t("sparks.title")} backTo="/" action={sortedLink} />
      {(isOffered || selection) && (
        <SparkSearch search={search}>
          <Button
            label={t(selection ? "common.cancel" : "sparks.select")}
            onPress={toggleSelecting}
          />
        </SparkSearch>
      )}
    </>
  );

  const dock = selection && (
    <SelectionDock
      count={selected.length}
      isAll={isAll}
      onToggleAll={() => setSelection(new Set(isAll ? [] : sparks.map(({ id }) => id)))}
      onRoute={() => setRouting(selected)}
      onLetGo={letSelectedGo}
    />
  );

  return (
    <Page inTabs bar={bar} dock={dock}>
      <FoundSparks
        query={applied}
        sparks={sparks}
        focus={focus}
        renderRow={(item) =>
          selection ? (
            <TickRow
              testID="spark-row"
              text={item.text}
              ticked={selection.has(item.id)}
              onPress={() => toggle(item.id)}
              style={[surfaces.card, styles.selectable]}
            />
          ) : (
            <SparkRow spark={item} focus={focus} onRoute={setRouting} />
          )
        }
        empty={{ icon: "sparkles-outline", title: t("sparks.empty") }}
      />
      {routing && (
        <RoutineChooser
          sparks={routing}
          focus={focus}
          onClosed={() => setRouting(null)}
          onRouted={() => setSelection(null)}
        />
      )}
    </Page>
  );
}

// As tall as a row with its actions, so the list keeps its place when Select starts and ends.
const styles = StyleSheet.create({ selectable: { paddingVertical: 36 } });
