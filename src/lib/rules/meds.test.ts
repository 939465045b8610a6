import * as v from "valibot";

import { medFormOf, medOf } from "@/testing/sample";
import { at, World } from "@/testing/world";

import { catchUpDoses } from "./dose-catch-up";
import { correctDose, markDose, snoozeDose } from "./dose-marks";
import { alertsAt, comingDoses, doseNamedBy, dosesDueNow, lastTaken } from "./doses";
import { medForm } from "./forms";
import { deleteMed, saveMed } from "./meds";

const worldWith = (times: string[], more = {}) => new World({ meds: [medOf("Iron", times, more)] });
const dose = (wall: string) => ({ medId: "iron", date: wall.slice(0, 10), time: wall.slice(11) });
const take = (world: World, wall: string) =>
  world.run((data, context) => markDose(data, dose(wall), "taken", context));
const snooze = (world: World, wall: string) =>
  world.run((data, context) => snoozeDose(data, dose(wall), context));
const due = (world: World) =>
  dosesDueNow(world.data, world.context).map(({ date, time }) => `${date} ${time}`);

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
    expect(comingDoses(world.data.doseLogs, world.rows.meds[0]!, world.context)[0]?.date).toBe(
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

  test("never logs a time before the med was imported", () => {
    const world = worldWith(["06:00"]);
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
    expect(
      lastTaken(world.data.doseLogs, "iron", world.goTo("2027-03-01 08:00").context),
    ).toMatchObject({ time: "08:00", actedAt: "2027-01-06T07:05:00.000Z" });
    world.run((data, context) => correctDose(data, dose("2027-01-06 08:00"), "skipped", context));
    expect(world.rows.doseLogs).toMatchObject([{ status: "skipped" }]);
    expect(lastTaken(world.data.doseLogs, "iron", world.context)).toBeUndefined();
  });

  test("is open to today's later doses, and not to tomorrow's", () => {
    const world = worldWith(["20:00"]);
    expect([take(world, "2027-01-06 20:00"), take(world, "2027-01-07 20:00")]).toEqual([
      expect.objectContaining({ time: "20:00" }),
      "nothingToDo",
    ]);
  });

  test("snoozes only a due dose, three times, each adding to now or to the running snooze", () => {
    const world = worldWith(["08:00"]);
    expect(snooze(world, "2027-01-06 08:00")).toBe("nothingToDo");
    const results = ["08:00", "08:00", "08:45", "08:45"].map((time) =>
      snooze(world.goTo(`2027-01-06 ${time}`), "2027-01-06 08:00"),
    );
    expect(results.map((one) => (typeof one === "string" ? one : alertsAt(one)))).toEqual([
      ...["08:10", "08:20", "08:55"].map((time) => at(`2027-01-06 ${time}`)),
      "nothingToDo",
    ]);
  });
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
  const form = v.parse(medForm, medFormOf("Iron", ["20:00", "08:00", "20:00"]));
  const world = new World();
  expect(saveMed(world.data, "iron", form, "today", world.context).result.times).toEqual([
    "08:00",
    "20:00",
  ]);
  const { issues } = v.safeParse(medForm, medFormOf(" ", ["08:00"], { scheduleType: "weekdays" }));
  expect(issues?.map(({ message }) => message)).toEqual(["blank", "noWeekday"]);
});
