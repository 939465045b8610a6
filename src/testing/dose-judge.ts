// Holds what the app shows and sounds against what a person expects. It shares no code with the rules.
import {
  DAY,
  HOUR,
  instant,
  JudgedMed,
  MINUTE,
  nameOf,
  readingOf,
  todayOf,
  type Clock,
  type Expected,
  type Place,
} from "./dose-judge-med";
import { daysFrom } from "./wall-clock";

export type Named = Place & { medId: string };
export type Alert = Named & { at: number };
/** Each list goes a week back, as Meds does. */
export type View = Record<"due" | "listed" | "logs", (Named & { status?: string })[]>;

const keyOf = (dose: Named) => `${dose.medId} ${nameOf(dose)}`;
const isMark = (status?: string) => status === "taken" || status === "skipped";
const ringsAt = (dose: Expected, zone: string) =>
  Math.max(instant(dose, zone), dose.snooze?.until ?? 0);
const isRecent = (dose: Expected, clock: Clock) =>
  dose.date === todayOf(clock) || clock.now - ringsAt(dose, clock.zone) <= 12 * HOUR;

function dueOf(med: JudgedMed, clock: Clock) {
  const last = med.past(clock).at(-1);
  return med.form.active && last && !last.mark && isRecent(last, clock) ? last : undefined;
}

/** A mark from half a day to a week ahead does not count, and goes if this clock holds. */
function weighMarks(med: JudgedMed, { now }: Clock) {
  for (const dose of med.doses) {
    const { mark, aside } = dose;
    if (aside && aside.at <= now) Object.assign(dose, { mark: aside, aside: undefined });
    else if (aside && now - aside.since >= 12 * HOUR) dose.aside = undefined;
    else if (mark && mark.at - now > 12 * HOUR && mark.at - now < 7 * DAY)
      Object.assign(dose, { mark: undefined, aside: { ...mark, since: now } });
  }
}

/** Nothing has come that lies ahead, and the schedule goes on from whatever the clock says. */
function followClock(med: JudgedMed, clock: Clock) {
  const { saved, setBackTo } = med;
  const reading = readingOf(clock);
  function undo(neverCame: (dose: Expected) => boolean) {
    for (const dose of med.doses)
      if (!dose.mark && !dose.aside && neverCame(dose)) dose.fixedAt = dose.snooze = undefined;
    med.tidy();
  }
  undo((dose) => dose.fixedAt! > clock.now && nameOf(dose) > reading);
  if (saved.at > clock.now && reading < (setBackTo ?? saved.reading)) med.setBackTo = reading;
  if (!setBackTo || reading <= saved.reading) return;
  med.setBackTo = undefined;
  const due = dueOf(med, clock);
  undo((dose) => dose !== due && nameOf(dose) > setBackTo && nameOf(dose) <= saved.reading);
}

export class Judge {
  readonly meds = new Map<string, JudgedMed>();
  readonly faults: string[] = [];
  alertsChecked = 0;
  private owed: Alert[] = [];
  /** Unset from a change of zone or clock until the app can run, since nothing tells it sooner. */
  private knownTo?: Clock;

  med(id: string) {
    if (!this.meds.has(id)) this.meds.set(id, new JudgedMed());
    return this.meds.get(id)!;
  }

  private oweUntil(clock: Clock) {
    const from = this.knownTo;
    if (!from) return;
    for (const [medId, med] of this.meds) {
      for (const dose of med.on(daysFrom(todayOf(from), -7), todayOf(clock), from.zone)) {
        const at = ringsAt(dose, from.zone);
        if (med.form.active && !dose.mark && at > from.now && at <= clock.now)
          this.owed.push({ ...dose, medId, at });
      }
    }
    this.knownTo = clock;
  }

  clockChanged() {
    this.knownTo = undefined;
  }

  appRan(clock: Clock) {
    this.oweUntil(clock);
    this.knownTo = clock;
    const longAgo = daysFrom(todayOf(clock), -40);
    for (const med of this.meds.values()) {
      weighMarks(med, clock);
      followClock(med, clock);
      med.forget((dose) => dose.date < longAgo);
      for (const dose of med.past(clock)) med.keep(dose).fixedAt ??= instant(dose, clock.zone);
    }
  }

