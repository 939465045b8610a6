import { pickOn } from "@/lib/rules/one-thing";
import { runLeftOff, stepsOf, tickedCount } from "@/lib/rules/routines";
import { rowById } from "@/lib/rules/table";
import { useDay, useT, useTables } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { SectionTitle } from "../titles";
import { openRun } from "./RoutineCard";
import { RunProgress } from "./RunProgress";

/** It tells nothing of when, so it looks the same after an hour and after a year. */
export function LeftOff() {
  const t = useT();
  const surfaces = useSurfaces();
  const { today } = useDay();
  const data = useTables("routines", "routineSteps", "routineRuns", "oneThings");
  const run = runLeftOff(data.routineRuns);
  const routine = rowById(data.routines, run?.routineId);
  if (!run || !routine || pickOn(data.oneThings, today)?.sourceId === routine.id) return null;
  const steps = stepsOf(data.routineSteps, routine.id);
  const next = steps.find(({ id }) => !run.checkedStepIds.includes(id));
  return (
    <>
      <SectionTitle>{t("home.leftOff")}</SectionTitle>
      <LinkRow
        leads
        testID="left-off"
        title={routine.name}
        under={next ? t("home.nextStep", { step: next.text }) : t("home.allTicked")}
        onPress={() => openRun(routine.id)}
        style={surfaces.card}
      >
        <RunProgress ticked={tickedCount(steps, run)} total={steps.length} />
      </LinkRow>
    </>
  );
}
