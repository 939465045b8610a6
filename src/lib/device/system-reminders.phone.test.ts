import { DAY, isoOf, MINUTE } from "@/lib/rules/calendar";
import type { Heard } from "@/testing/fake-notifee";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { keeperOf, medFormOf, medOf } from "@/testing/sample";
import { at, rowsOf } from "@/testing/world";

withFakeClock();

const onAndroid = OS === "android" ? test : test.skip;
const onIos = OS === "ios" ? test : test.skip;

const dose = (wall: string) => ({ medId: "iron", date: wall.slice(0, 10), time: wall.slice(11) });
const isFollowUp = ({ notification }: Heard) => notification.id!.includes("/+");
const firstAlerts = (heard: Heard[]) =>
  heard.filter((one) => !isFollowUp(one)).map((one) => isoOf(one.at).slice(0, 16));
const logsOf = (phone: NotifeePhone) => rowsOf(phone.app!.ledger.data()).doseLogs;

async function phoneWithIron(
  wall: string,
  times: string[],
  prepare?: (phone: NotifeePhone) => unknown,
) {
  jest.setSystemTime(at(wall));
  const phone = new NotifeePhone();
  prepare?.(phone);
  await (await phone.open()).meds.save("iron", medFormOf("Iron", times));
  await phone.handleEvents();
  return phone;
}

async function leaveUntil(phone: NotifeePhone, wall: string, zone?: string) {
  await phone.handleEvents();
  phone.kill();
  return phone.sleepUntil(at(wall, zone));
}

onAndroid(
  "a dose's notification comes back when swiped, until Taken in the app clears it",
  async () => {
    const phone = await phoneWithIron("2027-01-06 08:59", ["09:00"]);
    await leaveUntil(phone, "2027-01-06 09:01");
    const id = "dose/iron/2027-01-06/09:00";
    expect(phone.system.displayed.get(id)?.android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      actions: [{ pressAction: { launchActivity: "default" } }],
    });
    phone.kill();
    phone.system.swipe(id);
    await phone.handleEvents();
    phone.system.tap(id, "actionPress");
    await phone.handleEvents();
    expect([...phone.system.displayed.keys()]).toEqual([id]);
    expect(phone.app!.tappedLink.getState()).toBe("/dose?medId=iron&time=09%3A00&date=2027-01-06");
    await phone.app!.meds.mark(dose("2027-01-06 09:00"), "taken");
    await phone.handleEvents();
    expect(phone.system.displayed.size).toBe(0);
    expect(logsOf(phone)).toMatchObject([{ status: "taken", notificationId: id }]);
  },
);

onIos(
  "a dose follows up every 15 minutes, four times, and Taken ends that and clears them",
  async () => {
    const phone = await phoneWithIron("2027-01-06 08:59", ["09:00"]);
    const heard = await leaveUntil(phone, "2027-01-06 23:00");
    expect(heard.map((one) => (one.at - at("2027-01-06 09:00")) / MINUTE)).toEqual([
      0, 15, 30, 45, 60,
    ]);
    expect(heard[0]?.notification.ios?.interruptionLevel).toBe("timeSensitive");
    await leaveUntil(phone, "2027-01-07 09:20");
    await (await phone.open()).meds.mark(dose("2027-01-07 09:00"), "taken");
    expect([await leaveUntil(phone, "2027-01-07 23:00"), phone.system.displayed.size]).toEqual([
      [],
      0,
    ]);
  },
);

test("a dose snoozed over midnight rings again after a kill, and Taken leaves the next day's", async () => {
  const phone = await phoneWithIron("2027-01-04 20:00", ["23:55"]);
  await leaveUntil(phone, "2027-01-04 23:55");
  await (await phone.open()).meds.snooze(dose("2027-01-04 23:55"));
  await phone.handleEvents();
  expect(phone.system.displayed.size).toBe(0);
  expect(firstAlerts(await leaveUntil(phone, "2027-01-05 00:06"))).toEqual(["2027-01-04T23:05"]);
  await (await phone.open()).meds.mark(dose("2027-01-04 23:55"), "taken");
  expect(logsOf(phone)).toMatchObject([{ date: "2027-01-04", status: "taken" }]);
  expect(firstAlerts(await leaveUntil(phone, "2027-01-05 23:59"))).toEqual(["2027-01-05T22:55"]);
});

