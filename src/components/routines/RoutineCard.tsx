import { router } from "expo-router";

import type { Routine } from "@/lib/rules/records";
import { useT } from "@/lib/store";

import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import { RunProgress, useRun } from "./RunProgress";

export const openRun = (id: string) =>
  router.navigate({ pathname: "/routines/[id]", params: { id } });

export function RoutineCard({ routine: { id, name } }: { routine: Routine }) {
  const t = useT();
  const surfaces = useSurfaces();
  const { steps, ticked } = useRun(id);
  return (
    <LinkRow
      leads
      testID="routine-card"
      title={name}
      under={t("routines.steps", { count: steps.length })}
      onPress={() => openRun(id)}
      style={surfaces.card}
    >
      {ticked > 0 && <RunProgress ticked={ticked} total={steps.length} />}
    </LinkRow>
  );
}
