import { isoOf } from "../rules/calendar";
import { accept, applyChange, emptyData } from "../rules/data";
import { LIMITS } from "../rules/limits";
import { stacked } from "../rules/text";
import {
  BackupError,
  checkBackupSize,
  dataFromBackup,
  readBackup,
  writeBackup,
  type Backup,
} from "../storage/backup";
import { rawContents } from "../storage/raw-data";
import { isFull } from "../storage/reserve";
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
  outsideCopies,
}: App = app) {
  function faultWords(error: unknown) {
    const { fault, where } =
      error instanceof BackupError ? error : ({ fault: "unreadable", where: "" } as const);
    return t(`backup.fault.${fault}`, {
      where,
      megabytes: LIMITS.backupMegabytes,
      steps: LIMITS.steps,
    });
  }

  async function saveFile(name: string, contents: (now: number) => string | Promise<string>) {
    try {
      const { now, today } = ledger.context();
      await device.files.save(`daily-do-${name}-${today}.json`, await contents(now));
      return true;
    } catch (error) {
      device.crashes.report("export", error);
      const detail =
        error instanceof BackupError
          ? faultWords(error)
          : isFull(error)
            ? t("toast.full")
            : undefined;
      toasts.show({ title: t("backup.notExported"), detail, isError: true });
      return false;
    }
  }

  return {
    async exportBackup() {
      const isSaved = await saveFile("backup", (now) => {
        const text = writeBackup(ledger.data(), now, capture.text());
        checkBackupSize(new TextEncoder().encode(text).length);
        return text;
      });
      if (isSaved)
        await ledger.commit((_, { now }) => accept({ settings: { lastExportAt: isoOf(now) } }));
    },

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
        toasts.show({ title: t("backup.notImported"), detail: faultWords(error), isError: true });
        return null;
      }
    },

    async importBackup(backup: Backup) {
      if (!(await ledger.replace((current, context) => dataFromBackup(backup, current, context))))
        return;
      const { draft = "" } = backup;
      if (!capture.text().includes(draft)) capture.type(stacked(draft, capture.text()));
      await catchUp();
      toasts.show({ title: t("backup.imported") });
      const reminds =
        backup.meds.some((med) => med.active) || backup.keepers.some((one) => one.reminderTime);
      if (reminds) void reminders.askPermission();
    },

    async deleteEverything() {
      const isEmptied = await ledger.replace(({ settings: { locale } }, { now }) =>
        applyChange(emptyData(now), { settings: { locale } }),
      );
      if (!isEmptied) return;
      const steps = await Promise.allSettled([
        drafts.clear(),
        ledger.purge(),
        device.reminders.cancelAll(),
        device.files.clearCopies(),
        ...[...outsideCopies].map((clear) => clear()),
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
