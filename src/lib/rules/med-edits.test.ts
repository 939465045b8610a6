import { shortOf, wall, withMed } from "@/testing/dose-user";
import { medOf } from "@/testing/sample";
import { World } from "@/testing/world";

import { addsTimeBesideMark, previewMed } from "./meds";

describe("a moved time", () => {
  test("is not mistaken for one that was removed", () => {
    const user = withMed("08:00 14:00 20:00").at("6 15:00").take("6 08:00").take("6 14:00");
    expect(user.edit("08:00 20:00>21:00").sees()).toBe("none | 6 21:00, 7 08:00, 7 21:00");
  });

  test("is not mistaken for another that changed places with it", () => {
    const user = withMed("09:00 23:00").at("6 09:05").take("6 09:00");
    expect(user.edit("09:00>10:00 23:00>00:00").sees()).toBe("none | 7 00:00, 7 10:00, 8 00:00");
  });

  test("takes a due dose with it to a later hour, and moving it back does not rework last night", () => {
    const user = withMed("21:00").at("6 21:05").edit("21:00>22:00");
    expect(user.sees()).toBe("none | 6 22:00, 7 22:00, 8 22:00");
    user.at("6 22:00").take("6 22:00").at("7 07:30").edit("21:00>21:00");
    expect([user.sees(), user.listed("2027-01-06")]).toEqual([
      "none | 7 21:00, 8 21:00, 9 21:00",
      ["22:00 taken"],
    ]);
  });

  test("leaves a due or snoozed dose due when its new hour has passed too", () => {
    expect(withMed("23:00").at("7 00:20").edit("23:00>22:00").sees()).toBe(
      "6 23:00 | 7 22:00, 8 22:00, 9 22:00",
    );
    const snoozed = withMed("09:00").at("6 10:00").snooze("6 09:00").edit("09:00>07:30");
    expect(snoozed.listed("2027-01-06")).toEqual(["09:00 snoozed"]);
  });

  test("makes a coming dose due now when its new hour has passed, even last night or behind a mark", () => {
    expect(withMed("21:00").at("6 20:10").edit("21:00>20:00").sees()).toBe(
      "6 20:00 | 7 20:00, 8 20:00, 9 20:00",
    );
    const early = withMed("01:00").at("6 00:20").edit("01:00>23:00");
    expect([early.sees(), early.listed("2027-01-05")]).toEqual([
      "6 00:20 | 6 23:00, 7 23:00, 8 23:00",
      [],
    ]);
    const behind = withMed("14:00 20:00").at("6 15:00").take("6 14:00").edit("14:00 20:00>13:00");
    expect(behind.sees()).toBe("6 15:00 | 7 13:00, 7 14:00, 8 13:00");
  });

  test("makes it due now in the last seconds of a day too", () => {
    const user = withMed("00:15").at("6 23:59");
    user.world.now += 20_000;
    expect(user.edit("00:15>22:00").sees()).toBe("6 22:00 | 7 22:00, 8 22:00, 9 22:00");
  });

  test("crosses midnight with an unmarked dose, and not with a marked one", () => {
    expect(withMed("23:30").at("6 12:00").edit("23:30>00:15").sees()).toBe(
      "none | 7 00:15, 8 00:15, 9 00:15",
    );
    const user = withMed("23:30").at("6 23:35").take("6 23:30").edit("23:30>00:15");
    expect(user.sees()).toBe("none | 8 00:15, 9 00:15, 10 00:15");
    expect(user.edit("23:30>23:45").sees()).toBe("none | 7 23:45, 8 23:45, 9 23:45");
  });

  test("goes back over midnight a day later if today's dose is marked, so that none is lost", () => {
    const user = withMed("00:15").at("6 12:00").take("6 00:15").edit("00:15>23:30");
    expect(user.sees()).toBe("none | 7 00:15, 7 23:30, 8 23:30");
  });

  test("from the morning to the evening means this evening", () => {
    expect(withMed("08:00").at("6 09:00").edit("08:00>22:00").sees()).toBe(
      "none | 6 22:00, 7 22:00, 8 22:00",
    );
  });

  test("stays clear of a mark through any number of edits, and the mark's dose returns if it is removed", () => {
    const user = withMed("21:00").at("6 12:00").take("6 21:00");
    for (const time of ["22:00", "13:00", "08:00"]) user.edit(`21:00>${time}`);
    expect(user.sees()).toBe("none | 7 13:00, 8 08:00, 9 08:00");
    const undone = withMed("21:00")
      .at("6 12:00")
      .take("6 21:00")
      .edit("21:00>22:00")
      .unmark("6 21:00");
    expect(undone.sees()).toBe("none | 6 21:00, 7 22:00, 8 22:00");
  });

  test("keeps a weekly dose that crosses into a day with none", () => {
    const user = withMed("23:30", { scheduleType: "weekdays", weekdays: [3] }).at("6 12:00");
    expect(user.edit("23:30>00:15").sees()).toBe("none | 7 00:15, 13 00:15, 20 00:15");
  });

  test("is previewed as it is then saved", () => {
    const { world, formOf } = withMed("21:00").at("6 20:10");
    const { due, next } = previewMed(world.data, "iron", formOf("21:00>20:00"), world.context);
    expect([due!, next!].map(shortOf)).toEqual(["6 20:00", "7 20:00"]);
  });
});

