import { createStore } from "zustand/vanilla";

import type { Disk } from "../storage/disk";
import { createDraftStorage, joinDrafts, NO_DRAFTS, type Drafts } from "../storage/drafts";
import { isFull } from "../storage/reserve";
import type { Writer } from "../storage/writer";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Toasts } from "./toasts";

/** Unsaved words, for every field in the app. Each change is written at once, so a kill loses none. */
export function createDrafts(disk: Disk, writer: Writer, ledger: Ledger, toasts: Toasts) {
  const state = createStore(() => NO_DRAFTS);
  const storage = createDraftStorage(disk, writer, state.getState);
  let isRead = false;
  let isUnwritten = false;
  let hasWarned = false;

  /** Rejects if the write fails. That loses nothing while the app lives, and it is tried again. */
  async function flush() {
    isUnwritten = !isRead;
    // Stored drafts must be read, and joined, before anything replaces them.
    if (!isRead) return;
    try {
      await storage.write();
      hasWarned = false;
    } catch (error) {
      isUnwritten = true;
      if (isFull(error) && !hasWarned)
        toasts.show({ title: t("toast.draftNotKept"), detail: t("toast.full"), isError: true });
      hasWarned = isFull(error);
      throw error;
    }
  }

  const retry = async () => void (isUnwritten && (await flush().catch(() => {})));
  ledger.state.subscribe(retry);

  function update(next: (drafts: Drafts) => Partial<Drafts>) {
    state.setState(next);
    flush().catch(() => {});
  }

  /** With no `draft`, the place has nothing unsaved. */
  function keep(place: string, draft?: unknown) {
    const { [place]: old, ...others } = state.getState().fields;
    if (old !== draft)
      update(() => ({ fields: draft === undefined ? others : { ...others, [place]: draft } }));
  }

  /** Says whether they were damaged. */
  async function load() {
    if (isRead) return false;
    const { drafts, isDamaged } = await storage.read();
    state.setState((typed) => joinDrafts(drafts, typed));
    isRead = true;
    isUnwritten ||= isDamaged;
    void retry();
    return isDamaged;
  }

  /** Also gives up on stored drafts that could not be read. */
  function clear() {
    isRead = true;
    storage.giveUpUnread();
    state.setState(NO_DRAFTS);
    return flush();
  }

  const discard = (place: string) => keep(place);

  /** For a screen that closed unasked, so that no one takes its changes for saved. */
  function sayIfKept(place: string) {
    if (place in state.getState().fields)
      toasts.show({ title: t("editor.kept"), detail: t("editor.keptWhere") });
  }

  return { state, load, update, keep, discard, sayIfKept, flush, retry, clear };
}

export type DraftStore = ReturnType<typeof createDrafts>;
