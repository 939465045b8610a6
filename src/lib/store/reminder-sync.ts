import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Access } from "../device/reminders";
import { MINUTE } from "../rules/calendar";
import { accept, refuse, type Data } from "../rules/data";
import { withReminder } from "../rules/later";
import { applyPlan } from "./apply-plan";
import type { Clock } from "./clock";
import type { Device } from "./device";
import type { Ledger, SaveResult } from "./ledger";
import type { Locale } from "./locale";

export type ReminderStatus = { access: Access | null; shortOfAWeek: boolean; failed: boolean };

const remindedOf = ({ meds, doseLogs, keepers, sparks, settings }: Data) => [
  settings.damage,
  meds,
  doseLogs,
  keepers,
  ...withReminder.rows(sparks),
];

/** Decides when the plan is applied: one run at a time, and another if anything changed meanwhile. */
export function createReminderSync(
  { reminders, crashes }: Device,
  ledger: Ledger,
  clock: Clock,
  locale: Locale,
) {
  const status = createStore<ReminderStatus>(() => ({
    access: null,
    shortOfAWeek: false,
    failed: false,
  }));
  let running: Promise<void> | null = null;
  let isStale = false;
  let armed: Set<string> | undefined;
  let plannedAt = 0;

  function onPlanning() {
    isStale = false;
    plannedAt = clock.now().now;
  }

  async function runOnce() {
    const failures: unknown[] = [];
    try {
      const access = await reminders.permissionStatus();
      status.setState({ access });
      clock.refresh();
      const run = { access, armed, failures, onPlanning, planAgain: sync, isStale: () => isStale };
      const { shortOfAWeek } = await applyPlan(reminders, ledger, locale, run);
      status.setState({ shortOfAWeek });
      const notificationsGranted = access.permission === "granted";
      await ledger.commit(({ settings }) =>
        settings.notificationsGranted === notificationsGranted
          ? refuse("nothingToDo")
          : accept({ settings: { notificationsGranted } }),
      );
    } catch (error) {
      failures.push(error);
    }
    if (failures.length) crashes.report("reminders", failures[0]);
    status.setState({ failed: failures.length > 0 });
  }

  async function runUntilFresh() {
    await ledger.ready;
    while (isStale) {
      isStale = false;
      await runOnce();
    }
    running = null;
  }

  /** `rearm` sets every alarm again: a force stop clears them and leaves notifee's list as it was. */
  function sync({ rearm = false } = {}) {
    isStale = true;
    if (rearm) armed = new Set();
    return (running ??= runUntilFresh());
  }

  /** A plan made since an alarm's time has allowed for it, so one minute's deliveries share a run. */
  async function afterDelivery(fireAt: number) {
    const sincePlan = clock.now().now - plannedAt;
    await (fireAt <= plannedAt && sincePlan >= 0 && sincePlan < MINUTE ? running : sync());
  }

  ledger.state.subscribe(({ data }, { data: before }) => {
    if (!shallow(remindedOf(data), remindedOf(before))) void sync();
  });
  locale.formats.subscribe(() => void sync());
  clock.minute.subscribe(({ today, zone }, before) => {
    if (today !== before.today || zone !== before.zone) void sync();
  });

  /** Android 14 has exact alarms off, and only its own settings page can turn them on. */
  async function askForAccess() {
    if (status.getState().access?.permission !== "granted") await reminders.requestPermission();
    const { permission, exactAlarms } = await reminders.permissionStatus();
    if (permission !== "granted" || exactAlarms || ledger.data().settings.askedExactAlarms) return;
    await ledger.commit(() => accept({ settings: { askedExactAlarms: true } }));
    await reminders.openSettings("exactAlarms");
  }

  /** Asked when a reminder is saved, not at first launch. The system limits how often it shows. */
  async function askPermission() {
    await askForAccess().catch((error) => crashes.report("reminders", error));
    await sync();
  }

  /** The screen that saved goes on without waiting for the user's answer. */
  async function askOnceSaved<T>(saving: Promise<SaveResult<T>>, reminds: boolean) {
    const outcome = await saving;
    if (outcome.saved && reminds) void askPermission();
    return outcome;
  }

  return { status, sync, afterDelivery, askPermission, askOnceSaved };
}

export type ReminderSync = ReturnType<typeof createReminderSync>;
