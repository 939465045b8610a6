import * as v from "valibot";

import { day, instant } from "./fields";

export const settingsSchema = v.object({
  lastOpenedAt: instant,
  /** A language tag, or "system" to follow the device. */
  locale: v.pipe(v.string(), v.maxLength(64)),
  notificationsGranted: v.boolean(),
  schemaVersion: v.pipe(v.number(), v.integer()),
  /** The day on which the welcome-back line shows. */
  welcomeOn: v.optional(v.nullable(day), null),
  askedExactAlarms: v.optional(v.boolean()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
