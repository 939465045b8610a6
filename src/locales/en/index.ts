import { common } from "./common";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sparks } from "./sparks";
import { today } from "./today";

// `{name}` marks a value. Keys ending in _one and _other are plural forms.
export const en = { ...common, ...sparks, ...today, ...reminders, ...settings };

export type Messages = typeof en;
