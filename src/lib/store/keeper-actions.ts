import { markKeeperDone, removeCompletion } from "../rules/completions";
import type { KeeperForm } from "../rules/forms";
import { deleteKeeper, saveKeeper } from "../rules/keepers";
import { keeperFromSpark } from "../rules/routing";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { ReminderSync } from "./reminder-sync";

const KEEPER_UNDO_MS = 5000;

export const keeperActions = ({ act }: Ledger, reminders: ReminderSync) => ({
  /** A spark that it was made from goes to it in the same change, with Undo. */
  save: (id: string, form: KeeperForm, sparkId?: string) =>
    reminders.askOnceSaved(
      sparkId
        ? act((data, context) => keeperFromSpark(data, sparkId, id, form, context), {
            undo: { toast: () => ({ title: t("sortedOne.keeper"), detail: form.title }) },
          })
        : act((data, context) => saveKeeper(data, id, form, context), {
            undo: {
              when: (count) => count > 0,
              toast: (count) => ({ title: t("keepers.removed", { count }), detail: form.title }),
            },
          }),
      form.reminderTime !== null,
    ),
  removeCompletion: (id: string, day: string) =>
    act((data) => removeCompletion(data, id, day), {
      undo: {
        toast: ({ title }) => ({ title: t("keepers.removed", { count: 1 }), detail: title }),
      },
    }),
  remove: (id: string) =>
    act((data) => deleteKeeper(data, id), {
      undo: { toast: ({ title }) => ({ title: t("keepers.deleted"), detail: title }) },
    }),
  done: (id: string, day?: string) =>
    act((data, context) => markKeeperDone(data, id, context, day), {
      undo: {
        toast: ({ title }) => ({ title: t("keepers.logged"), detail: title, ms: KEEPER_UNDO_MS }),
      },
    }),
});
