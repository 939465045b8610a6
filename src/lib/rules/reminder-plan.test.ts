import { keeperOf, medOf, numbered } from "@/testing/sample";
import { at, World } from "@/testing/world";

import { DAY } from "./calendar";
import { markDose, snoozeDose } from "./dose-marks";
import { planReminders, CAPABILITIES } from "./reminder-plan";
import { timeAt } from "./zone";

const SIX_TIMES = ["08:00", "10:00", "12:00", "14:00", "16:00", "18:00"];
const FIRST = { medId: "iron", date: "2027-01-06", time: "08:00" };

const planOn = (world: World, platform: keyof typeof CAPABILITIES) =>
  planReminders(world.data, world.context, CAPABILITIES[platform]);
const ofKind = (world: World, platform: keyof typeof CAPABILITIES, kind: string) =>
  planOn(world, platform).schedule.filter((alert) => alert.kind === kind);
const manyMeds = (count: number, times: string[]) =>
  numbered("Med", count).map((name) => medOf(name, times));

describe("on Android", () => {
  test("the budget is filled, and the first dose beyond it is the notice to open the app", () => {
    const { schedule, shortOfAWeek } = planOn(
      new World({ meds: [medOf("Iron", ["08:00"])] }),
      "android",
    );
    expect(schedule.map(({ kind }) => kind)).toEqual([...Array(399).fill("dose"), "openApp"]);
    expect([schedule.at(-1)?.at, shortOfAWeek]).toEqual([at("2028-02-09 08:00"), false]);
  });

  test("today's unmarked doses show, and an earlier day's only until the next comes due", () => {
    const world = new World({ meds: [medOf("Iron", ["08:00", "20:00"])] });
    const showing = (wall: string) =>
      planOn(world.goTo(wall), "android").current.map(({ id }) => id.slice(15));
    expect(showing("2027-01-06 21:00")).toEqual(["01-06/20:00", "01-06/08:00"]);
    expect(showing("2027-01-07 07:59")).toEqual(["01-06/20:00"]);
    expect(showing("2027-01-07 08:00")).toEqual(["01-07/08:00"]);
  });

  test("too many alerts are cut to the budget, and each med's latest dose still shows", () => {
    const plan = planOn(
      new World({ meds: manyMeds(10, SIX_TIMES) }).goTo("2027-01-06 19:00"),
      "android",
    );
    expect([plan.schedule.length, plan.shortOfAWeek, plan.current.length]).toEqual([400, true, 22]);
    expect(plan.current.filter(({ id }) => id.endsWith("18:00"))).toHaveLength(10);
  });

  test("keepers that fired during an absence leave no pile, and none fires late", () => {
    const keepers = numbered("Keeper", 30).map((title) =>
      keeperOf(title, { reminderTime: "09:00" }),
    );
    const plan = planOn(new World({ keepers }).goTo("2027-03-01 08:00"), "android");
    expect([plan.schedule, plan.mayStay.size]).toEqual([[], 3]);
  });
});

describe("on iOS", () => {
  test("first alerts repeat with no end, daily or by weekday", () => {
    const world = new World({
      meds: [
        medOf("Iron", ["08:00"]),
        medOf("Zinc", ["09:00"], { scheduleType: "weekdays", weekdays: [1, 4] }),
      ],
    });
    expect(ofKind(world, "ios", "repeat").map(({ id }) => id)).toEqual([
      "repeat/iron/daily/08:00",
      "repeat/zinc/1/09:00",
      "repeat/zinc/4/09:00",
    ]);
    expect([...ofKind(world, "ios", "dose"), ...ofKind(world, "ios", "openApp")]).toEqual([]);
  });

  test("a dose marked early leaves six weekdays repeating, and its own as one-shots, which end with the notice", () => {
    const world = new World({ meds: [medOf("Iron", ["08:00"])] });
    world.run((data, context) => markDose(data, FIRST, "taken", context));
    const doses = ofKind(world, "ios", "dose");
    expect([ofKind(world, "ios", "repeat").length, doses[0]?.at, doses.length]).toEqual([
      6,
      at("2027-01-13 08:00"),
      9,
    ]);
    expect(ofKind(world, "ios", "openApp")[0]?.at).toBe(doses.at(-1)!.at + 7 * DAY);
    expect(ofKind(world.goTo("2027-01-06 08:01"), "ios", "repeat")).toHaveLength(1);
  });

  test("a repeat is not anchored on the night that daylight saving moves its time", () => {
    const world = new World({ meds: [medOf("Iron", ["02:30"])] }, "2027-03-27 12:00");
    expect(timeAt(ofKind(world, "ios", "repeat")[0]!.at, world.zone)).toBe("02:30");
  });

  test("follow-ups run from the end of a snooze", () => {
    const world = new World({ meds: [medOf("Iron", ["08:00"])] }).goTo("2027-01-06 08:03");
    world.run((data, context) => snoozeDose(data, FIRST, context));
    const today = planOn(world, "ios").schedule.filter(({ id }) => id.includes("2027-01-06"));
    expect(today.map((alert) => timeAt(alert.at, world.zone))).toEqual([
      "08:13",
      "08:28",
      "08:43",
      "08:58",
      "09:13",
    ]);
  });

  test("when even the repeats do not fit, the nearest doses do, and a snooze still has its place", () => {
    const world = new World({ meds: [medOf("Iron", SIX_TIMES), ...manyMeds(11, SIX_TIMES)] }).goTo(
      "2027-01-06 08:01",
    );
    world.run((data, context) => snoozeDose(data, FIRST, context));
    const { schedule, shortOfAWeek } = planOn(world, "ios");
    expect([schedule.length, shortOfAWeek, schedule[0]?.at]).toEqual([
      64,
      true,
      at("2027-01-06 08:11"),
    ]);
    expect(schedule.at(-1)).toMatchObject({ kind: "openApp", at: at("2027-01-07 08:00") });
  });

  test("keepers go in by date, and the notice stands at the first that is left out", () => {
    const keepers = numbered("Keeper", 70).map((title, index) =>
      keeperOf(title, { intervalCount: 70 - index, reminderTime: "09:00" }),
    );
    const { schedule } = planOn(new World({ keepers }), "ios");
    expect([schedule.length, schedule[0]?.id]).toEqual([64, "keeper/keeper-70/2027-01-09"]);
    expect(schedule.at(-1)).toMatchObject({ kind: "openApp", at: at("2028-03-25 09:00") });
  });
});
