import { router } from "expo-router";

import type { Routine } from "@/lib/rules/records";
import { useT } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { RunProgress, useRun } from "./RunProgress";

export function RoutineCard({ routine: { id, name } }: { routine: Routine }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { steps, run, ticked } = useRun(id);
  return (
    <LinkRow
      leads
      testID="routine-card"
      title={name}
      under={t("routines.steps", { count: steps.length })}
      onPress={() => router.navigate({ pathname: "/routines/[id]", params: { id } })}
      style={surfaces.card}
    >
      {run && <RunProgress ticked={ticked} total={steps.length} />}
    </LinkRow>
  );
}
