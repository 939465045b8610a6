// A restless person's seeded life with three meds. Each step is told to the app and to the judge.
import { Judge, type Named, type View } from "./dose-judge";
import {
  DAY,
  HOUR,
  instant,
  MINUTE,
  nameOf,
  readingOf,
  todayOf,
  type Clock,
  type Expected,
  type Form,
} from "./dose-judge-med";
import { brokenByEdit } from "./dose-promises";
import { seededRandom } from "./history";
import { dayAfter } from "./wall-clock";

type Mark = "taken" | "skipped";
type MedForm = Form & { name: string; note: string; scheduleType: "daily" | "weekdays" };

/** The app under test. It tells the judge what is heard, and when it runs in the background. */
export type Subject = {
  clock(): Clock;
  setClock(clock: Clock): void;
  sleepUntil(end: number): unknown;
  open(): unknown;
  view(): View;
  save(id: string, form: MedForm, addedFrom: "today" | "tomorrow"): unknown;
  mark(dose: Named, as: Mark): unknown;
  correct(dose: Named, to: Mark | "pending"): unknown;
  snooze(dose: Named): boolean | Promise<boolean>;
};

const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Australia/Lord_Howe",
  "Asia/Kolkata",
  "America/Santiago",
];
const TIMES = "00:00 00:15 02:30 06:00 08:00 09:00 12:00 14:00 20:00 21:00 23:30".split(" ");
const MEDS = ["a", "b", "c"];

export class Life {
  readonly judge = new Judge();
  /** How often each kind of event happened. */
  readonly met: Record<string, number> = {};
  readonly random;
  private readonly story: string[] = [];
  private readonly app: Subject;
  private rows = 0;
  private clockError = 0;

  constructor(
    seed: number,
    subjectFor: (life: Life) => Subject,
    private readonly longestGap = 25 * HOUR,
  ) {
    this.random = seededRandom(seed);
    this.app = subjectFor(this);
  }

  private oneOf = <T>(items: readonly T[]) => items[this.random(items.length)]!;
  onceIn = (times: number) => this.random(times) === 0;

  note(kind: string, detail = "") {
    this.met[kind] = (this.met[kind] ?? 0) + 1;
    if (detail) this.story.push(`${readingOf(this.app.clock())} ${kind} ${detail}`);
  }

  private check() {
    const { judge, app } = this;
    judge.appRan(app.clock());
    judge.look(app.view(), app.clock());
    if (judge.faults.length)
      throw new Error(
        [...judge.faults, `at ${readingOf(app.clock())}, after:`, ...this.story.slice(-80)].join(
          "\n",
        ),
      );
  }

  private changed(form: Form): Form {
    const { active, times } = form;
    const [choice, row, time] = [this.random(12), this.oneOf(times), this.oneOf(TIMES)];
    const as = (kind: string, change: Partial<Form>) => {
      this.note(kind);
      return { ...form, ...change };
    };
    if (!times.length || (choice < 2 && times.length < 3))
      return as("addition", { times: [...times, { id: `r${++this.rows}`, time }] });
    if (active ? choice === 2 : choice < 8)
      return as(active ? "pause" : "resume", { active: !active });
    if (choice === 3 && times.length > 1)
      return as("removal", { times: times.filter((one) => one !== row) });
    if (choice === 4) {
      const weekdays = this.onceIn(2) ? [] : [0, 1, 2, 3, 4, 5, 6].filter(() => this.onceIn(2));
      return as("weekdays", { weekdays });
    }
    return as("move", { times: times.map((one) => (one === row ? { ...row, time } : one)) });
  }

  private async edit(id: string) {
    const med = this.judge.med(id);
    let form = this.changed(med.form);
    while (this.onceIn(4)) form = this.changed(form);
    const from = this.oneOf(["today", "tomorrow"] as const);
    const times = form.times.map(({ id: row, time }) => ({ id: row, time }));
    const scheduleType = form.weekdays.length ? "weekdays" : "daily";
    const rows = times.map((row) => `${row.id}=${row.time}`);
    this.note(
      "save",
      `${id} ${rows} [${form.weekdays}] ${form.active ? "on" : "off"} from ${from}`,
    );
    const side = () => ({ form: med.form, view: this.app.view() });
    const before = side();
    med.save(form, from, this.app.clock());
    await this.app.save(id, { ...form, times, name: id, note: "", scheduleType }, from);
    this.judge.faults.push(...brokenByEdit(id, before, side(), this.app.clock()));
    this.check();
  }

