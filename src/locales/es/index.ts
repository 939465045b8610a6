import type { Messages } from "../en";
import { common } from "./common";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sparks } from "./sparks";
import { today } from "./today";

// Model-translated.
export const es: Messages = { ...common, ...sparks, ...today, ...reminders, ...settings };
