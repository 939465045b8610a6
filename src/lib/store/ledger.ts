import { createStore } from "zustand/vanilla";

import {
  applyChange,
  combine,
  emptyData,
  inverseOf,
  type Change,
  type Context,
  type Data,
  type Refusal,
  type Rule,
} from "../rules/data";
import { createDatabase } from "../storage/database";
import { createQueue, type Writer } from "../storage/disk";
import { NewerDataError } from "../storage/layout";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { t } from "./language";
import type { Toast, Toasts } from "./toasts";

type Phase = "loading" | "ready" | "inAnotherTab" | "unreadable" | "newer";
export type SaveResult<T = unknown> =
  { saved: true; result: T } | { saved: false; why: Refusal | "saveFailed" };

type UndoHooks = { before(): Promise<void>; after(undone: boolean): void };

type ActOptions<T> = {
  /** Shown with Undo. `total` is the tally of the changes gathered so far. */
  undoable?: (result: T, total: number) => Toast;
  /** Changes with a tally gather under one toast and one Undo. */
  tally?: (result: T) => number;
  undoHooks?: UndoHooks;
  /** Said beneath "Couldn't save, try again". */
  failure?: string;
  haptic?: "light" | "warm";
};

type UndoSlot = { inverse: Change; total: number; undo: () => Promise<unknown> };

/** The one path for every write: run a rule on the latest data, save its change, then publish it. */
export function createLedger(device: Device, writer: Writer, toasts: Toasts, clock: Clock) {
  const database = createDatabase(device.disk, writer);
  const queue = createQueue();
  const state = createStore(() => ({ phase: "loading" as Phase, data: emptyData(device.now()) }));
  const ready = new Promise<void>((resolve) =>
    state.subscribe(({ phase }) => phase === "ready" && resolve()),
  );
  let slot: UndoSlot | null = null;

  const data = () => state.getState().data;
  const context = (): Context => ({ ...clock.now(), newId: device.newId });

  /** `prepare` must succeed too before anything is written. */
  const load = (prepare: () => Promise<void>) =>
    queue(async () => {
      if (state.getState().phase === "ready") return;
      try {
        await prepare();
        state.setState({ phase: "ready", data: await database.load(data()) });
      } catch (error) {
        device.crashes.report("load", error);
        state.setState({ phase: error instanceof NewerDataError ? "newer" : "unreadable" });
      }
    });

  async function save(next: () => Data | Promise<Data>) {
    try {
      const saved = await next();
      await database.save(saved);
      state.setState({ phase: "ready", data: saved });
      return true;
    } catch (error) {
      device.crashes.report("save", error);
      return false;
    }
  }

  const run = <T>(rule: Rule<T>, then?: (result: T, inverse: Change) => void) =>
    ready.then(() =>
      queue(async (): Promise<SaveResult<T>> => {
        const before = data();
        const outcome = rule(before, context());
        if ("refused" in outcome) return { saved: false, why: outcome.refused };
        if (!(await save(() => applyChange(before, outcome.change))))
          return { saved: false, why: "saveFailed" };
        then?.(outcome.result, inverseOf(before, outcome.change));
        return { saved: true, result: outcome.result };
      }),
    );

  const sayNotSaved = (more?: Partial<Toast>) =>
    toasts.show({ title: t("toast.notSaved"), isError: true, ...more });

  function endUndo(haptic: "light" | "warm" = "light") {
    slot = null;
    toasts.hide();
    device.feedback.haptic(haptic);
  }

  function openSlot(hooks: UndoHooks | undefined): UndoSlot {
    const undo = () =>
      queue(async () => {
        if (slot !== mine) return;
        const undone = await save(async () => {
          await hooks?.before();
          return applyChange(data(), mine.inverse);
        });
        hooks?.after(undone);
        if (!undone) return sayNotSaved({ undo });
        endUndo();
        device.feedback.announce(t("toast.undone"));
      });
    const mine: UndoSlot = { inverse: {}, total: 0, undo };
    return mine;
  }

  /** A change that the user made. It ends the last Undo, and is felt or said to have failed. */
  async function act<T>(rule: Rule<T>, options: ActOptions<T> = {}): Promise<SaveResult<T>> {
    const { undoable, tally } = options;
    const outcome = await run(rule, (result, inverse) => {
      if (!undoable) return endUndo(options.haptic);
      device.feedback.haptic("light");
      const gathers = tally && slot?.total && toasts.state.getState()?.undo === slot.undo;
      if (!slot || !gathers) slot = openSlot(options.undoHooks);
      slot.inverse = combine(inverse, slot.inverse);
      slot.total += tally?.(result) ?? 0;
      toasts.show({ ...undoable(result, slot.total), undo: slot.undo });
    });
    if (!outcome.saved && outcome.why === "saveFailed") sayNotSaved({ detail: options.failure });
    return outcome;
  }

  /** Replaces every record in one change. It also serves when loading has failed. */
  const replace = (make: (current: Data, context: Context) => Data) =>
    queue(async () => {
      const saved = await save(() => make(data(), context()));
      if (saved) endUndo();
      else sayNotSaved({ detail: t("toast.unchanged") });
      return saved;
    });

  /** The app's own bookkeeping: no haptic, no toast, and Undo stays. */
  const commit = <T>(rule: Rule<T>) => run(rule);

  return { state, ready, data, context, load, act, commit, replace };
}

export type Ledger = ReturnType<typeof createLedger>;
