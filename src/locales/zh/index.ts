import type { Messages } from "../en";
import { common } from "./common";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sparks } from "./sparks";
import { today } from "./today";

/** Chinese has one plural form. */
type OnlyOther<T> = { [K in keyof T as K extends `${string}_one` ? never : K]: OnlyOther<T[K]> };

// Simplified Chinese, model-translated.
export const zh: OnlyOther<Messages> = {
  ...common,
  ...sparks,
  ...today,
  ...reminders,
  ...settings,
};
