import * as v from "valibot";

import { medOf } from "@/testing/sample";
import { at, World } from "@/testing/world";

import { catchUpDoses, correctDose, markDose, snoozeDose } from "./dose-marks";
import { doseNamedBy, dosesDueNow, dosesOn, lastTakenAt, nextDose } from "./doses";
import { medForm, type MedForm } from "./forms";
import { deleteMed, saveMed } from "./meds";

const worldWith = (times: string[], more = {}) => new World({ meds: [medOf("Iron", times, more)] });
const dose = (wall: string) => ({ medId: "iron", date: wall.slice(0, 10), time: wall.slice(11) });
const take = (world: World, wall: string) =>
  world.run((data, context) => markDose(data, dose(wall), "taken", context));
const snooze = (world: World, wall: string) =>
  world.run((data, context) => snoozeDose(data, dose(wall), context));
const due = (world: World) =>
  dosesDueNow(world.data, world.context).map(({ date, time }) => `${date} ${time}`);
const timesOn = (world: World, day: string) =>
  dosesOn(world.data.doseLogs, world.rows.meds[0]!, [day], world.context).map(({ time }) => time);

function edit(world: World, fields: Partial<MedForm>) {
  const form = v.parse(medForm, { ...world.rows.meds[0], ...fields });
  world.run((data, context) => saveMed(data, "iron", form, context));
}

describe("what is due", () => {
  test("is the latest dose only, and not an older one once the latest is marked", () => {
    const world = worldWith(["08:00", "20:00"]).goTo("2027-04-06 20:00");
    expect(due(world)).toEqual(["2027-04-06 20:00"]);
    take(world, "2027-04-06 20:00");
    expect(due(world)).toEqual([]);
  });

  test("includes yesterday's for 12 hours", () => {
    const world = worldWith(["20:00"]);
    expect(due(world.goTo("2027-01-07 08:00"))).toEqual(["2027-01-06 20:00"]);
    expect(due(world.goTo("2027-01-07 08:01"))).toEqual([]);
  });

  test("follows the weekdays, where 0 is Sunday", () => {
    const world = worldWith(["08:00"], { scheduleType: "weekdays", weekdays: [0] });
    expect(nextDose(world.data.doseLogs, world.rows.meds[0]!, world.context)?.date).toBe(
      "2027-01-10",
    );
  });
});

describe("catching up", () => {
  test("after 90 days logs the last seven as pending, once", () => {
    const world = worldWith(["08:00"]).goTo("2027-04-06 09:00");
    world.run(catchUpDoses);
    expect(world.run(catchUpDoses)).toBe("nothingToDo");
    expect(world.rows.doseLogs.map(({ status }) => status)).toEqual(Array(7).fill("pending"));
  });

  test("never logs a time before the med was imported, or while it was off", () => {
    const world = worldWith(["06:00"]);
    expect(world.run(catchUpDoses)).toBe("nothingToDo");
    edit(world, { active: false });
    edit(world.goTo("2027-01-09 07:00"), { active: true });
    expect(world.run(catchUpDoses)).toBe("nothingToDo");
  });

  test("revives a med that was saved while the clock ran a year ahead", () => {
    const world = new World({ meds: [medOf("Iron", ["08:00"])] }, "2028-01-06 07:00");
    world.goTo("2027-01-06 07:00").run(catchUpDoses);
    expect(due(world.goTo("2027-01-06 08:00"))).toEqual(["2027-01-06 08:00"]);
  });
});

