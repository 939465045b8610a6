import { emptyData, momentAt } from "@/lib/rules/data";
import { dataFromBackup, type Backup } from "@/lib/storage/backup";
import { ROOT_COPY_KEY, ROOT_KEY } from "@/lib/storage/disk";
import { layOut } from "@/lib/storage/layout";

export const dataFrom = (backup: Backup, now: number, zone: string) =>
  dataFromBackup(backup, emptyData(now), { ...momentAt(now, zone), newId: () => "migrated" });

/** What the disk holds after this backup was imported at `now`. */
export function storedValues(backup: Backup, now: number, zone: string): [string, string][] {
  let number = 0;
  const { entries, rootText } = layOut(dataFrom(backup, now, zone), null, () => ++number);
  return [...entries, [ROOT_KEY, rootText], [ROOT_COPY_KEY, rootText]];
}