  hear(alert: Alert) {
    if (!this.knownTo) return;
    const { zone } = this.knownTo;
    const med = this.med(alert.medId);
    const dose = med.on(alert.date, alert.date, zone).find(({ time }) => time === alert.time);
    if (!dose || !med.form.active) this.faults.push(`alerted, and is no dose: ${keyOf(alert)}`);
    else if (dose.mark) this.faults.push(`alerted, though marked: ${keyOf(alert)}`);
    else if (alert.at < ringsAt(dose, zone)) this.faults.push(`alerted early: ${keyOf(alert)}`);
  }

  /** Every alert owed until now was heard at its instant, or came after the notice that cover ends. */
  settle(heard: Alert[], clock: Clock, coverEnd = Infinity) {
    this.oweUntil(clock);
    const arrived = new Set(heard.map((alert) => keyOf(alert) + alert.at));
    for (const alert of this.owed.splice(0).filter(({ at }) => at < coverEnd)) {
      this.alertsChecked += 1;
      if (!arrived.has(keyOf(alert) + alert.at)) this.faults.push(`did not alert: ${keyOf(alert)}`);
    }
  }

  private compare(what: string, shown: string[], expected: string[]) {
    for (const one of shown)
      if (!expected.includes(one)) this.faults.push(`wrongly ${what}: ${one}`);
    for (const one of expected) if (!shown.includes(one)) this.faults.push(`not ${what}: ${one}`);
  }

  look({ due, listed, logs }: View, clock: Clock) {
    const all = (pick: (med: JudgedMed) => Expected[] | Expected | undefined) =>
      [...this.meds].flatMap(([medId, med]) =>
        [pick(med) ?? []].flat().map((dose) => ({ ...dose, medId })),
      );
    this.compare("due", due.map(keyOf), all((med) => dueOf(med, clock)).map(keyOf));

    const week = all((med) => med.around(clock, 7, 0));
    this.compare(
      "shown as marked",
      listed.filter(({ status }) => isMark(status)).map((dose) => `${keyOf(dose)} ${dose.status}`),
      week.filter(({ mark }) => mark).map((dose) => `${keyOf(dose)} ${dose.mark!.as}`),
    );
    for (const dose of listed) {
      const med = this.med(dose.medId);
      const row = med.form.times.find(({ time }) => time === dose.time);
      if (row && !med.find(dose) && med.spentBy(row.id, dose, clock.zone).length)
        this.faults.push(`listed again under its new time: ${keyOf(dose)}`);
    }

    const logged = new Set<string>();
    for (const log of logs) {
      if (logged.has(keyOf(log))) this.faults.push(`logged twice: ${keyOf(log)}`);
      logged.add(keyOf(log));
      if (!isMark(log.status) && !this.med(log.medId).find(log)?.fixedAt)
        this.faults.push(`pending, and never came: ${keyOf(log)}`);
    }
  }

  private actOn(medId: string, dose: Expected, zone: string) {
    dose.aside = undefined;
    dose.fixedAt ??= instant(dose, zone);
    return this.med(medId).keep(dose);
  }

  mark(medId: string, dose: Expected, as: string, { now, zone }: Clock) {
    this.actOn(medId, dose, zone).mark = { as, at: now };
    dose.snooze &&= { ...dose.snooze, until: 0 };
  }

  unmark(medId: string, dose: Expected, clock: Clock) {
    const med = this.med(medId);
    const hasCome = nameOf(dose) <= readingOf(clock);
    dose.mark = undefined;
    dose.fixedAt = hasCome ? instant(dose, clock.zone) : undefined;
    const hasMoved = (med.rowOf(dose)?.time ?? dose.time) !== dose.time;
    dose.isOneOff ||= !hasCome && hasMoved && med.isDoseDay(dose.date);
    med.tidy();
  }

  snooze(medId: string, dose: Expected, { now, zone }: Clock) {
    const { until = 0, count = 0 } = dose.snooze ?? {};
    if (count >= 3) this.faults.push(`snoozed a fourth time: ${nameOf(dose)}`);
    this.actOn(medId, dose, zone).snooze = {
      until: Math.max(now, until) + 10 * MINUTE,
      count: count + 1,
    };
  }
}
