// Holds what the app shows and sounds against what a person expects. It shares no code with the rules.
import {
  DAY,
  HOUR,
  instant,
  isSame,
  JudgedMed,
  MINUTE,
  nameOf,
  readingOf,
  todayOf,
  type Clock,
  type Expected,
  type Place,
} from "./dose-judge-med";
import { isMark } from "./dose-promises";
import { daysFrom } from "./wall-clock";

export type Named = Place & { medId: string };
export type Alert = Named & { at: number; isRepeat?: boolean };
export type Shown = Named & { row?: string; status?: string };
/** `listed` and `logs` go a week back, as Meds does, and `coming` two days ahead. */
export type View = Record<"due" | "listed" | "coming" | "logs", Shown[]>;

const keyOf = (dose: Named) => `${dose.medId} ${nameOf(dose)}`;
const ringsAt = (dose: Expected, zone: string) =>
  Math.max(instant(dose, zone), dose.snooze?.until ?? 0);
const isRecent = (dose: Expected, clock: Clock) =>
  dose.date === todayOf(clock) || clock.now - ringsAt(dose, clock.zone) <= 12 * HOUR;

const liesAhead = (dose: Expected, clock: Clock) =>
  dose.fixedAt! > clock.now && nameOf(dose) > readingOf(clock);

function dueOf(med: JudgedMed, clock: Clock) {
  const last = med.past(clock).at(-1);
  return med.form.active && last && !last.mark && isRecent(last, clock) ? last : undefined;
}

/**
 * A mark from over half a day ahead does not count until its time. If the clock then holds for as
 * long as the dose could still have been due, it does not count until the dose has left Home.
 */
function weighMarks(med: JudgedMed, clock: Clock) {
  const { now, zone } = clock;
  for (const dose of [...med.doses, ...med.doubted]) {
    const { mark } = dose;
    if (!mark) continue;
    if (mark.doubt && mark.doubt.until <= now) mark.doubt = undefined;
    if (mark.at - now > 12 * HOUR && liesAhead(dose, clock))
      mark.doubt ??= { since: now, until: mark.at };
    const { doubt } = mark;
    if (doubt?.until === mark.at) {
      const midnight = instant({ date: daysFrom(dose.date, 1), time: "00:00" }, zone);
      const left = Math.max(midnight, instant(dose, zone) + 12 * HOUR) - mark.at;
      if (left > 0 && now - doubt.since >= left) doubt.until += left;
    }
    if (doubt) med.doubt(dose);
    else med.believe(dose);
  }
}

/** Nothing has come that lies ahead, and the schedule goes on from whatever the clock says. */
function followClock(med: JudgedMed, clock: Clock) {
  const { saved, setBackTo } = med;
  const reading = readingOf(clock);
  function undo(neverCame: (dose: Expected) => boolean) {
    for (const dose of med.doses)
      if (!dose.mark && neverCame(dose)) dose.fixedAt = dose.snooze = undefined;
    med.tidy();
  }
  undo((dose) => liesAhead(dose, clock));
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
  /** Known to the judge, and never to the app. */
  private isClockRight = true;
  private readonly trueMarks = new Set<string>();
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

  clockChanged(isRight: boolean) {
    this.isClockRight = isRight;
    this.knownTo = undefined;
  }

  appRan(clock: Clock) {
    this.oweUntil(clock);
    this.knownTo = clock;
    const longAgo = daysFrom(todayOf(clock), -50);
    for (const med of this.meds.values()) {
      weighMarks(med, clock);
      followClock(med, clock);
      med.forget((dose) => dose.date < longAgo);
      for (const dose of med.past(clock)) {
        const at = instant(dose, clock.zone);
        if (at > clock.now - 7 * DAY && !med.isDoubted(dose)) med.keep(dose).fixedAt ??= at;
      }
    }
  }

  /** A repeat names no date, so after a change of zone or clock it sounds for whatever day it is. */
  hear(alert: Alert) {
    const med = this.med(alert.medId);
    if (med.find(alert)?.mark && (this.knownTo ?? !alert.isRepeat))
      this.faults.push(`alerted, though marked: ${keyOf(alert)}`);
    if (!this.knownTo) return;
    const { zone } = this.knownTo;
    const dose = med.on(alert.date, alert.date, zone).find(({ time }) => time === alert.time);
    if (!dose || !med.form.active) this.faults.push(`alerted, and is no dose: ${keyOf(alert)}`);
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
      listed.filter(isMark).map((dose) => `${keyOf(dose)} ${dose.status}`),
      week.filter(({ mark }) => mark).map((dose) => `${keyOf(dose)} ${dose.mark!.as}`),
    );
    for (const dose of listed) {
      const med = this.med(dose.medId);
      const row = med.form.times.find(({ time }) => time === dose.time);
      if (row && !med.find(dose) && med.spentBy(row.id, dose, clock.zone).length)
        this.faults.push(`listed again under its new time: ${keyOf(dose)}`);
    }

    for (const dose of this.isClockRight ? listed : []) {
      if (this.trueMarks.has(keyOf(dose)) && !isMark(dose))
        this.faults.push(`a wrong clock undid a mark: ${keyOf(dose)}`);
    }

    const logged = new Set<string>();
    for (const log of logs) {
      if (logged.has(keyOf(log))) this.faults.push(`logged twice: ${keyOf(log)}`);
      logged.add(keyOf(log));
      if (!isMark(log) && !this.med(log.medId).find(log)?.fixedAt)
        this.faults.push(`pending, and never came: ${keyOf(log)}`);
    }
  }

  private actOn(medId: string, dose: Expected, zone: string) {
    this.trueMarks.delete(keyOf({ ...dose, medId }));
    const med = this.med(medId);
    med.doubted = med.doubted.filter((one) => !isSame(one, dose));
    dose.fixedAt ??= instant(dose, zone);
    return med.keep(dose);
  }

  mark(medId: string, dose: Expected, as: string, { now, zone }: Clock) {
    this.actOn(medId, dose, zone).mark = { as, at: now };
    if (this.isClockRight) this.trueMarks.add(keyOf({ ...dose, medId }));
    dose.snooze &&= { ...dose.snooze, until: 0 };
  }

  unmark(medId: string, dose: Expected, clock: Clock) {
    const med = this.med(medId);
    const hasCome = nameOf(dose) <= readingOf(clock);
    this.actOn(medId, dose, clock.zone).mark = undefined;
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
