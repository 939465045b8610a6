import * as v from "valibot";

import type { TableName } from "../data";
import { day, instant } from "./fields";

export const settingsSchema = v.object({
  lastOpenedAt: instant,
  /** A language tag, or "system" to follow the device. */
  locale: v.pipe(v.string(), v.maxLength(64)),
  notificationsGranted: v.boolean(),
  schemaVersion: v.pipe(v.number(), v.integer()),
  /** The day on which the welcome-back line shows. */
  welcomeOn: v.optional(v.nullable(day), null),
  lastExportAt: v.optional(instant),
  askedExactAlarms: v.optional(v.boolean()),
});

/** The kinds of thing that were lost to damage. It is empty if all could be mended. */
export type Damage = (TableName | "settings" | "drafts")[];

export type Settings = v.InferOutput<typeof settingsSchema> & {
  /** Until the user has been told. */
  damage?: Damage;
  /** Until a med is saved, alarms that were set for unreadable meds are left to ring. */
  medsLost?: boolean;
};
