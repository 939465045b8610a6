import type { KeeperForm } from "../rules/forms";
import { deleteKeeper, markKeeperDone, saveKeeper } from "../rules/keepers";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { ReminderSync } from "./reminder-sync";

const KEEPER_UNDO_MS = 5000;

export const keeperActions = ({ act }: Ledger, reminders: ReminderSync) => ({
  save: (id: string, form: KeeperForm) =>
    reminders.askOnceSaved(
      act((data, context) => saveKeeper(data, id, form, context)),
      form.reminderTime !== null,
    ),
  remove: (id: string) => act((data) => deleteKeeper(data, id)),
  done: (id: string) =>
    act((data, context) => markKeeperDone(data, id, context), {
      undoable: ({ title }) => ({ title: t("keepers.logged"), detail: title, ms: KEEPER_UNDO_MS }),
    }),
});