  private async tend(medId: string, dose: Expected) {
    const { app, judge } = this;
    const [clock, name] = [app.clock(), { medId, date: dose.date, time: dose.time }];
    const [as, which] = [
      this.oneOf(["taken", "taken", "skipped"] as const),
      `${medId} ${nameOf(dose)}`,
    ];
    const isEarly = nameOf(dose) > readingOf(clock);
    if (dose.mark) {
      if (!this.onceIn(8)) return;
      const to = as === dose.mark.as ? "pending" : as;
      this.note("correction", `${which} ${to}`);
      if (to === "pending") judge.unmark(medId, dose, clock);
      else judge.mark(medId, dose, to, clock);
      await app.correct(name, to);
    } else if (this.onceIn(isEarly ? 6 : 2)) {
      this.note(isEarly ? "early mark" : "mark", which);
      judge.mark(medId, dose, as, clock);
      await app.mark(name, as);
    } else if (this.onceIn(2) && (await app.snooze(name))) {
      this.note("snooze", which);
      judge.snooze(medId, dose, clock);
    } else return;
    this.check();
  }

  private async stayAway() {
    const clock = this.app.clock();
    const midnight = instant({ date: dayAfter(todayOf(clock)), time: "00:00" }, clock.zone);
    let ms = (1 + this.random(this.onceIn(3) ? 40 : this.longestGap / MINUTE)) * MINUTE;
    if (!this.clockError && this.onceIn(50)) {
      ms = (this.met.absence ? 3 + this.random(20) : 90) * DAY;
      this.note("absence", `of ${ms / DAY} days`);
    } else if (this.onceIn(5)) {
      ms = Math.max(1, Math.ceil((midnight - clock.now) / MINUTE) - 40 + this.random(80)) * MINUTE;
      this.note("midnight visit");
    }
    await this.app.sleepUntil(clock.now + ms);
  }

  private async upsetClock() {
    let { now, zone } = this.app.clock();
    if (this.onceIn(this.clockError ? 2 : 12)) {
      const size = (1 + this.random(this.oneOf([12 * HOUR, 6 * DAY, 20 * DAY]) / MINUTE)) * MINUTE;
      const error = this.clockError ? 0 : this.oneOf([size, -size]);
      now += error - this.clockError;
      this.clockError = error;
      this.note(
        `clock ${error ? (error > 0 ? "ahead" : "behind") : "put right"}`,
        readingOf({ now, zone }),
      );
    } else if (this.onceIn(15)) {
      zone = this.oneOf(ZONES.filter((other) => other !== zone));
      this.note("trip", `to ${zone}`);
    } else return;
    this.judge.clockChanged(this.clockError === 0);
    this.app.setClock({ now, zone });
    await this.app.sleepUntil(now + this.random(this.onceIn(2) ? 5 : 900) * MINUTE);
  }

  private async visit() {
    this.note("visit", "begins");
    this.judge.appRan(this.app.clock());
    await this.app.open();
    this.check();
    for (const id of MEDS) {
      const med = this.judge.med(id);
      for (let isBusy = true, odds = 5; isBusy; odds = 2) {
        // A mark can bar a later dose, so the list is read afresh for each.
        for (let index = 0, dose; (dose = med.around(this.app.clock(), 1, 0)[index]); index++)
          await this.tend(id, dose);
        isBusy = this.onceIn(med.form.active ? odds : 2);
        if (isBusy) await this.edit(id);
      }
    }
  }

  /** Throws at the first fault, with the steps that led to it. */
  async live(days: number) {
    // People act between the minutes on which doses fall.
    const start = this.app.clock().now + 20_000;
    this.app.setClock({ now: start, zone: this.oneOf(ZONES) });
    while (this.app.clock().now - this.clockError < start + days * DAY) {
      await this.visit();
      await this.stayAway();
      await this.upsetClock();
    }
    await this.visit();
  }
}