describe("marking", () => {
  test("keeps the first mark, which only a correction changes", () => {
    const world = worldWith(["08:00"]).goTo("2027-01-06 08:05");
    take(world, "2027-01-06 08:00");
    expect(take(world.goTo("2027-01-06 09:00"), "2027-01-06 08:00")).toBe("nothingToDo");
    expect(lastTakenAt(world.data.doseLogs, "iron", "2027-03-01")).toBe(at("2027-01-06 08:05"));
    world.run((data, context) => correctDose(data, dose("2027-01-06 08:00"), "skipped", context));
    expect(world.rows.doseLogs).toMatchObject([{ status: "skipped" }]);
    expect(lastTakenAt(world.data.doseLogs, "iron", "2027-03-01")).toBeUndefined();
  });

  test("is open to today's later doses, and not to tomorrow's", () => {
    const world = worldWith(["20:00"]);
    expect([take(world, "2027-01-06 20:00"), take(world, "2027-01-07 20:00")]).toEqual([
      undefined,
      "nothingToDo",
    ]);
  });

  test("snoozes only a due dose, three times", () => {
    const world = worldWith(["08:00"]);
    expect(snooze(world, "2027-01-06 08:00")).toBe("nothingToDo");
    const results = ["08:00", "08:10", "08:20", "08:30"].map((time) =>
      snooze(world.goTo(`2027-01-06 ${time}`), "2027-01-06 08:00"),
    );
    expect(results).toEqual([undefined, undefined, undefined, "nothingToDo"]);
  });
});

describe("moving a time", () => {
  test("that has not come yet moves today's dose", () => {
    const world = worldWith(["14:00"]).goTo("2027-01-06 12:00");
    edit(world, { times: ["15:30"] });
    expect(timesOn(world, "2027-01-06")).toEqual(["15:30"]);
  });

  test("that was marked today starts its replacement tomorrow, through further edits", () => {
    const world = worldWith(["08:00", "14:00"]).goTo("2027-01-06 12:00");
    take(world, "2027-01-06 14:00");
    edit(world, { times: ["08:00", "15:30"] });
    edit(world, { times: ["08:00", "16:00", "22:00"] });
    expect(timesOn(world, "2027-01-06")).toEqual(["08:00", "14:00", "22:00"]);
    expect(timesOn(world, "2027-01-07")).toEqual(["08:00", "16:00", "22:00"]);
  });

  test("that is due to an hour already past leaves it due, and to a later hour replaces it", () => {
    const [earlier, later] = ["07:30", "11:00"].map((time) => {
      const world = worldWith(["09:00"]).goTo("2027-01-06 10:00");
      edit(world, { times: [time] });
      return [due(world), timesOn(world, "2027-01-06")];
    });
    expect(earlier).toEqual([["2027-01-06 09:00"], ["09:00"]]);
    expect(later).toEqual([[], ["11:00"]]);
  });
});

test("renaming a med or adding a time leaves its due dose due", () => {
  const world = worldWith(["08:00"]).goTo("2027-01-06 09:00");
  edit(world, { name: "Ferrous sulfate" });
  edit(world, { times: ["08:00", "20:00"] });
  expect(due(world)).toEqual(["2027-01-06 08:00"]);
});

test("a deleted med's logs stay, with its name", () => {
  const world = worldWith(["08:00"]);
  take(world, "2027-01-06 08:00");
  world.run((data) => deleteMed(data, "iron"));
  expect(world.rows).toMatchObject({ meds: [], doseLogs: [{ medName: "Iron", status: "taken" }] });
});

test("a repeating notification's link names the last time it fired, and a broken link names nothing", () => {
  const { context } = new World();
  const dates = [
    { time: "06:00" },
    { time: "23:55" },
    { time: "08:00", weekday: "3" },
    { time: "8" },
    { time: "08:00", date: "x" },
  ];
  expect(dates.map((link) => doseNamedBy({ medId: "iron", ...link }, context)?.date)).toEqual([
    "2027-01-06",
    "2027-01-05",
    "2026-12-30",
    undefined,
    undefined,
  ]);
});

test("the form merges duplicate times and needs a weekday", () => {
  expect(v.parse(medForm, medOf("Iron", ["20:00", "08:00", "20:00"])).times).toEqual([
    "08:00",
    "20:00",
  ]);
  const { issues } = v.safeParse(medForm, medOf(" ", ["08:00"], { scheduleType: "weekdays" }));
  expect(issues?.map(({ message }) => message)).toEqual(["blank", "noWeekday"]);
});
