import type { Access, NoticeOptions, Reminders } from "../device/reminders";
import { DAY } from "../rules/calendar";
import { doseKey, dosesDueNow } from "../rules/doses";
import { planReminders, type Alert } from "../rules/reminder-plan";
import { allRows } from "../rules/table";
import { t } from "./language";
import type { Ledger } from "./ledger";
import type { Locale } from "./locale";
import { reminderWords } from "./reminder-words";

type Run = {
  access: Access;
  /** Called as the records are read: what changed until then is in this plan. */
  onPlanning(): void;
  /** A later run will plan again, so the rest of this one can be left to it. */
  isStale(): boolean;
  planAgain(): void;
  /** The alarms that this process has set, if no others are to be trusted. */
  armed: Set<string> | undefined;
  failures: unknown[];
};

const UNREADABLE = "meds-unreadable";

/** For when the app, running in the background, cannot read the meds. */
export const sayMedsUnreadable = (reminders: Reminders, now: number) =>
  reminders.show(UNREADABLE, now, {
    channel: "meds",
    title: t("notice.openAppTitle"),
    body: t("notice.unreadable"),
    link: "/",
    exact: false,
    stamp: UNREADABLE,
  });

/** Brings the system's notifications in line with the plan, touching only what differs. */
export async function applyPlan(reminders: Reminders, ledger: Ledger, locale: Locale, run: Run) {
  const { access, armed, isStale } = run;
  const { capabilities } = reminders;
  // One reminder that fails must not stop the others.
  const attempt = <T>(step: Promise<T>) => step.catch((error) => void run.failures.push(error));
  await attempt(
    reminders.nameChannels({ meds: t("tabs.meds"), keepers: t("notice.keepersChannel") }),
  );
  const [pending, showing] = await Promise.all([reminders.pending(), reminders.showing()]);

  run.onPlanning();
  const context = ledger.context();
  // An inexact alarm, or one held up by Doze, is left to come.
  const late = pending.filter(
    ({ fireAt, repeat }) => !repeat && fireAt <= context.now && context.now - fireAt < DAY,
  );
  const { meds, settings } = ledger.data();
  const isOfLostMed = ({ id }: { id: string }) =>
    !!settings.medsLost &&
    /^(dose|repeat|open-app)/.test(id) &&
    !allRows(meds).some((med) => id.includes(`/${med.id}/`));
  const plan = planReminders(ledger.data(), context, {
    ...capabilities,
    budget: Math.max(
      1,
      capabilities.budget - new Set([...late, ...pending.filter(isOfLostMed)]).size,
    ),
  });

  function optionsFor(alert: Alert): NoticeOptions {
    const words = reminderWords(locale.formats.getState())(alert);
    const until = capabilities.persistence === "ongoing" ? alert.until : undefined;
    // iOS holds a trigger as a wall-clock reading, so each is made again in a new zone.
    const stamp = [words.title, words.body, access.exactAlarms, context.zone, until].join("|");
    return { ...words, exact: access.exactAlarms, until, stamp };
  }

  const wanted = new Set(
    [...plan.schedule, ...late.filter(({ id }) => plan.mayFire.has(id))].map(({ id }) => id),
  );
  const unwanted = pending.filter((one) => !wanted.has(one.id) && !isOfLostMed(one));
  const mustTell = !!settings.damage?.includes("meds");
  const stale = showing.filter(
    (one) => !plan.mayStay.has(one.id) && !isOfLostMed(one) && !(mustTell && one.id === UNREADABLE),
  );
  for (const { id } of stale) await attempt(reminders.takeDown(id));
  if (unwanted.length) await attempt(reminders.cancel(...unwanted.map(({ id }) => id)));
  if (access.permission !== "granted") return plan;
  if (mustTell) await attempt(sayMedsUnreadable(reminders, context.now));

  for (const alert of capabilities.persistence === "ongoing" ? plan.current : []) {
    const options = optionsFor(alert);
    const shown = showing.find(({ id }) => id === alert.id);
    const mustPost = shown ? shown.stamp !== options.stamp : alert.kind === "dose";
    if (mustPost && !isStale()) await attempt(reminders.show(alert.id, alert.at, options));
  }

  // A journey east can jump over a wall-clock trigger, which then never fires.
  const isNewZone = pending.some((one) => !one.stamp.includes(context.zone) && !isOfLostMed(one));
  const due = capabilities.repeats && isNewZone ? dosesDueNow(ledger.data(), context) : [];
  for (const alert of plan.current.filter(({ id }) => due.map(doseKey).includes(id))) {
    if (!showing.some(({ id }) => id === alert.id) && !isStale())
      await attempt(reminders.show(alert.id, alert.at, optionsFor(alert)));
  }

  const known = new Map(
    pending.filter(({ id }) => armed?.has(id) ?? true).map((one) => [one.id, one]),
  );
  for (const alert of plan.schedule) {
    if (isStale()) break;
    const options = optionsFor(alert);
    const current = known.get(alert.id);
    if (current?.stamp === options.stamp && (options.repeat || current.fireAt === alert.at))
      continue;
    const result = await attempt(reminders.schedule(alert.id, alert.at, options));
    if (result === "scheduled") armed?.add(alert.id);
    if (result !== "past") continue;
    // Its time came during this run, and a repeat needs a new first date.
    await attempt(reminders.show(alert.id, alert.at, options));
    run.planAgain();
  }
  return plan;
}
