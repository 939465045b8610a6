import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import type { Routine, Spark } from "@/lib/rules/records";
import { stepsOf } from "@/lib/rules/routines";
import { fitsAStep, hasStep } from "@/lib/rules/routing";
import { allRows } from "@/lib/rules/table";
import { useDraft, useT, useTables } from "@/lib/store";

import { Button } from "../Button";
import { closeSheet } from "../close-sheet";
import { LinkRow } from "../LinkRow";
import { WINDOWED } from "../List";
import { Sheet } from "../Sheet";
import { useSurfaces } from "../surfaces";
import { NAME_PLACE, RoutingDetails, type OnRoute } from "./RoutingDetails";
import { SheetSubject } from "./SheetSubject";

type Props = { sparks: Spark[]; onRoute: OnRoute; onClosed(): void };

export function RoutineChooser({ sparks, onRoute, onClosed }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const { routines, routineSteps } = useDeferredValue(useTables("routines", "routineSteps"));
  const unsavedName = useDraft<string>(NAME_PLACE);
  const [asking, setAsking] = useState<Routine | "new" | null>(null);
  const [only] = sparks.length === 1 ? sparks : [];
  const longSpark = only && !fitsAStep(only.text) ? only : undefined;

  function choiceFor(routine: Routine) {
    const steps = stepsOf(routineSteps, routine.id);
    const isFull = steps.length >= LIMITS.steps;
    const size = t(isFull ? "chooser.full" : "routines.steps", { count: steps.length });
    const edit = () => router.push({ pathname: "/routines/edit", params: { id: routine.id } });
    return (
      <View style={[surfaces.ruled, styles.choice]}>
        <LinkRow
          icon="list-outline"
          title={routine.name}
          under={only && hasStep(steps, only.text) ? `${size} · ${t("chooser.hasStep")}` : size}
          onPress={() =>
            longSpark && !isFull ? setAsking(routine) : onRoute({ routineId: routine.id })
          }
          style={surfaces.fill}
        />
        {isFull && (
          <Button label={t("common.edit")} about={routine.name} onPress={() => closeSheet(edit)} />
        )}
      </View>
    );
  }

  const title =
    asking === null
      ? t("sparks.addToRoutine")
      : asking === "new"
        ? t("routines.new")
        : t("chooser.addTo", { name: asking.name });

  return (
    <Sheet title={title} onClosed={onClosed}>
      {!(asking && longSpark) && <SheetSubject sparks={sparks} />}
      {asking ? (
        <RoutingDetails
          routine={asking === "new" ? undefined : asking}
          longSpark={longSpark}
          onRoute={onRoute}
        />
      ) : (
        <>
          <FlatList
            {...WINDOWED}
            data={allRows(routines)}
            renderItem={({ item }) => choiceFor(item)}
            style={styles.list}
          />
          <LinkRow
            icon="add"
            title={t("routines.new")}
            under={unsavedName && t("sparks.unsaved", { text: unsavedName.slice(0, LIMITS.step) })}
            onPress={() => setAsking("new")}
            style={[surfaces.ruled, styles.last]}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  choice: { flexDirection: "row", alignItems: "center" },
  last: { minHeight: 60 },
});
