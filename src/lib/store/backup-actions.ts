import { emptyData } from "../rules/data";
import { LIMITS } from "../rules/limits";
import {
  BackupError,
  checkBackupSize,
  dataFromBackup,
  readBackup,
  writeBackup,
  type Backup,
} from "../storage/backup";
import { rawContents } from "../storage/disk";
import type { App } from "./app";
import { t } from "./language";
import { app } from "./running";

export type { Backup };

/** Apart from the other actions, so that starting the app does not load the record schemas. */
export function backupActions({
  device,
  ledger,
  toasts,
  drafts,
  capture,
  reminders,
  load,
  catchUp,
}: App = app) {
  async function saveFile(name: string, contents: (now: number) => string | Promise<string>) {
    try {
      const { now, today } = ledger.context();
      await device.files.save(`daily-do-${name}-${today}.json`, await contents(now));
    } catch (error) {
      device.crashes.report("export", error);
      toasts.show({ title: t("backup.notExported"), isError: true });
    }
  }

  return {
    exportBackup: () => saveFile("backup", (now) => writeBackup(ledger.data(), now)),
    saveRawData: () => saveFile("raw-data", () => rawContents(device.disk)),

    async loadAgain() {
      await load();
      if (ledger.state.getState().phase !== "ready")
        toasts.show({ title: t("recovery.stillFails"), isError: true });
    },

    /** Null if the user cancels, or after saying why the file is refused. */
    async chooseBackup(): Promise<Backup | null> {
      try {
        const file = await device.files.choose();
        if (!file) return null;
        checkBackupSize(file.size);
        return readBackup(await file.read());
      } catch (error) {
        device.crashes.report("import", error);
        const { fault, where } =
          error instanceof BackupError ? error : ({ fault: "unreadable", where: "" } as const);
        const detail = t(`backup.fault.${fault}`, {
          where,
          megabytes: LIMITS.backupMegabytes,
          steps: LIMITS.steps,
        });
        toasts.show({ title: t("backup.notImported"), detail, isError: true });
        return null;
      }
    },

    async importBackup(backup: Backup) {
      if (!(await ledger.replace((current, context) => dataFromBackup(backup, current, context))))
        return;
      // From the recovery screen, the draft may not have been read yet.
      await drafts.load().then(capture.resume, drafts.clear);
      await catchUp();
      toasts.show({ title: t("backup.imported") });
      const reminds =
        backup.meds.some((med) => med.active) || backup.keepers.some((one) => one.reminderTime);
      if (reminds) void reminders.askPermission();
    },

    async deleteEverything() {
      if (!(await ledger.replace((_, { now }) => emptyData(now)))) return;
      const steps = await Promise.allSettled([
        drafts.clear(),
        device.reminders.cancelAll(),
        device.files.clearCopies(),
      ]);
      const failed = steps.find((step) => step.status === "rejected");
      if (failed) device.crashes.report("save", failed.reason);
      toasts.show(
        failed
          ? { title: t("backup.deletedInPart"), isError: true }
          : { title: t("backup.deleted") },
      );
    },
  };
}
