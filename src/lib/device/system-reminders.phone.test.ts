import { DAY } from "@/lib/rules/calendar";
import {
  firstAlerts,
  leaveUntil,
  logsOf,
  onAndroid,
  onIos,
  phoneWithIron,
} from "@/testing/dose-phone";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { keeperOf, medOf } from "@/testing/sample";
import { at, rowsOf } from "@/testing/world";

withFakeClock();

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
  const heard = await leaveUntil(phone, "2027-01-08 12:00");
  expect(
    firstAlerts(heard.filter(({ notification }) => notification.title === "Iron")),
  ).toHaveLength(3);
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
