import type { Spark } from "@/lib/rules/records";
import { actions, useT } from "@/lib/store";

import { useLaterChoices } from "../sparks/later-choices";
import { makeKeeper } from "../sparks/OpenedSpark";
import type { Question, Sorter } from "../sparks/QuestionSheet";

type Handlers = { sort: Sorter; ask(question: Question): void; stepBack(): void };

/** The props of a button for every way out of the inbox. */
export function useWaysOut(spark: Spark, { sort, ask, stepBack }: Handlers) {
  const t = useT();
  const { id } = spark;
  const ids = [id];
  const { release, setAside, skip } = actions.sparks;
  const later = useLaterChoices(spark, {
    onChoose: (when) => sort(ids, () => setAside(ids, when, stepBack)),
    onPickDay: () => ask({ about: "day", ids }),
  });
  return {
    later,
    route: {
      icon: "list-outline",
      label: t("sparks.addToRoutine"),
      onPress: () => ask({ about: "routine", ids }),
    },
    pick: {
      icon: "flag-outline",
      label: t("sparks.makeOneThing"),
      onPress: () => sort(ids, () => actions.oneThing.pick({ type: "spark", id }, stepBack)),
    },
    keeper: {
      icon: "calendar-outline",
      label: t("sparks.makeKeeper"),
      onPress: () => makeKeeper(id),
    },
    letGo: {
      icon: "leaf-outline",
      label: t("sparks.letGo"),
      onPress: () => sort(ids, () => release(ids, "letGo", stepBack)),
    },
    done: {
      icon: "checkmark",
      label: t("common.done"),
      onPress: () => sort(ids, () => release(ids, "done", stepBack)),
    },
    skip: { label: t("round.skip"), onPress: () => sort(ids, () => skip(spark, stepBack)) },
  } as const;
}

export type WaysOut = ReturnType<typeof useWaysOut>;
