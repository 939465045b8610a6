import { useState } from "react";

import { unsortedSparks } from "@/lib/rules/sparks";
import { actions, useTables } from "@/lib/store";
import type { SaveResult } from "@/lib/store/ledger";
import type { StepBack } from "@/lib/store/spark-actions";

import { closeSheet } from "../close-sheet";
import { LaterSheet } from "./LaterSheet";
import { RoutineChooser } from "./RoutineChooser";

/** What a way out still needs to know about these sparks. */
export type Question = { about: "routine" | "later" | "day"; ids: string[] };

/** Makes a change to these sparks, and says whether it was saved. */
export type Sorter = (
  ids: readonly string[],
  change: () => Promise<SaveResult>,
) => Promise<boolean>;

type Props = {
  question: Question;
  onSort: Sorter;
  stepBack?: StepBack;
  onClosed(): void;
};

export function QuestionSheet({ question: { about, ids }, onSort, stepBack, onClosed }: Props) {
  const data = useTables("sparks");
  const [sparks] = useState(() => unsortedSparks(data, ids));

  async function answer(change: () => Promise<SaveResult>) {
    const saved = await onSort(ids, change);
    if (saved) closeSheet();
    return saved;
  }

  return about === "routine" ? (
    <RoutineChooser
      sparks={sparks}
      onRoute={(to, stepText) =>
        answer(() => actions.sparks.route({ sparkIds: ids, to, stepText }, stepBack))
      }
      onClosed={onClosed}
    />
  ) : (
    <LaterSheet
      sparks={sparks}
      startsOnDay={about === "day"}
      onChoose={(later) => answer(() => actions.sparks.setAside(ids, later, stepBack))}
      onClosed={onClosed}
    />
  );
}
