import { createStore } from "zustand/vanilla";

import { captureSparks, readCapture } from "../rules/capture";
import { countSparks } from "../rules/spark-lists";
import { rowById } from "../rules/table";
import { stacked } from "../rules/text";
import type { Submission } from "../storage/drafts";
import type { Device } from "./device";
import type { DraftStore } from "./drafts";
import { t } from "./language";
import type { Ledger } from "./ledger";

const SHOWN_AS_SAVED_MS = 5000;

/** The capture field. Its words are always in the draft, in a spark, or on record between the two. */
export function createCapture(device: Device, drafts: DraftStore, ledger: Ledger) {
  const state = createStore(() => ({
    /** Set when something outside the app asks for the field, until the field has focus. */
    wantsFocus: false,
    justSaved: "",
  }));
  let draining: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const text = () => drafts.state.getState().fields.capture ?? "";
  const submitted = () => drafts.state.getState().submitted;
  const waiting = () => submitted().filter((one) => !one.undoing);

  /** One write moves words between the field and the record, so a kill finds them in just one. */
  const move = (capture: string, onRecord: Submission[]) =>
    drafts.update(({ fields }) => ({ fields: { ...fields, capture }, submitted: onRecord }));

  /** Takes submissions off the record, and with `backToField` returns their words to it. */
  const settle = (done: Submission[], backToField: boolean) =>
    move(
      backToField ? stacked(...done.map((one) => one.text), text()) : text(),
      submitted().filter((one) => !done.includes(one)),
    );

  function confirm(justSaved: string) {
    state.setState({ justSaved });
    clearTimeout(timer);
    timer = setTimeout(() => state.setState({ justSaved: "" }), SHOWN_AS_SAVED_MS);
    const count = countSparks(ledger.data().sparks, "inbox");
    device.feedback.announce(t("capture.saved", { text: justSaved, count }));
  }

  async function save(submission: Submission) {
    const { sparks } = submission;
    const returning = { ...submission, undoing: true };
    const undo = {
      toast: () => ({ title: t("capture.savedMany", { count: sparks.length }) }),
      before() {
        move(text(), [...submitted(), returning]);
        return drafts.flush();
      },
      after: (undone: boolean) => settle([returning], undone),
    };
    const outcome = await ledger.act((data, context) => captureSparks(data, sparks, context), {
      undo: sparks.length > 1 ? undo : undefined,
    });
    // Those waiting behind it return too, so that the words keep their order.
    if (!outcome.saved && outcome.why === "saveFailed") return settle(waiting(), true);
    settle([submission], false);
    if (outcome.saved && sparks.length === 1) confirm(sparks[0]!.text);
  }

  async function saveAll() {
    await ledger.ready;
    for (let next = waiting()[0]; next; next = waiting()[0]) await save(next);
    draining = null;
  }

  const drain = () => (draining ??= saveAll());

  /** Finishes what a kill interrupted. */
  async function resume() {
    await ledger.ready;
    for (const one of submitted().filter(({ undoing }) => undoing)) {
      settle([one], !rowById(ledger.data().sparks, one.sparks[0]?.id));
    }
    await drain();
  }

  const type = (typed: string) => drafts.keep("capture", typed);

  function sparksFrom(typed: string, as?: "split" | "one") {
    const reading = readCapture(typed);
    if (!("sparks" in reading)) return undefined;
    if (as === "one") return reading.asOne && [reading.asOne];
    return reading.kind === "fits" || as === "split" ? reading.sparks : undefined;
  }

  /** Clears the field at once. Text that cannot be saved as it is stays there. */
  function submit(typed: string, as?: "split" | "one") {
    const sparks = sparksFrom(typed, as)?.map((words) => ({ id: device.newId(), ...words }));
    if (!sparks) {
      if (typed) type(typed);
      return false;
    }
    move("", [...submitted(), { text: typed, sparks }]);
    void drain();
    return true;
  }

  /** Text from outside the app waits in the field for the user's Enter. */
  function offer(outside: string) {
    type(stacked(text(), outside));
    state.setState({ wantsFocus: true });
  }

  /** Returns to the field whatever still waits to be saved, and gives all that it then holds. */
  function takeBack() {
    settle(waiting(), true);
    return text();
  }

  return { state, text, type, submit, offer, resume, takeBack };
}
