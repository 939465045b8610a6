import { createStore } from "zustand/vanilla";

import { captureSparks, readCapture } from "../rules/capture";
import { sparkLists } from "../rules/sparks";
import { rowById } from "../rules/table";
import { stacked } from "../rules/text";
import type { Writer } from "../storage/disk";
import { createDraftWriter, readDraft, type Draft, type Submission } from "../storage/draft";
import type { Device } from "./device";
import { t } from "./language";
import type { Ledger } from "./ledger";

/** The capture field. Its words are always in the draft, in a spark, or on record between the two. */
export function createCapture(device: Device, writer: Writer, ledger: Ledger) {
  const draft = createStore<Draft>(() => ({ text: "", submitted: [] }));
  /** Set when something outside the app asks for the field. Home takes it. */
  const wantsFocus = createStore(() => false);
  const write = createDraftWriter(device.disk, writer, draft.getState);
  let isRead = false;
  let isUnwritten = false;
  let draining: Promise<void> | null = null;

  /** A failed draft write loses nothing while the app lives, and is tried again after each save. */
  async function keep() {
    isUnwritten = true;
    // A stored draft must be read, and joined, before anything replaces it.
    if (!isRead) return;
    isUnwritten = false;
    await write().catch(() => (isUnwritten = true));
  }

  const keepIfUnwritten = () => (isUnwritten ? keep() : undefined);
  ledger.state.subscribe(keepIfUnwritten);

  function update(next: (draft: Draft) => Partial<Draft>) {
    draft.setState(next);
    void keep();
  }

  /** Takes submissions off the record, and with `backToField` returns their words to it. */
  const settle = (done: Submission[], backToField: boolean) =>
    update(({ text, submitted }) => ({
      submitted: submitted.filter((one) => !done.includes(one)),
      text: backToField ? stacked(...done.map((one) => one.text), text) : text,
    }));

  async function load() {
    if (isRead) return;
    const stored = await readDraft(device.disk);
    draft.setState(({ text, submitted }) => ({
      text: stacked(stored.text, text),
      submitted: [...stored.submitted, ...submitted],
    }));
    isRead = true;
    void keepIfUnwritten();
  }

  async function save(submission: Submission) {
    const { sparks } = submission;
    const returning = { ...submission, undoing: true };
    const result = await ledger.act((data, context) => captureSparks(data, sparks, context), {
      undoable:
        sparks.length > 1
          ? () => ({ title: t("capture.savedMany", { count: sparks.length }) })
          : undefined,
      undoHooks: {
        before() {
          draft.setState(({ submitted }) => ({ submitted: [...submitted, returning] }));
          return write();
        },
        after: (undone) => settle([returning], undone),
      },
    });
    // Those waiting behind it return too, so that the words keep their order.
    if (!result.saved && result.why === "saveFailed") return settle(waiting(), true);
    settle([submission], false);
    if (result.saved && sparks.length === 1) {
      device.feedback.announce(
        t("capture.saved", { count: sparkLists.inbox.count(ledger.data().sparks) }),
      );
    }
  }

  const waiting = () => draft.getState().submitted.filter((one) => !one.undoing);

  async function saveAll() {
    await ledger.ready;
    for (let next = waiting()[0]; next; next = waiting()[0]) await save(next);
    draining = null;
  }

  const drain = () => (draining ??= saveAll());

  /** Finishes what a kill interrupted. */
  async function resume() {
    await ledger.ready;
    for (const one of draft.getState().submitted.filter(({ undoing }) => undoing)) {
      settle([one], !rowById(ledger.data().sparks, one.sparks[0]?.id));
    }
    await drain();
  }

  /** Clears the field at once. Text that cannot be saved as it is stays there. */
  function submit(text: string, { split = false } = {}) {
    const reading = readCapture(text);
    if (reading.kind !== "fits" && !(split && reading.kind === "tooLong")) {
      if (reading.kind !== "blank") update(() => ({ text }));
      return false;
    }
    const sparks = reading.sparks.map((line) => ({ id: device.newId(), text: line }));
    update(({ submitted }) => ({ text: "", submitted: [...submitted, { text, sparks }] }));
    void drain();
    return true;
  }

  return {
    draft,
    wantsFocus,
    load,
    resume,
    submit,
    keepIfUnwritten,
    type: (text: string) => update(() => ({ text })),
    /** Text from outside the app waits in the field for the user's Enter. */
    offer(text: string) {
      update((current) => ({ text: stacked(current.text, text) }));
      wantsFocus.setState(true);
    },
    /** Also gives up on a stored draft that could not be read. */
    clear() {
      isRead = true;
      draft.setState({ text: "", submitted: [] });
      return keep();
    },
  };
}
