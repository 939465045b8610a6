import type { Rule } from "../rules/data";
import { correctDose, markDose, snoozeDose, type Mark } from "../rules/dose-marks";
import type { DoseName } from "../rules/doses";
import type { KeeperForm, MedForm, RoutineForm } from "../rules/forms";
import { deleteKeeper, markKeeperDone, saveKeeper } from "../rules/keepers";
import { deleteMed, saveMed } from "../rules/meds";
import * as picks from "../rules/one-thing";
import { deleteRoutine, finishRun, saveRoutine, startFresh, tickStep } from "../rules/routines";
import { t } from "./language";
import type { Ledger, SaveResult } from "./ledger";
import type { ReminderSync } from "./reminder-sync";

const KEEPER_UNDO_MS = 5000;

export const oneThingActions = ({ act }: Ledger) => ({
  pick: (source: picks.Source) =>
    act((data, context) => picks.pickOneThing(data, source, context), {
      undoable: (title) => ({ title: t("oneThing.picked"), detail: title }),
    }),
  carryOver: () => act(picks.carryOver),
  notNow: () => act(picks.declineCarryOver),
  start: (id: string) =>
    act((data, context) => picks.startOneThing(data, id, context), { haptic: "warm" }),
  finish: (id: string) =>
    act((data, context) => picks.finishOneThing(data, id, context), {
      undoable: () => ({ title: t("oneThing.finished") }),
    }),
  clear: (id: string) =>
    act((data) => picks.clearOneThing(data, id), {
      undoable: () => ({ title: t("oneThing.cleared") }),
    }),
});

export const routineActions = ({ act }: Ledger) => ({
  save: (id: string, form: RoutineForm) =>
    act((data, context) => saveRoutine(data, id, form, context)),
  remove: (id: string) => act((data) => deleteRoutine(data, id)),
  tick: (stepId: string, ticked: boolean) =>
    act((data, context) => tickStep(data, stepId, ticked, context)),
  finish: (id: string) =>
    act((data, context) => finishRun(data, id, context), {
      undoable: () => ({ title: t("routines.finished") }),
    }),
  startFresh: (id: string) =>
    act((data) => startFresh(data, id), {
      undoable: () => ({ title: t("routines.startedFresh") }),
    }),
});

/** The editor closes without waiting for the user's answer. */
async function thenAsk(saving: Promise<SaveResult>, reminds: boolean, reminders: ReminderSync) {
  const result = await saving;
  if (result.saved && reminds) void reminders.askPermission();
  return result;
}

export function medActions({ act }: Ledger, reminders: ReminderSync) {
  const onDose = (rule: Rule, done: Mark | "pending" | "snoozed") =>
    act(rule, {
      undoable: () => ({ title: t(`dose.done.${done}`) }),
      failure: t("dose.notRecorded"),
    });
  return {
    save: (id: string, form: MedForm) =>
      thenAsk(
        act((data, context) => saveMed(data, id, form, context)),
        form.active,
        reminders,
      ),
    remove: (id: string) => act((data) => deleteMed(data, id)),
    mark: (dose: DoseName, mark: Mark) =>
      onDose((data, context) => markDose(data, dose, mark, context), mark),
    correct: (dose: DoseName, to: Mark | "pending") =>
      onDose((data, context) => correctDose(data, dose, to, context), to),
    snooze: (dose: DoseName) =>
      onDose((data, context) => snoozeDose(data, dose, context), "snoozed"),
  };
}

export const keeperActions = ({ act }: Ledger, reminders: ReminderSync) => ({
  save: (id: string, form: KeeperForm) =>
    thenAsk(
      act((data, context) => saveKeeper(data, id, form, context)),
      form.reminderTime !== null,
      reminders,
    ),
  remove: (id: string) => act((data) => deleteKeeper(data, id)),
  done: (id: string) =>
    act((data, context) => markKeeperDone(data, id, context), {
      undoable: ({ title }) => ({ title: t("keepers.logged"), detail: title, ms: KEEPER_UNDO_MS }),
    }),
});
