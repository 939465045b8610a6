import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { LIMITS } from "@/lib/rules/limits";
import type { Routine, Spark } from "@/lib/rules/records";
import { stepsOf } from "@/lib/rules/routines";
import { fitsAStep, type Destination } from "@/lib/rules/routing";
import { allRows } from "@/lib/rules/table";
import { actions, useT, useTables } from "@/lib/store";
import { gap } from "@/theme";

import { Button } from "../Button";
import { closeSheet } from "../close-sheet";
import { LinkRow } from "../LinkRow";
import { WINDOWED } from "../List";
import { Sheet } from "../Sheet";
import { useSurfaces } from "../surfaces";
import { RoutingDetails } from "./RoutingDetails";
import type { RowFocus } from "./row-focus";

/** `sparks` are newest first, as the inbox lists them. */
type Props = { sparks: Spark[]; focus: RowFocus; onRouted(): void; onClosed(): void };

export function RoutineChooser({ sparks, focus, onRouted, onClosed }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  const { routines, routineSteps } = useTables("routines", "routineSteps");
  const [asking, setAsking] = useState<Routine | "new" | null>(null);
  const [only] = sparks.length === 1 ? sparks : [];
  const longSpark = only && !fitsAStep(only.text) ? only : undefined;

  async function route(to: Destination, stepText?: string) {
    const sparkIds = sparks.map(({ id }) => id).reverse();
    const result = await focus.after(sparkIds, actions.sparks.route({ sparkIds, to, stepText }));
    if (result.saved) closeSheet(onRouted);
  }

  function choiceFor(routine: Routine) {
    const count = stepsOf(routineSteps, routine.id).length;
    const isFull = count >= LIMITS.steps;
    function edit() {
      closeSheet(() => router.push({ pathname: "/routines/edit", params: { id: routine.id } }));
    }
    return (
      <View style={[surfaces.ruled, styles.choice]}>
        <LinkRow
          icon="list-outline"
          title={routine.name}
          under={t(isFull ? "chooser.full" : "routines.steps", { count })}
          onPress={async () =>
            longSpark && !isFull ? setAsking(routine) : route({ routineId: routine.id })
          }
          style={surfaces.fill}
        />
        {isFull && <Button label={t("common.edit")} about={routine.name} onPress={edit} />}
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
      {asking ? (
        <RoutingDetails
          routine={asking === "new" ? undefined : asking}
          longSpark={longSpark}
          onRoute={route}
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
            onPress={() => setAsking("new")}
            style={[surfaces.ruled, styles.last]}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginTop: gap.s },
  choice: { flexDirection: "row", alignItems: "center" },
  last: { minHeight: 60 },
});
