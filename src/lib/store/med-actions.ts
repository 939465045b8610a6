import type { Rule } from "../rules/data";
import { correctDose, markDose, snoozeDose, type Mark } from "../rules/dose-marks";
import type { DoseName } from "../rules/doses";
import type { MedForm } from "../rules/forms";
import { deleteMed, saveMed } from "../rules/meds";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { ReminderSync } from "./reminder-sync";

export function medActions({ act }: Ledger, reminders: ReminderSync) {
  const onDose = (rule: Rule, done: Mark | "pending" | "snoozed") =>
    act(rule, {
      undo: { toast: () => ({ title: t(`dose.done.${done}`) }) },
      failure: t("dose.notRecorded"),
    });
  return {
    save: (id: string, form: MedForm) =>
      reminders.askOnceSaved(
        act((data, context) => saveMed(data, id, form, context)),
        form.active,
      ),
    remove: (id: string) =>
      act((data) => deleteMed(data, id), {
        undo: { toast: ({ name }) => ({ title: t("meds.deleted"), detail: name }) },
      }),
    mark: (dose: DoseName, mark: Mark) =>
      onDose((data, context) => markDose(data, dose, mark, context), mark),
    correct: (dose: DoseName, to: Mark | "pending") =>
      onDose((data, context) => correctDose(data, dose, to, context), to),
    snooze: (dose: DoseName) =>
      onDose((data, context) => snoozeDose(data, dose, context), "snoozed"),
  };
}
