import { MINUTE } from "@/lib/rules/calendar";
import { doseNamedBy, dosesDueNow, findDose } from "@/lib/rules/doses";
import {
  dose,
  firstAlerts,
  leaveUntil,
  logsOf,
  onAndroid,
  onIos,
  phoneWithIron,
} from "@/testing/dose-phone";
import { OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { medFormOf } from "@/testing/sample";
import { at } from "@/testing/world";

withFakeClock();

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

test("after a journey west with the app closed, a taken dose is still taken", async () => {
  const phone = await phoneWithIron("2027-01-06 08:00", ["09:00"]);
  await phone.sleepUntil(at("2027-01-06 09:05"));
  await phone.app!.meds.mark(dose("2027-01-06 09:00"), "taken");
  await leaveUntil(phone, "2027-01-06 10:00");
  phone.travelTo("America/New_York");
  const heard = await leaveUntil(phone, "2027-01-06 09:05", "America/New_York");
  const { ledger } = await phone.open();
  const opened = heard.map(({ notification }) => {
    const { searchParams } = new URL(String(notification.data!.link), "dailydo://app");
    const name = doseNamedBy(Object.fromEntries(searchParams), ledger.context())!;
    return findDose(ledger.data(), name, ledger.context())?.log?.status;
  });
  // iOS sounds its repeat by the new wall clock before the app can know of the journey.
  expect(opened).toEqual(OS === "ios" ? ["taken"] : []);
  expect(dosesDueNow(ledger.data(), ledger.context())).toEqual([]);
  expect(phone.system.displayed.size).toBe(0);
});

test("a dose that a journey east jumps over alerts once, at the next background sync", async () => {
  const phone = await phoneWithIron("2027-01-06 13:00", ["18:00"]);
  phone.kill();
  phone.travelTo("Asia/Tokyo");
  await phone.wake();
  await phone.wake();
  expect(phone.system.heard.map(({ notification }) => notification.id)).toEqual([
    "dose/iron/2027-01-06/18:00",
  ]);
});