test("times that swap rows, or merge, leave the evening dose as it was", () => {
  const taken = () => withMed("08:00 20:00").at("6 09:00").take("6 08:00");
  expect(taken().edit("08:00>20:00 20:00>08:00").sees()).toBe("none | 6 20:00, 7 08:00, 7 20:00");
  expect(taken().edit("08:00>20:00 20:00").sees()).toBe("none | 6 20:00, 7 20:00, 8 20:00");
});

test("a time added beside a mark is asked about, and starts on the day chosen", () => {
  const asks = ({ world, formOf }: ReturnType<typeof withMed>, rows: string) =>
    addsTimeBesideMark(world.data, "iron", formOf(rows), world.context);
  const taken = () => withMed("08:00").at("6 09:00").take("6 08:00");
  expect([
    asks(taken(), "10:00"),
    asks(taken(), "08:00>10:00"),
    asks(withMed("08:00"), "08:00 10:00"),
  ]).toEqual([true, false, false]);
  expect(taken().edit("10:00", {}, "today").sees()).toBe("none | 6 10:00, 7 10:00, 8 10:00");
  expect(taken().edit("10:00", {}, "tomorrow").sees()).toBe("none | 7 10:00, 8 10:00, 9 10:00");
});

test("a marked time that is removed, added again and then moved does not come again that day", () => {
  const user = withMed("07:00 20:00").edit("07:00>08:00 20:00").at("6 09:00").take("6 08:00");
  user.edit("20:00").edit("08:00 20:00").edit("08:00>10:00 20:00");
  expect(user.sees()).toBe("none | 6 20:00, 7 10:00, 7 20:00");
});

test("renaming a med, adding a time or removing one leaves its due dose due", () => {
  const user = withMed("08:00")
    .at("6 09:00")
    .edit("08:00", { name: "Ferrous sulfate" })
    .edit("08:00 20:00")
    .edit("21:00");
  expect(user.sees()).toBe("6 08:00 | 6 21:00, 7 21:00, 8 21:00");
});

test("pausing hides no mark, and nothing is logged for the time that it was off", () => {
  const user = withMed("08:00 20:00")
    .at("6 09:00")
    .take("6 08:00")
    .edit("08:00 20:00", { active: false });
  expect([user.sees(), user.listed("2027-01-06")]).toEqual(["none | none", ["08:00 taken"]]);
  user.at("9 09:00").edit("08:00 20:00");
  expect([user.world.rows.doseLogs.length, user.listed("2027-01-09")]).toEqual([
    1,
    ["08:00 undefined", "20:00 undefined"],
  ]);
});

describe("a version 1 med edited today", () => {
  function migrated(times: string[], status: "taken" | "pending") {
    const log = {
      id: "log",
      medId: "iron",
      scheduledFor: "2027-01-06T08:00:00Z",
      status,
      actedAt: null,
      notificationId: null,
    };
    const meds = [medOf("Iron", ["11:00"], { editedDay: { date: "2027-01-06", times } })];
    const user = withMed("11:00").at("6 10:00");
    user.world.data = new World({ meds, doseLogs: [log] }, wall("6 10:00")).data;
    return user;
  }

  test("does not ask again for its marked dose, even if it is moved once more", () => {
    const user = migrated(["09:00"], "taken");
    expect(user.sees()).toBe("none | 7 11:00, 8 11:00, 9 11:00");
    expect(user.edit("11:00>12:00").sees()).toBe("none | 7 12:00, 8 12:00, 9 12:00");
  });

  test("has its moved dose once", () => {
    expect(migrated(["11:00"], "pending").sees()).toBe("none | 6 11:00, 7 11:00, 8 11:00");
  });
});
