import { createStore } from "zustand/vanilla";

import { stacked } from "../rules/text";
import type { Disk, Writer } from "../storage/disk";
import { createDraftWriter, NO_DRAFTS, readDrafts, type Drafts } from "../storage/drafts";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Toasts } from "./toasts";

/** Unsaved words, for every field in the app. Each change is written at once, so a kill loses none. */
export function createDrafts(disk: Disk, writer: Writer, ledger: Ledger, toasts: Toasts) {
  const state = createStore(() => NO_DRAFTS);
  const write = createDraftWriter(disk, writer, state.getState);
  let isRead = false;
  let isUnwritten = false;

  /** Rejects if the write fails. That loses nothing while the app lives, and it is tried again. */
  async function flush() {
    isUnwritten = !isRead;
    // Stored drafts must be read, and joined, before anything replaces them.
    if (!isRead) return;
    try {
      await write();
    } catch (error) {
      isUnwritten = true;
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

  async function load() {
    if (isRead) return;
    const stored = await readDrafts(disk);
    state.setState(({ fields, submitted }) => ({
      fields: {
        ...stored.fields,
        ...fields,
        capture: stacked(stored.fields.capture, fields.capture),
      },
      submitted: [...stored.submitted, ...submitted],
    }));
    isRead = true;
    void retry();
  }

  /** Also gives up on stored drafts that could not be read. */
  function clear() {
    isRead = true;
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
