import { useState } from "react";

import { stacked } from "@/lib/rules/text";
import { dayAt } from "@/lib/rules/zone";
import { useData, useDay, useT, useWhenWords } from "@/lib/store";
import { backupActions, type Backup } from "@/lib/store/backup-actions";

import { Confirm } from "../Confirm";
import { lostWords } from "../DamageNotice";
import { LinkRow } from "../LinkRow";
import { useSurfaces } from "../surfaces";
import type { TapProps } from "../Tap";

const COUNTED = ["sparks", "routines", "meds", "doseLogs", "keepers"] as const;

export function ExportRow() {
  const t = useT();
  const when = useWhenWords();
  const { zone } = useDay();
  const last = useData((data) => data.settings.lastExportAt);
  return (
    <LinkRow
      icon="share-outline"
      title={t("backup.export")}
      under={
        last
          ? t("backup.lastExport", { when: when(dayAt(Date.parse(last), zone)) })
          : t("backup.exportHint")
      }
      onPress={backupActions().exportBackup}
    />
  );
}

export function SaveRawRow({ style }: Pick<TapProps, "style">) {
  const t = useT();
  return (
    <LinkRow
      icon="construct-outline"
      title={t("recovery.saveRaw")}
      under={t("recovery.saveRawHint")}
      onPress={backupActions().saveRawData}
      style={style}
    />
  );
}

/** Checks the whole file, shows what it holds, and asks before it replaces anything. */
export function ImportRow() {
  const t = useT();
  const surfaces = useSurfaces();
  const [backup, setBackup] = useState<Backup | null>(null);
  const { chooseBackup, importBackup } = backupActions();
  return (
    <>
      <LinkRow
        icon="download-outline"
        title={t("backup.import")}
        under={t("backup.importHint")}
        onPress={() => chooseBackup().then(setBackup)}
        style={surfaces.ruled}
      />
      {backup && (
        <Confirm
          title={t("backup.replaceTitle")}
          body={stacked(
            backup.lost && lostWords(t, backup.lost),
            t("backup.replaceBody", {
              holds: COUNTED.map((name) =>
                t(`backup.holds.${name}`, { count: backup[name].length }),
              ).join(" · "),
            }),
          )}
          confirm={t("backup.replace")}
          onConfirm={() => importBackup(backup)}
          onClosed={() => setBackup(null)}
        />
      )}
    </>
  );
}

export function DeleteAllRow({ title }: { title: string }) {
  const t = useT();
  const surfaces = useSurfaces();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <LinkRow
        icon="trash-outline"
        ink="danger"
        title={title}
        onPress={() => setAsking(true)}
        style={surfaces.ruled}
      />
      {isAsking && (
        <Confirm
          title={t("backup.deleteTitle")}
          body={t("backup.deleteBody")}
          confirm={t("backup.deleteConfirm")}
          onConfirm={backupActions().deleteEverything}
          onClosed={() => setAsking(false)}
        />
      )}
    </>
  );
}
