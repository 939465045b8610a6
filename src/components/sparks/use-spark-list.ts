import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useMemo, useState } from "react";

import {
  countSparks,
  listOf,
  searchSparks,
  topSparks,
  type SparkList,
} from "@/lib/rules/spark-lists";
import { unsortedSparks } from "@/lib/rules/sparks";
import { rowCount } from "@/lib/rules/table";
import { useTableInView } from "@/lib/store";

import { useOnOpening } from "../opening";
import type { Question } from "./QuestionSheet";
import { createRowControls } from "./row-controls";

/** This many are read at a glance, and their lists stay plain. */
const FEW = 10;
const AT_A_TIME = 100;
const NONE: readonly string[] = [];

/** A list of sparks on a screen: what it shows, its search, and which spark is open. */
export function useSparkList(name: SparkList, openOn?: string) {
  const isInView = useIsFocused();
  const latest = useTableInView("sparks", isInView);
  const earlier = useDeferredValue(latest);
  // A row shows its own change or hides at once. Only a row that arrives waits for the list.
  const table =
    isInView && countSparks(latest, name) > countSparks(earlier, name) ? latest : earlier;
  const hasMany = rowCount(latest) > FEW;
  // Settled as the screen opens, so that the search box neither vanishes nor moves the rows.
  const hasTools = useOnOpening(hasMany) ?? hasMany;
  const [typed, setTyped] = useState("");
  // The field shows each key at once, and the rows follow.
  const query = useDeferredValue(typed).trim();
  const [limit, setLimit] = useState(AT_A_TIME);
  const [openId, setOpenId] = useState<string>();
  const [opened, setOpened] = useState(NONE);
  const [question, setQuestion] = useState<Question>();
  const [rows] = useState(() =>
    createRowControls({
      onAsk: setQuestion,
      onOpen(id) {
        setOpenId(id);
        if (id) setOpened((ids) => [...ids, id]);
      },
    }),
  );
  const sparks = useMemo(() => {
    if (query) return searchSparks(table, query, limit, opened);
    const named = unsortedSparks({ sparks: table }, [openOn ?? ""]);
    const first = named.filter((one) => listOf(one) === name);
    return [...new Set([...first, ...topSparks(table, name, limit)])];
  }, [table, name, query, limit, opened, openOn]);

  useEffect(() => rows.follow(sparks));
  useEffect(() => void (openOn && rows.open(openOn)), [rows, openOn]);
  // Leaving the screen closes the open spark, which saves its edit.
  useEffect(() => (isInView ? () => rows.open() : undefined), [rows, isInView]);

  return {
    name,
    sparks,
    rows,
    query,
    openId,
    question,
    hasTools,
    answered: () => setQuestion(undefined),
    showMore: () => setLimit(sparks.length + AT_A_TIME),
    search: {
      value: typed,
      onChangeText(text: string) {
        rows.open();
        setOpened(NONE);
        setLimit(AT_A_TIME);
        setTyped(text);
      },
      /** A first search folds every text. Run as the field takes focus, it delays no keystroke. */
      onFocus: () => void searchSparks(table, "\0"),
    },
  };
}

export type SparkListState = ReturnType<typeof useSparkList>;
