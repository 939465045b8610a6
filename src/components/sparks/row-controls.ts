import type { HostInstance } from "react-native";

import type { Spark } from "@/lib/rules/records";
import { actions } from "@/lib/store";

import { focusMounted, focusSoon } from "../platform/focus";
import type { Question, Sorter } from "./QuestionSheet";

/** Stands for the empty state, where focus goes after the last row. */
export const NO_ROW = "";

type Listeners = { onOpen(id: string | undefined): void; onAsk(question: Question): void };

/** What a row can do to its list. It never changes, so no row redraws because another did. */
export function createRowControls({ onOpen, onAsk }: Listeners) {
  const views = new Map<string, HostInstance>();
  let sparks: readonly Spark[] = [];
  let openId: string | undefined;
  /** The spark whose editor or words take focus as they mount, so that no key comes between. */
  let focusId: string | undefined;

  /** Opens one spark, or none. What was typed over the last is saved, or else stays its draft. */
  function open(id?: string) {
    if (openId) void actions.sparks.saveEdit(openId);
    openId = focusId = id;
    onOpen(id);
  }

  /** What is done with an open spark is done with its words as they now read, so they must save. */
  async function onceEdited<T>(ids: readonly string[], next: () => T) {
    const isEdited = !openId || !ids.includes(openId) || (await actions.sparks.saveEdit(openId));
    return isEdited ? next() : undefined;
  }

  /** Once these rows have left the list, focus moves to the next one, or else the one before. */
  const sort: Sorter = async (ids, change) => {
    const gone = new Set(ids);
    const first = sparks.findIndex(({ id }) => gone.has(id));
    const next =
      sparks.find(({ id }, index) => index > first && !gone.has(id)) ?? sparks[first - 1];
    if (!(await onceEdited(ids, change))?.saved) return false;
    if (openId && gone.has(openId)) open();
    focusSoon(() => views.get(next?.id ?? NO_ROW));
    return true;
  };

  return {
    open,
    onceEdited,
    sort,
    ask: (about: Question["about"], ids: string[]) => onceEdited(ids, () => onAsk({ about, ids })),
    follow: (latest: typeof sparks) => void (sparks = latest),

    close(id: string) {
      open();
      focusId = id;
    },

    refFor: (id: string) => (view: HostInstance | null) => {
      if (!view) return void views.delete(id);
      views.set(id, view);
      if (id !== focusId) return;
      focusId = undefined;
      focusMounted(view);
    },
  };
}

export type RowControls = ReturnType<typeof createRowControls>;
export type RowProps = { spark: Spark; rows: RowControls; isOpen: boolean };
