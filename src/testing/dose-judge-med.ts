// Which doses a person expects of one med. It shares no code with the app's rules.
import { dayAfter, daysFrom, firstInstantAt, wallOf, weekdayOn } from "./wall-clock";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Clock = { now: number; zone: string };
export type Place = { date: string; time: string };
type Row = { id: string; time: string; notOn?: string };
/** With no weekdays, it is daily. */
export type Form = { active: boolean; weekdays: number[]; times: Row[] };

type Mark = { as: string; at: number; doubt?: { since: number; until: number } };

export type Expected = Place & {
  row: string;
  /** Its instant, fixed when it comes or is marked. */
  fixedAt?: number;
  /** The date whose dose this is, now that its row has another time. */
  countsFor?: string;
  /** A move found it unmarked and left it off the schedule, so a later mark on it bars nothing. */
  isOneOff?: boolean;
  mark?: Mark;
  snooze?: { until: number; count: number };
};

export const nameOf = ({ date, time }: Place) => `${date} ${time}`;
export const isSame = (a: Place, b: Place) => a.date === b.date && a.time === b.time;
export const readingOf = ({ now, zone }: Clock) => wallOf(now, zone).slice(0, 16);
export const todayOf = (clock: Clock) => readingOf(clock).slice(0, 10);
export const instant = (place: Place, zone: string) => firstInstantAt(`${nameOf(place)}:00`, zone);
const inOrder = <T extends Place>(doses: T[]) =>
  doses.sort((a, b) => (nameOf(a) < nameOf(b) ? -1 : 1));

function nearest(from: Place, time: string): Place {
  const hours = (instant({ ...from, time }, "UTC") - instant(from, "UTC")) / HOUR;
  return { date: daysFrom(from.date, hours >= 18 ? -1 : hours <= -12 ? 1 : 0), time };
}

export class JudgedMed {
  form: Form = { active: false, weekdays: [], times: [] };
  /** Doses that have come, are marked, or were put off the schedule by an edit. */
  doses: Expected[] = [];
  /** Doses whose marks lie ahead of the clock, and count for nothing meanwhile. */
  doubted: Expected[] = [];
  /** The schedule holds after the latest save, or while the clock is before that, from `setBackTo`. */
  saved = { at: 0, reading: "" };
  setBackTo?: string;

  isDoseDay = (date: string, { weekdays } = this.form) =>
    !weekdays.length || weekdays.includes(weekdayOn(date));

  find = (place: Place) => this.doses.find((dose) => isSame(dose, place));
  rowOf = (dose: Expected) => this.form.times.find(({ id }) => id === dose.row);
  forget = (isGone: (dose: Expected) => unknown) =>
    void (this.doses = this.doses.filter((dose) => !isGone(dose)));

  tidy = () => this.forget((dose) => !dose.fixedAt && !dose.isOneOff);

  keep(dose: Expected) {
    if (!this.doses.includes(dose)) this.doses.push(dose);
    return dose;
  }

  isDoubted = (place: Place) => this.doubted.some((dose) => isSame(dose, place));

  doubt(dose: Expected) {
    if (this.doubted.includes(dose)) return;
    this.doubted.push({ ...dose });
    dose.mark = dose.fixedAt = undefined;
    this.tidy();
  }

  believe(dose: Expected) {
    if (!this.doubted.includes(dose)) return;
    this.doubted = this.doubted.filter((one) => one !== dose);
    const oneOff = this.doses.find((one) => isSame(one, dose) && one.row === dose.row);
    const countsFor = oneOff?.countsFor ?? nearest(dose, (this.rowOf(dose) ?? dose).time).date;
    this.forget((one) => one === oneOff);
    // It goes first, to stand for any dose of another row that has come to its place meanwhile.
    this.doses.unshift({ ...dose, countsFor, isOneOff: !!oneOff });
  }

  /** The row's other doses that count for this one, and its marks that are too close to it. */
  spentBy = (row: string, place: Place, zone: string) =>
    this.doses.filter((dose) => {
      if (dose.row !== row || isSame(dose, place)) return false;
      if (dose.countsFor === place.date) return true;
      if (!dose.mark || dose.isOneOff || dose.time === place.time) return false;
      return (
        dose.date === place.date ||
        Math.abs(instant(dose, zone) - instant(place, zone)) <= 12 * HOUR
      );
    });

  /** Every dose from one date to another, earliest first. */
  on(first: string, last: string, zone: string) {
    const all = this.doses.filter(
      (dose) => dose.date >= first && dose.date <= last && this.find(dose) === dose,
    );
    for (let date = first; this.form.active && date <= last; date = dayAfter(date)) {
      for (const { id: row, time, notOn } of this.isDoseDay(date) ? this.form.times : []) {
        const dose = { row, date, time };
        if (date !== notOn && !this.find(dose) && !this.spentBy(row, dose, zone).length)
          all.push(dose);
      }
    }
    const start = this.setBackTo ?? this.saved.reading;
    const hasBegun = (dose: Place) =>
      nameOf(this.isDoubted(dose) ? { ...dose, time: "23:59" } : dose) > start;
    return inOrder(all.filter((dose) => dose.fixedAt ?? (this.form.active && hasBegun(dose))));
  }

