import { useLocalSearchParams } from "expo-router";
import { useState, type ComponentType } from "react";

import type { Rows } from "@/lib/rules/data";
import { rowById, type Table } from "@/lib/rules/table";
import { actions, draftIn, useData } from "@/lib/store";

import { Gone } from "../Empty";

type Edited = "routines" | "meds" | "keepers";

export type EditorProps<T> = {
  /** A new record has its id from the start, so saving twice makes one. */
  id: string;
  record: T | undefined;
  /** The spark that a new record is made from. */
  sparkId: string | undefined;
  /** Where its unsaved changes are kept. */
  place: string;
  home: `/${Edited}`;
};

type Props<N extends Edited> = { table: N; editor: ComponentType<EditorProps<Rows[N]>> };
type Params = { id?: string; spark?: string };

/** Opens an editor on the record that the route names, or on a new one. */
export function EditorRoute<N extends Edited>(props: Props<N>) {
  const { id, spark } = useLocalSearchParams<Params>();
  return <OnRecord key={`${id}/${spark}`} {...props} id={id} spark={spark} />;
}

function OnRecord<N extends Edited>({
  table,
  editor: Screen,
  id: named,
  spark,
}: Props<N> & Params) {
  const rows = useData((data) => data[table] as Table<Rows[N]>);
  const place = `${table}/${named ?? `new/${spark ?? ""}`}`;
  const [{ id, opened }] = useState(() => {
    // If a kill came between a save and the clearing of its draft, that draft's id is taken.
    const drafted = draftIn<{ id: string }>(place)?.id;
    const unused = drafted && !rowById(rows, drafted) ? drafted : actions.newId();
    return { id: named ?? unused, opened: rowById(rows, named) };
  });
  if (named && !opened) return <Gone backTo={`/${table}`} />;
  const record = rowById(rows, named) ?? opened;
  return <Screen id={id} record={record} sparkId={spark} place={place} home={`/${table}`} />;
}
