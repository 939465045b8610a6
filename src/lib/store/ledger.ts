import { createStore } from "zustand/vanilla";

import {
  applyChange,
  emptyData,
  inverseOf,
  type Context,
  type Data,
  type Refusal,
  type Rule,
} from "../rules/data";
import { followSources } from "../rules/follow-sources";
import { rowCount } from "../rules/table";
import { stacked } from "../rules/text";
import { createDatabase } from "../storage/database";
import { migrateData } from "../storage/migrations";
import { NewerDataError } from "../storage/read";
import { isFull } from "../storage/reserve";
import { createQueue, type Writer } from "../storage/writer";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { t } from "./language";
import type { Toast, Toasts } from "./toasts";
import { createUndo, type UndoOptions } from "./undo";

type Phase = "loading" | "ready" | "inAnotherTab" | "unreadable" | "newer";
export type SaveResult<T = unknown> =
  { saved: true; result: T } | { saved: false; why: Refusal | "saveFailed" };

type ActOptions<T> = {
  undo?: UndoOptions<T>;
  /** Said beneath "Couldn't save, try again". */
  failure?: string;
  haptic?: "light" | "warm";
};

/** The one path for every write: run a rule on the latest data, save its change, then publish it. */
export function createLedger(device: Device, writer: Writer, toasts: Toasts, clock: Clock) {
  const database = createDatabase(device.disk, writer);
  const queue = createQueue();
  const state = createStore(() => ({ phase: "loading" as Phase, data: emptyData(device.now()) }));
  const ready = new Promise<void>((resolve) =>
    state.subscribe(({ phase }) => phase === "ready" && resolve()),
  );

  const data = () => state.getState().data;
  const context = (): Context => ({ ...clock.now(), newId: device.newId });

  /**
   * `prepare` must succeed too before anything is written, and says whether the drafts were
   * damaged. The next save writes any upgrade or repair.
   */
  const load = (prepare: () => Promise<boolean>) =>
    queue(async () => {
      if (state.getState().phase === "ready") return;
      try {
        const lostDrafts = await prepare();
        const { data: stored, damaged, lost } = await database.load(data());
        const { damage: untold, medsLost, schemaVersion } = stored.settings;
        const damage = [
          ...new Set([...(untold ?? []), ...lost, ...(lostDrafts ? (["drafts"] as const) : [])]),
        ];
        const settings =
          damage.length + damaged.length
            ? { damage, medsLost: medsLost || lost.includes("meds") }
            : undefined;
        state.setState({
          phase: "ready",
          data: applyChange(migrateData(stored, schemaVersion, context()), { settings }),
        });
      } catch (error) {
        device.crashes.report("load", error);
        const settings = { locale: (await database.chosenLanguage()) ?? "system" };
        state.setState({
          phase: error instanceof NewerDataError ? "newer" : "unreadable",
          data: applyChange(data(), { settings }),
        });
      }
    });

  /** With no `failure` for its toast, a failed save is only reported. */
  function fail(error: unknown, failure?: Partial<Toast>) {
    device.crashes.report("save", error);
    const detail = stacked(failure?.detail, isFull(error) ? t("toast.full") : "") || undefined;
    if (failure) toasts.show({ title: t("toast.notSaved"), isError: true, ...failure, detail });
    return false;
  }

  async function save(next: () => Data | Promise<Data>, failure?: Partial<Toast>) {
    try {
      const saved = await next();
      // New sparks can wait in the field for room. Sorting, deleting and doses cannot.
      await database.save(saved, rowCount(saved.sparks) > rowCount(data().sparks));
      state.setState({ phase: "ready", data: saved });
      return true;
    } catch (error) {
      return fail(error, failure);
    }
  }

  const undo = createUndo({
    device,
    toasts,
    queue,
    save: (change, failure) => save(async () => applyChange(data(), await change()), failure),
  });

  const run = <T>(rule: Rule<T>, byUser?: ActOptions<T>) =>
    ready.then(() =>
      queue(async (): Promise<SaveResult<T>> => {
        const before = data();
        const outcome = followSources(rule)(before, context());
        if ("refused" in outcome) return { saved: false, why: outcome.refused };
        const { change, result } = outcome;
        if (!(await save(() => applyChange(before, change), byUser && { detail: byUser.failure })))
          return { saved: false, why: "saveFailed" };
        if (byUser) {
          device.feedback.haptic(byUser.haptic ?? "light");
          if (byUser.undo) undo.offer(inverseOf(before, change), result, byUser.undo);
          else undo.end();
        }
        return { saved: true, result };
      }).catch((error): SaveResult<T> => {
        fail(error, byUser && { detail: byUser.failure });
        return { saved: false, why: "saveFailed" };
      }),
    );

  /** A change that the user made. It ends the last Undo, and is felt or said to have failed. */
  const act = <T>(rule: Rule<T>, options: ActOptions<T> = {}) => run(rule, options);

  /** The app's own bookkeeping: no haptic, no toast, and Undo stays. */
  const commit = <T>(rule: Rule<T>) => run(rule);

  /** Replaces every record in one change. It also serves when loading has failed. */
  const replace = (make: (current: Data, context: Context) => Data) =>
    queue(async () => {
      const saved = await save(() => make(data(), context()), { detail: t("toast.unchanged") });
      if (!saved) return false;
      device.feedback.haptic("light");
      undo.end();
      return true;
    });

  return {
    state,
    ready,
    data,
    context,
    load,
    act,
    commit,
    replace,
    endUndo: undo.end,
    purge: database.purge,
  };
}

export type Ledger = ReturnType<typeof createLedger>;
