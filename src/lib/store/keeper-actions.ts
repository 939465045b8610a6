import type { KeeperForm } from "../rules/forms";
import { deleteKeeper, markKeeperDone, saveKeeper } from "../rules/keepers";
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
        : act((data, context) => saveKeeper(data, id, form, context)),
      form.reminderTime !== null,
    ),
  remove: (id: string) =>
    act((data) => deleteKeeper(data, id), {
      undo: { toast: ({ title }) => ({ title: t("keepers.deleted"), detail: title }) },
    }),
  done: (id: string) =>
    act((data, context) => markKeeperDone(data, id, context), {
      undo: {
        toast: ({ title }) => ({ title: t("keepers.logged"), detail: title, ms: KEEPER_UNDO_MS }),
      },
    }),
});
