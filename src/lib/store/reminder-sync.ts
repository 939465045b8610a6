import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Access, NoticeOptions } from "../device/reminders";
import { HOUR } from "../rules/calendar";
import { accept, refuse, type Data } from "../rules/data";
import { withReminder } from "../rules/later";
import { planReminders, type Alert } from "../rules/reminder-plan";
import type { Clock } from "./clock";
import type { Device } from "./device";
import { t } from "./language";
import type { Ledger, SaveResult } from "./ledger";
import type { Locale } from "./locale";
import { reminderWords } from "./reminder-words";

export type ReminderStatus = { access: Access | null; shortOfAWeek: boolean; failed: boolean };

/** An inexact alarm may come this late, and is left to come. */
const LATE_ALARM_MS = HOUR;

const remindedOf = ({ meds, doseLogs, keepers, sparks }: Data) => [
  meds,
  doseLogs,
  keepers,
  ...withReminder.rows(sparks),
];

/** Brings the system's notifications in line with the plan, touching only what differs. */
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
  let mustRearm = false;

  /** One reminder that fails must not stop the others. */
  async function applyPlan(access: Access, failures: unknown[]) {
    const attempt = <T>(step: Promise<T>) => step.catch((error) => void failures.push(error));
    await attempt(
      reminders.nameChannels({ meds: t("tabs.meds"), keepers: t("notice.keepersChannel") }),
    );
    const [pending, showing] = await Promise.all([reminders.pending(), reminders.showing()]);
    // What changed until here is in this plan, and needs no run of its own.
    isStale = false;
    const data = ledger.data();
    const context = ledger.context();
    const onTheirWay = pending.filter(
      ({ fireAt, repeat }) =>
        !repeat && fireAt <= context.now && context.now - fireAt < LATE_ALARM_MS,
    );
    const budget = reminders.capabilities.budget - onTheirWay.length;
    const plan = planReminders(data, context, { ...reminders.capabilities, budget });
    status.setState({ shortOfAWeek: plan.shortOfAWeek });

    function optionsFor(alert: Alert): NoticeOptions {
      const options = {
        ...reminderWords(locale.formats.getState())(alert),
        exact: access.exactAlarms,
      };
      // iOS holds a trigger as a wall-clock reading, so each is made again in a new zone.
      return {
        ...options,
        stamp: [options.title, options.body, options.exact, context.zone].join("|"),
      };
    }

    const stillDue = onTheirWay.filter(({ id }) => plan.mayStay.has(id));
    const wanted = new Set([...plan.schedule, ...stillDue].map(({ id }) => id));
    for (const { id } of pending) if (!wanted.has(id)) await attempt(reminders.cancel(id));
    for (const { id } of showing) if (!plan.mayStay.has(id)) await attempt(reminders.takeDown(id));
    if (access.permission !== "granted") return;

    for (const alert of plan.show) {
      const options = optionsFor(alert);
      const isUp = showing.some(({ id, stamp }) => id === alert.id && stamp === options.stamp);
      // If a dose was marked meanwhile, the next run decides what to post.
      const isCurrent = data.doseLogs === ledger.data().doseLogs;
      if (!isUp && isCurrent) await attempt(reminders.show(alert.id, alert.at, options));
    }

    const known = new Map(mustRearm ? [] : pending.map((one) => [one.id, one]));
    mustRearm = false;
    for (const alert of plan.schedule) {
      const options = optionsFor(alert);
      const current = known.get(alert.id);
      if (current?.stamp === options.stamp && (options.repeat || current.fireAt === alert.at))
        continue;
      const result = await attempt(reminders.schedule(alert.id, alert.at, options));
      // Its time came during this run, so it is now something to show.
      if (result === "past") isStale = true;
    }
  }

  async function runOnce() {
    const failures: unknown[] = [];
    try {
      const access = await reminders.permissionStatus();
      status.setState({ access });
      clock.refresh();
      await applyPlan(access, failures);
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
    mustRearm ||= rearm;
    return (running ??= runUntilFresh());
  }

  ledger.state.subscribe(({ data }, { data: before }) => {
    if (!shallow(remindedOf(data), remindedOf(before))) void sync();
  });
  locale.formats.subscribe(() => void sync());
  clock.minute.subscribe(({ today, zone }, before) => {
    if (today !== before.today || zone !== before.zone) void sync();
  });

  /** Asked when a reminder is saved, not at first launch. The system limits how often it shows. */
  async function askPermission() {
    if (status.getState().access?.permission === "granted") return;
    await reminders.requestPermission().catch((error) => crashes.report("reminders", error));
    await sync();
  }

  /** The screen that saved goes on without waiting for the user's answer. */
  async function askOnceSaved<T>(saving: Promise<SaveResult<T>>, reminds: boolean) {
    const outcome = await saving;
    if (outcome.saved && reminds) void askPermission();
    return outcome;
  }

  return { status, sync, askPermission, askOnceSaved };
}

export type ReminderSync = ReturnType<typeof createReminderSync>;
