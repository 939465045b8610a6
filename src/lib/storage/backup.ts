import * as v from "valibot";

import { isoOf } from "../rules/calendar";
import {
  dataOf,
  TABLE_NAMES,
  type Data,
  type Context,
  type Rows,
  type TableName,
} from "../rules/data";
import { LIMITS, SCHEMA_VERSION } from "../rules/limits";
import { activeFrom } from "../rules/meds";
import * as records from "../rules/records";
import { allRows, groupedBy, tableOf } from "../rules/table";
import { dayAt, timeAt } from "../rules/zone";
import { MOST_KEPT } from "./drafts";
import { migrateData } from "./migrations";
import { backupFromRaw, isRawData } from "./raw-data";

const backupSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  oneThings: v.array(records.oneThingSchema),
  sparks: v.array(records.sparkSchema),
  routines: v.array(records.routineSchema),
  routineSteps: v.array(records.routineStepSchema),
  routineRuns: v.array(records.routineRunSchema),
  meds: v.array(records.medSchema),
  doseLogs: v.array(records.doseLogSchema),
  keepers: v.array(records.keeperSchema),
  keeperLogs: v.array(records.keeperLogSchema),
  settings: records.settingsSchema,
  /** The half-typed spark. */
  draft: v.optional(v.string()),
});

/** `lost` names what a raw file held but is damaged. */
export type Backup = v.InferOutput<typeof backupSchema> & { lost?: TableName[] };

type BackupFault =
  | "tooBig"
  | "empty"
  | "notUtf8"
  | "notJson"
  | "foreign"
  | "newer"
  | "missingField"
  | "wrongField"
  | "impossibleDate"
  | "duplicateId"
  | "duplicate"
  | "stepCount";

/** `where` is a path such as `sparks[3].text`. It never holds the user's words. */
export class BackupError extends Error {
  override name = "BackupError";
  constructor(
    readonly fault: BackupFault,
    readonly where = "",
  ) {
    super(fault);
  }
}

/** One record a line, oldest first, so that the file is easy to read and to compare. */
export function writeBackup(data: Data, now: number, draft = ""): string {
  const rowsOf = (name: TableName): readonly object[] =>
    name === "meds"
      ? allRows(data.meds).map(({ activeSince: _, ...med }) => med)
      : allRows<object>(data[name]);
  const tables = TABLE_NAMES.map(
    (name) => `"${name}": [${rowsOf(name).map((row) => `\n${JSON.stringify(row)}`)}\n]`,
  );
  const head = `"schemaVersion": ${SCHEMA_VERSION},\n"exportedAt": "${isoOf(now)}",\n"draft": ${JSON.stringify(draft.slice(0, MOST_KEPT))}`;
  return `{\n${[head, ...tables, `"settings": ${JSON.stringify(data.settings)}`].join(",\n")}\n}\n`;
}

export function checkBackupSize(bytes: number) {
  if (bytes > LIMITS.backupMegabytes * 1024 * 1024) throw new BackupError("tooBig");
}

function orFault<T>(fault: BackupFault, attempt: () => T): T {
  try {
    return attempt();
  } catch {
    throw new BackupError(fault);
  }
}

function schemaError({ path, input, message }: v.BaseIssue<unknown>) {
  const where = (path ?? [])
    .map(({ key }) => (typeof key === "number" ? `[${key}]` : `.${key}`))
    .join("");
  const wrong = message === records.flaw("notADate") ? "impossibleDate" : "wrongField";
  return new BackupError(input === undefined ? "missingField" : wrong, where.slice(1));
}

function checkDistinct(keys: (string | null)[], fault: BackupFault, where: (at: number) => string) {
  const seen = new Set<string | null>();
  keys.forEach((key, index) => {
    if (key !== null && seen.has(key)) throw new BackupError(fault, where(index));
    seen.add(key);
  });
}

function checkAcrossRecords(backup: Backup) {
  for (const name of TABLE_NAMES) {
    checkDistinct(
      backup[name].map(({ id }) => id),
      "duplicateId",
      (at) => `${name}[${at}].id`,
    );
  }
  const dates = backup.oneThings.map(({ date }) => date);
  checkDistinct(dates, "duplicate", (at) => `oneThings[${at}].date`);
  const running = backup.routineRuns.map((run) => (run.finishedAt ? null : run.routineId));
  checkDistinct(running, "duplicate", (at) => `routineRuns[${at}].routineId`);
  const steps = groupedBy(backup.routineSteps, (step) => step.routineId);
  backup.routines.forEach(({ id }, at) => {
    // Damage can leave a routine with no steps.
    if ((steps.get(id)?.length ?? 0) > LIMITS.steps)
      throw new BackupError("stepCount", `routines[${at}]`);
  });
}

/** Checks a whole file, or throws a `BackupError` that names the first fault. */
export function readBackup(bytes: Uint8Array): Backup {
  const text = orFault("notUtf8", () => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  if (text.trim() === "") throw new BackupError("empty");
  const file = orFault<unknown>("notJson", () => JSON.parse(text));
  const { json, lost } = isRawData(file)
    ? orFault("newer", () =>
        backupFromRaw(file, (name, row) => v.is(backupSchema.entries[name].item, row)),
      )
    : { json: file, lost: [] };
  if (!v.is(v.object({ schemaVersion: v.unknown() }), json)) throw new BackupError("foreign");
  if (Number(json.schemaVersion) > SCHEMA_VERSION) throw new BackupError("newer");
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw schemaError(result.issues[0]);
  checkAcrossRecords(result.output);
  return lost.length ? { ...result.output, lost } : result.output;
}

/** What belongs to the old device stays behind: its permission, notification ids and last open. */
export function dataFromBackup(backup: Backup, current: Data, context: Context): Data {
  const { now, zone } = context;
  const medNames = new Map(backup.meds.map((med) => [med.id, med.name]));
  const rows: { [N in TableName]: Rows[N][] } = {
    ...backup,
    meds: backup.meds.map((med) => ({ ...med, ...activeFrom(context) })),
    doseLogs: backup.doseLogs.map((log) => ({
      ...log,
      notificationId: null,
      date: log.date ?? dayAt(Date.parse(log.scheduledFor), zone),
      time: log.time ?? timeAt(Date.parse(log.scheduledFor), zone),
      medName: log.medName ?? medNames.get(log.medId),
    })),
  };
  const data = dataOf((name) => tableOf<{ id: string }>(rows[name]), {
    ...current.settings,
    locale: backup.settings.locale,
    lastOpenedAt: isoOf(now),
    medsLost: undefined,
  });
  return migrateData(data, backup.schemaVersion, context);
}