  around = (clock: Clock, back: number, ahead: number) =>
    this.on(daysFrom(todayOf(clock), -back), daysFrom(todayOf(clock), ahead), clock.zone);

  past = (clock: Clock) =>
    this.around(clock, 7, 0).filter((dose) => nameOf(dose) <= readingOf(clock));

  private rowsAfter({ times }: Form, notOn: string | undefined): Row[] {
    const before = this.form.times;
    const wanted = [...new Set(times.map(({ time }) => time))].sort();
    if (String(wanted) === String(before.map(({ time }) => time))) return before;
    return wanted.map((time) => {
      const ids = times.filter((row) => row.time === time).map(({ id }) => id);
      const old = before.filter(({ id }) => ids.includes(id));
      return {
        ...(old.find((row) => row.time === time) ?? old[0] ?? { id: ids[0]!, notOn }),
        time,
      };
    });
  }

  save(form: Form, addedFrom: "today" | "tomorrow", clock: Clock) {
    const [before, reading] = [this.form, readingOf(clock)];
    const times = this.rowsAfter(form, addedFrom === "tomorrow" ? todayOf(clock) : undefined);
    if (JSON.stringify({ ...form, times }) === JSON.stringify(before)) return;
    if (this.setBackTo) this.setBackTo = reading;
    else this.saved = { at: clock.now, reading };

    // The days change first, and then the doses that are left move.
    const kept = before.times.filter((old) => times.some(({ id }) => id === old.id));
    this.form = { ...form, active: form.active && before.active, times: kept };
    const isDropped = (date: string) => this.isDoseDay(date, before) && !this.isDoseDay(date);
    for (const dose of this.doses.filter(({ isOneOff }) => isOneOff))
      dose.isOneOff = !!this.rowOf(dose) && ![dose.date, dose.countsFor!].some(isDropped);
    this.tidy();
    const newTime = ({ row }: Expected) => times.find(({ id }) => id === row)?.time;
    const isMoved = (dose: Expected) => newTime(dose) !== this.rowOf(dose)?.time;
    const moving = this.around(clock, 1, 2).filter((dose) => isMoved(dose) && !dose.mark);
    for (const dose of this.doses.filter((one) => isMoved(one) && !moving.includes(one)))
      Object.assign(dose, { isOneOff: false, countsFor: nearest(dose, newTime(dose)!).date });
    this.tidy();
    const inDoubt = this.around(clock, 1, 2).filter(this.isDoubted);
    this.form = { ...form, times };
    this.move(moving, inDoubt, clock);
    // A time that is removed and added again is the same time.
    for (const dose of [...this.doses, ...this.doubted].filter((one) => !this.rowOf(one))) {
      const heir = times.find(({ time }) => time === dose.time);
      if (heir && dose.date >= daysFrom(todayOf(clock), -7))
        Object.assign(dose, { row: heir.id, countsFor: undefined });
    }
  }

  private move(doses: Expected[], inDoubt: Expected[], clock: Clock) {
    const [reading, today] = [readingOf(clock), todayOf(clock)];
    const hasPassed = (place: Place) => nameOf(place) <= reading;
    const aimedAt = new Set<string>();
    const leaving = doses.flatMap((dose) => {
      const { time } = this.rowOf(dose)!;
      const [near, ownDay] = [nearest(dose, time), { date: dose.date, time }];
      const keepsDay =
        !this.isDoseDay(near.date) && this.isDoseDay(dose.date) && !hasPassed(ownDay);
      const place = keepsDay ? ownDay : near;
      if (this.isDoubted(dose) && aimedAt.has(nameOf(place))) {
        this.forget((one) => one === dose);
        return [];
      }
      aimedAt.add(nameOf(place));
      const ownDate = dose.isOneOff ? dose.countsFor : dose.date;
      dose.countsFor = this.isDoseDay(place.date) ? place.date : ownDate;
      dose.isOneOff = true;
      const stays = (hasPassed(dose) && hasPassed(place)) || this.isDoubted(dose);
      if (stays) this.keep(dose);
      return stays ? [] : [{ dose, place }];
    });
    this.forget((dose) => leaving.some((one) => one.dose === dose));

    for (const { dose, place } of leaving) {
      const { row, countsFor } = dose;
      const others = this.around(clock, 1, 3)
        .filter((one) => this.doses.includes(one))
        .concat(inDoubt);
      const isUnseen =
        place.date < today || others.some((one) => hasPassed(one) && nameOf(one) >= nameOf(place));
      const to = isUnseen ? { date: today, time: reading.slice(11) } : place;
      const rivals = this.spentBy(row, place, clock.zone);
      const isBarred = rivals.some(({ mark }) => mark) || place.date === this.rowOf(dose)!.notOn;
      if (rivals.length && !isBarred && !dose.fixedAt) continue;
      if (isBarred || others.map(nameOf).includes(nameOf(to))) this.keep(dose);
      else if (hasPassed(to) || !this.isDoseDay(to.date))
        this.keep({
          ...to,
          row,
          countsFor,
          isOneOff: true,
          fixedAt: hasPassed(to) && !this.isDoubted(to) ? instant(to, clock.zone) : undefined,
        });
    }
  }
}
