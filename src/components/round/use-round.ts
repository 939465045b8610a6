import { useEffect, useState } from "react";

import { listOf, topSparks } from "@/lib/rules/spark-lists";
import { rowById } from "@/lib/rules/table";
import { actions, useData } from "@/lib/store";

const SPARKS_A_ROUND = 5;

/** A round of Sort a few. Its card is the first spark that still waits, so Undo steps back by itself. */
export function useRound() {
  const table = useData((data) => data.sparks);
  const deal = () => topSparks(table, "unseen", SPARKS_A_ROUND).map(({ id }) => id);
  const [ids, setIds] = useState(deal);
  /** Skipped, or sorted and since put back in the inbox by a later pick. */
  const [passed, setPassed] = useState<string[]>([]);
  const spark = ids
    .flatMap((id) => (passed.includes(id) ? [] : (rowById(table, id) ?? [])))
    .find((one) => listOf(one) === "inbox");
  const id = spark?.id;

  useEffect(() => void (id && actions.sparks.shown(id)), [id]);

  return {
    spark,
    size: ids.length,
    position: id ? ids.indexOf(id) : ids.length,
    hasMore: topSparks(table, "inbox", 1, (one) => !ids.includes(one.id)).length > 0,
    pass: () => setPassed((all) => (id ? [...all, id] : all)),
    stepBack: () => setPassed((all) => all.filter((one) => one !== id)),
    dealAgain() {
      // An Undo from the last round would have no card to step back to.
      actions.endUndo();
      setIds(deal());
      setPassed([]);
    },
  };
}

export type Round = ReturnType<typeof useRound>;