test("a 09:00 dose keeps to the wall clock through daylight saving and travel, with one log a day", async () => {
  const phone = await phoneWithIron("2027-03-26 12:00", ["09:00"]);
  expect(firstAlerts(await leaveUntil(phone, "2027-03-28 10:00"))).toEqual([
    "2027-03-27T08:00",
    "2027-03-28T07:00",
  ]);
  const app = await phone.open();
  await app.meds.mark(dose("2027-03-28 09:00"), "taken");
  await phone.handleEvents();
  phone.travelTo("America/New_York");
  await app.enterFront();
  expect(firstAlerts(await leaveUntil(phone, "2027-03-29 10:00", "America/New_York"))).toEqual([
    "2027-03-29T13:00",
  ]);
  await phone.open();
  expect(logsOf(phone).map(({ date }) => date)).toEqual(["2027-03-27", "2027-03-28", "2027-03-29"]);
});

test.each([
  ["2027-03-27", "2027-03-29", ["2027-03-28T01:00", "2027-03-29T00:30"]],
  ["2027-10-30", "2027-11-01", ["2027-10-31T00:30", "2027-11-01T01:30"]],
])("a 02:30 dose fires once a night from %s to %s", async (from, to, expected) => {
  const phone = await phoneWithIron(`${from} 12:00`, ["02:30"]);
  expect(firstAlerts(await leaveUntil(phone, `${to} 12:00`))).toEqual(expected);
});

test("every one of 30 unopened days alerts, and the user returns to one current dose", async () => {
  const phone = await phoneWithIron("2027-01-06 10:00", ["09:00"]);
  const alerts = firstAlerts(await leaveUntil(phone, "2027-02-05 09:05"));
  expect([alerts.length, alerts.at(-1)]).toEqual([30, "2027-02-05T08:00"]);
  await phone.open();
  expect(phone.system.displayed.size).toBe(1);
});

onIos(
  "three twice-daily meds and a keeper fit in 64, with the next dose's follow-ups",
  async () => {
    const meds = ["A", "B", "C"].map((name) => medOf(name, ["10:00", "20:00"]));
    const phone = new NotifeePhone().holding({
      meds,
      keepers: [keeperOf("Nails", { intervalUnit: "year", reminderTime: "09:00" })],
    });
    await phone.open();
    const ids = [...phone.system.triggers.keys()];
    expect([ids.length <= 64, phone.system.capsPassed]).toEqual([true, []]);
    expect(ids.filter((id) => id.startsWith("repeat"))).toHaveLength(6);
    expect(ids.filter((id) => id.includes("2027-01-06/10:00/+"))).toHaveLength(12);
    expect(ids).toContain("keeper/nails/2028-01-02");
  },
);

describe.each(["reboot", "forceStop"] as const)("after a %s", (event) => {
  test("the next open leaves one notification and one pending log, and alarms go on", async () => {
    const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
    await leaveUntil(phone, "2027-01-06 09:05");
    phone.system[event]();
    await phone.open();
    await phone.open();
    expect([phone.system.displayed.size, logsOf(phone).map(({ status }) => status)]).toEqual([
      1,
      ["pending"],
    ]);
    expect(firstAlerts(await leaveUntil(phone, "2027-01-07 09:05"))).toEqual(["2027-01-07T08:00"]);
  });
});

test.each([
  [false, ["2027-01-06T14:30", "2027-01-07T14:30"]],
  [true, ["2027-01-07T14:30"]],
])(
  "moving 14:00 to 15:30 at noon (taken early: %s) fires only the new time",
  async (isTaken, expected) => {
    const phone = await phoneWithIron("2027-01-06 12:00", ["14:00"]);
    if (isTaken) await phone.app!.meds.mark(dose("2027-01-06 14:00"), "taken");
    await phone.app!.meds.save("iron", medFormOf("Iron", ["14:00>15:30"]));
    const heard = await leaveUntil(phone, "2027-01-07 15:31");
    expect(firstAlerts(heard)).toEqual(expected);
    expect(heard.filter(({ notification }) => notification.id!.includes("14:00"))).toEqual([]);
  },
);

test("a second Taken changes nothing, and yesterday's unmarked dose is not posted in its place", async () => {
  const phone = await phoneWithIron("2027-01-05 08:00", ["09:00"]);
  await leaveUntil(phone, "2027-01-06 09:05");
  const app = await phone.open();
  await app.meds.mark(dose("2027-01-06 09:00"), "taken");
  await phone.sleepUntil(at("2027-01-06 09:30"));
  await app.meds.mark(dose("2027-01-06 09:00"), "taken");
  await phone.open();
  expect(logsOf(phone)).toMatchObject([
    { status: "pending" },
    { status: "taken", actedAt: "2027-01-06T08:05:00.000Z" },
  ]);
  expect(phone.system.displayed.size).toBe(0);
});

