import { accept, combine, type Rule } from "../rules/data";
import { correctDose, markDose, snoozeDose, type Mark } from "../rules/dose-marks";
import { alertsAt, type Dose, type DoseName } from "../rules/doses";
import type { MedForm } from "../rules/forms";
import { deleteMed, saveMed, type AddedFrom } from "../rules/meds";
import { timeAt } from "../rules/zone";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Locale } from "./locale";
import type { ReminderSync } from "./reminder-sync";

export function medActions({ act, context: now }: Ledger, locale: Locale, reminders: ReminderSync) {
  const alertTime = (dose: Dose) =>
    locale.formats.getState().time(timeAt(alertsAt(dose), now().zone));
  const onDose = (rule: Rule<Dose>, done: Mark | "pending" | "snoozed") =>
    act(rule, {
      undo: {
        toast: (dose) => ({
          title: t(`dose.done.${done}`, { name: dose.med.name, time: alertTime(dose) }),
          detail: locale.when(dose.date, dose.time),
        }),
      },
      failure: t("dose.notRecorded"),
    });
  return {
    save: (id: string, form: MedForm, addedFrom: AddedFrom = "today") =>
      reminders.askOnceSaved(
        act((data, context) =>
          accept(
            combine(saveMed(data, id, form, addedFrom, context).change, {
              settings: { medsLost: undefined },
            }),
          ),
        ),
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
