import { useLocalSearchParams } from "expo-router";
import { useState, type ComponentType } from "react";

import type { Rows } from "@/lib/rules/data";
import { rowById, type Table } from "@/lib/rules/table";
import { actions, useData } from "@/lib/store";

import { Gone } from "../Empty";

/** A new record has its id from the start, so saving twice makes one. */
export type EditorProps<T> = { id: string; record: T | undefined };

type Props<N extends "routines" | "meds" | "keepers"> = {
  table: N;
  editor: ComponentType<EditorProps<Rows[N]>>;
};

/** Opens an editor on the record that the route names, as it was then, or on a new one. */
export function EditorRoute<N extends "routines" | "meds" | "keepers">({
  table,
  editor: Screen,
}: Props<N>) {
  const { id: named } = useLocalSearchParams<{ id?: string }>();
  const rows = useData((data) => data[table] as Table<Rows[N]>);
  const [{ id, record }] = useState(() => ({
    id: named ?? actions.newId(),
    record: rowById(rows, named),
  }));
  return named && !record ? <Gone backTo={`/${table}`} /> : <Screen id={id} record={record} />;
}
