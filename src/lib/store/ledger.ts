import { createStore } from "zustand/vanilla";

import {
  applyChange,
  combine,
  emptyData,
  inverseOf,
  momentAt,
  type Change,
  type Context,
  type Data,
  type Refusal,
  type Rule,
} from "../rules/data";
import { createLane, type Writer } from "../storage/disk";
import { NewerDataError } from "../storage/layout";
import { createVault } from "../storage/vault";
import type { Device } from "./device";
import { t } from "./language";
import type { Toast, Toasts } from "./toasts";

type Phase = "loading" | "ready" | "inAnotherTab" | "unreadable" | "newer";
export type Result<T = unknown> =
  { saved: true; told: T } | { saved: false; why: Refusal | "saveFailed" };

type UndoHooks = { before(): Promise<void>; after(undone: boolean): void };

type Telling<T> = {
  /** Shown with Undo. `total` is the tally of the changes gathered so far. */
  undoable?: (told: T, total: number) => Toast;
  /** Changes with a tally gather under one toast and one Undo. */
  tally?: (told: T) => number;
  undoHooks?: UndoHooks;
  /** Said beneath "Couldn't save, try again". */
  failure?: string;
  haptic?: "light" | "warm";
};

type UndoSlot = { inverse: Change; total: number; undo: () => Promise<unknown> };

/** The one path for every write: run a rule on the latest data, save its change, then publish it. */
export function createLedger(device: Device, writer: Writer, toasts: Toasts, zone: () => string) {
  const vault = createVault(device.disk, writer);
  const queue = createLane();
  const state = createStore(() => ({ phase: "loading" as Phase, data: emptyData(device.now()) }));
  const ready = new Promise<void>((resolve) =>
    state.subscribe(({ phase }) => phase === "ready" && resolve()),
  );
  let slot: UndoSlot | null = null;

  const data = () => state.getState().data;
  const context = (): Context => ({
    ...momentAt(device.now(), zone()),
    newId: device.newId,
  });

  /** `prepare` must succeed too before anything is written. */
  const load = (prepare: () => Promise<void>) =>
    queue(async () => {
      if (state.getState().phase === "ready") return;
      try {
        await prepare();
        state.setState({ phase: "ready", data: await vault.load(data()) });
      } catch (error) {
        device.crashes.report("load", error);
        state.setState({ phase: error instanceof NewerDataError ? "newer" : "unreadable" });
      }
    });

  async function save(next: () => Data | Promise<Data>) {
    try {
      const saved = await next();
      await vault.save(saved);
      state.setState({ phase: "ready", data: saved });
      return true;
    } catch (error) {
      device.crashes.report("save", error);
      return false;
    }
  }

  const run = <T>(rule: Rule<T>, then?: (told: T, inverse: Change) => void) =>
    ready.then(() =>
      queue(async (): Promise<Result<T>> => {
        const before = data();
        const outcome = rule(before, context());
        if ("refused" in outcome) return { saved: false, why: outcome.refused };
        if (!(await save(() => applyChange(before, outcome.change))))
          return { saved: false, why: "saveFailed" };
        then?.(outcome.told, inverseOf(before, outcome.change));
        return { saved: true, told: outcome.told };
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
  async function act<T>(rule: Rule<T>, telling: Telling<T> = {}): Promise<Result<T>> {
    const { undoable, tally } = telling;
    const result = await run(rule, (told, inverse) => {
      if (!undoable) return endUndo(telling.haptic);
      device.feedback.haptic("light");
      const gathers = tally && slot?.total && toasts.state.getState()?.undo === slot.undo;
      if (!slot || !gathers) slot = openSlot(telling.undoHooks);
      slot.inverse = combine(inverse, slot.inverse);
      slot.total += tally?.(told) ?? 0;
      toasts.show({ ...undoable(told, slot.total), undo: slot.undo });
    });
    if (!result.saved && result.why === "saveFailed") sayNotSaved({ detail: telling.failure });
    return result;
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
  const note = <T>(rule: Rule<T>) => run(rule);

  return { state, ready, data, context, load, act, note, replace };
}

export type Ledger = ReturnType<typeof createLedger>;