test("a Taken that fails to save says so and leaves the notification up", async () => {
  const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
  await leaveUntil(phone, "2027-01-06 09:05");
  const app = await phone.open();
  phone.disk.reset(() => "fail");
  await app.meds.mark(dose("2027-01-06 09:00"), "taken");
  await app.reminders.sync();
  expect([app.toasts.state.getState()?.detail, phone.system.displayed.size]).toEqual([
    "This dose was not recorded.",
    1,
  ]);
});

test("a keeper reminds once, also in the same minute as a dose, and Undo of Done restores that", async () => {
  const phone = await phoneWithIron("2027-03-05 12:00", ["09:00"]);
  const app = phone.app!;
  await app.keepers.save(
    "nails",
    keeperOf("Nails", { lastDoneAt: "2027-03-01", reminderTime: "09:00" }),
  );
  await Promise.all([app.keepers.done("nails"), app.keepers.done("nails")]);
  await jest.advanceTimersByTimeAsync(4000);
  await app.toasts.state.getState()!.undo!();
  expect(rowsOf(app.ledger.data())).toMatchObject({
    keepers: [{ lastDoneAt: "2027-03-01" }],
    keeperLogs: [],
  });
  const heard = await leaveUntil(phone, "2027-03-30 12:00");
  expect(firstAlerts(heard.filter(({ notification }) => notification.title === "Nails"))).toEqual([
    "2027-03-08T08:00",
  ]);
});

test("a repeated sync touches nothing, and deleting a med cancels all that it had", async () => {
  const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
  await phone.sleepUntil(at("2027-01-06 09:05"));
  await phone.app!.reminders.sync();
  phone.system.calls.length = 0;
  await phone.app!.reminders.sync();
  expect(phone.system.calls).toEqual([]);
  await phone.app!.meds.remove("iron");
  await phone.handleEvents();
  expect([phone.system.triggers.size, phone.system.displayed.size]).toEqual([0, 0]);
});

test("unreadable data leaves the alarms as they are", async () => {
  const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
  phone.disk.failReads = true;
  expect(firstAlerts(await leaveUntil(phone, "2027-01-08 12:00"))).toHaveLength(3);
});

test("with permission denied, schedule stores nothing; a time that has passed is skipped", async () => {
  const phone = await phoneWithIron(
    "2027-01-06 08:00",
    ["09:00"],
    ({ system }) => (system.authorizationStatus = 0),
  );
  const { schedule } = phone.app!.device.reminders;
  const options = {
    channel: "meds",
    title: "t",
    body: "b",
    link: "/",
    exact: true,
    stamp: "",
  } as const;
  expect(await schedule("later", Date.now() + DAY, options)).toBe("denied");
  phone.system.authorizationStatus = 1;
  expect([await schedule("now", Date.now(), options), phone.system.triggers.size]).toEqual([
    "past",
    0,
  ]);
});

test("the notification that started the app is handled once", async () => {
  const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
  phone.system.initial = (await leaveUntil(phone, "2027-01-06 09:05"))[0]!.notification;
  const app = await phone.open();
  expect(app.tappedLink.getState()).toMatch(/^\/dose\?medId=iron&time=09%3A00/);
  app.tappedLink.setState(null);
  await app.enterFront();
  expect(app.tappedLink.getState()).toBeNull();
});

test("a med's name reaches the notification as text", async () => {
  const phone = new NotifeePhone().holding({ meds: [medOf("<b>A & B</b>", ["10:00"])] });
  await phone.open();
  const [heard] = await phone.sleepUntil(at("2027-01-06 10:00"));
  expect(heard?.notification.title).toBe(
    OS === "ios" ? "<b>A & B</b>" : "&#60;b&#62;A &#38; B&#60;/b&#62;",
  );
});

onAndroid(
  "without exact alarms reminders still come, and granting them makes each exact",
  async () => {
    const phone = await phoneWithIron(
      "2027-01-06 08:00",
      ["09:00"],
      ({ system }) => (system.allowsExactAlarms = false),
    );
    expect(await phone.sleepUntil(at("2027-01-06 09:05"))).toHaveLength(1);
    phone.system.allowsExactAlarms = true;
    phone.system.blockedChannels = ["keepers"];
    await phone.app!.enterFront();
    const alarms = [...phone.system.triggers.values()].map(({ trigger }) => trigger.alarmManager);
    expect(alarms).toEqual(Array(400).fill({ type: 3 }));
    expect(phone.app!.reminders.status.getState().access?.blockedChannels).toEqual(["keepers"]);
  },
);

onAndroid("a system that drops every post does not send the app into a loop", async () => {
  const phone = await phoneWithIron(
    "2027-01-06 08:00",
    ["09:00"],
    ({ system }) => (system.dropsPosts = true),
  );
  await leaveUntil(phone, "2027-01-06 09:05");
  expect(phone.system.calls.filter((call) => call.startsWith("display")).length).toBeLessThan(3);
});
