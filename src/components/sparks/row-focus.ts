import { useEffect, useState } from "react";
import type { View } from "react-native";

import type { SaveResult } from "@/lib/store/ledger";

import { focusSoon } from "../platform/focus";

/** Stands for the empty state, where focus goes after the last row. */
export const NO_ROW = "";

function createRowFocus() {
  const views = new Map<string, View>();
  let rows: readonly { id: string }[] = [];
  const on = (id: string) => focusSoon(() => views.get(id));

  return {
    on,
    follow: (latest: typeof rows) => void (rows = latest),

    refFor: (id: string) => (view: View | null) => {
      if (view) views.set(id, view);
      else views.delete(id);
    },

    /** Once these rows have left the list, focus moves to the next one, or else the one before. */
    async after<R extends SaveResult>(leaving: readonly string[], change: Promise<R>) {
      const gone = new Set(leaving);
      const first = rows.findIndex(({ id }) => gone.has(id));
      const next = rows.find(({ id }, index) => index > first && !gone.has(id)) ?? rows[first - 1];
      const result = await change;
      if (result.saved) on(next?.id ?? NO_ROW);
      return result;
    },
  };
}

export type RowFocus = ReturnType<typeof createRowFocus>;

export function useRowFocus(rows: readonly { id: string }[]) {
  const [focus] = useState(createRowFocus);
  useEffect(() => focus.follow(rows), [focus, rows]);
  return focus;
}
