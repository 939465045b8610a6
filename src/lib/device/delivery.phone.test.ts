import { Platform } from "react-native";

import { DAY, MINUTE } from "@/lib/rules/calendar";
import storageV1 from "@/lib/storage/fixtures/storage-v1.json";
import { onAndroid } from "@/testing/dose-phone";
import { FakeDisk } from "@/testing/fake-disk";
import type { Heard } from "@/testing/fake-notifee";
import { seededRandom } from "@/testing/history";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { keeperOf, medFormOf, medOf, numbered, SAMPLE_ZONE } from "@/testing/sample";
import { daysFrom, wallOf } from "@/testing/wall-clock";
import { at } from "@/testing/world";

withFakeClock();

const THREE_MEDS = { meds: numbered("Med", 3).map((name) => medOf(name, ["08:00", "20:00"])) };

const firstAlerts = (heard: Heard[], zone = SAMPLE_ZONE) =>
  heard
    .filter(({ notification }) => /^(dose|repeat)\/[^+]*$/.test(notification.id!))
    .map((one) => `${one.notification.title} ${wallOf(one.at, zone).slice(0, 16)}`);

test.each([30, 100])(
  "with %i%% of background events dropped, three twice-daily meds alert on each of 60 unopened days",
  async (share) => {
    const random = seededRandom(share);
    const phone = new NotifeePhone().holding(THREE_MEDS);
    phone.dropsEvent = () => random(100) < share;
    const app = await phone.open();
    // On iOS a dose marked early costs its time the daily repeat.
    for (const { id } of THREE_MEDS.meds)
      await app.meds.mark({ medId: id, date: "2027-01-06", time: "20:00" }, "taken");
    await phone.handleEvents();
    phone.kill();
    const alerts = firstAlerts(await phone.sleepUntil(at("2027-01-06 23:00") + 60 * DAY));
    expect([alerts.length, new Set(alerts).size, phone.system.capsPassed]).toEqual([360, 360, []]);

    const rest = await phone.sleepUntil(Date.now() + 21 * DAY);
    const sounded = firstAlerts(rest);
    const firstMissed = Array.from({ length: 21 }, (_, day) => daysFrom("2027-01-06", 61 + day))
      .flatMap((date) => [`${date} 08:00`, `${date} 20:00`])
      .find((wall) => sounded.filter((alert) => alert.endsWith(wall)).length < 3);
    expect(!!firstMissed).toBe(OS === "ios" || share === 100);
    const notice = rest.find(({ notification }) => notification.id === "open-app");
    expect(notice?.at).toBe(firstMissed && at(firstMissed));
    // On iOS the times that still repeat go on after it.
    if (notice && OS === "android") expect(notice.at).toBe(rest.at(-1)!.at);
  },
);

test("the periodic task catches a new zone with the app closed, and is not an open", async () => {
  const phone = new NotifeePhone().holding({ meds: [medOf("Iron", ["20:00"])] });
  const { lastOpenedAt } = (await phone.open()).ledger.data().settings;
  phone.kill();
  phone.travelTo("Asia/Tokyo");
  jest.setSystemTime(Date.now() + 30 * MINUTE);
  await phone.wake();
  expect(phone.app!.ledger.data().settings.lastOpenedAt).toBe(lastOpenedAt);
  const heard = await phone.sleepUntil(at("2027-01-07 12:00", "Asia/Tokyo"));
  expect(firstAlerts(heard, "Asia/Tokyo")).toEqual(["Iron 2027-01-06 20:00"]);
});

test("23 meds due at once each alert, and their deliveries make at most two syncs", async () => {
  const phone = new NotifeePhone().holding({
    meds: numbered("Med", 23).map((name) => medOf(name, ["12:00"])),
  });
  await phone.open();
  phone.system.isAppInFront = true;
  const syncs = jest.spyOn(phone.app!.device.reminders, "pending");
  expect(new Set(firstAlerts(await phone.sleepUntil(at("2027-01-06 12:01")))).size).toBe(23);
  expect([1, 2]).toContain(syncs.mock.calls.length);
});

test("an alarm that version 1 set is taken over, not doubled, and its link still names its dose", async () => {
  const phone = new NotifeePhone();
  phone.disk = new FakeDisk(OS, Object.entries(storageV1));
  const link = "/dose?medId=vitamin-d&time=21%3A00&date=2027-01-06";
  const { reminders } = phone.device();
  await reminders.nameChannels({ meds: "Meds", keepers: "Keepers" });
  const options = {
    channel: "meds",
    title: "Vitamin D",
    body: "",
    link,
    exact: true,
    stamp: "1",
  } as const;
  await reminders.schedule("dose/vitamin-d/2027-01-06/21:00", at("2027-01-06 21:00"), options);
  await phone.open();
  await phone.sleepUntil(at("2027-01-06 12:00"));
  const heard = await phone.sleepUntil(at("2027-01-06 21:05"));
  expect(firstAlerts(heard)).toEqual(["Vitamin D 2027-01-06 21:00"]);
  expect(link).toContain(heard.at(-1)!.notification.data!.link);
});

onAndroid("exact alarms are asked for with the first reminder, and only then", async () => {
  const phone = new NotifeePhone();
  phone.system.allowsExactAlarms = false;
  const app = await phone.open();
  const asked = () => phone.system.calls.filter((call) => call === "open alarm settings").length;
  expect(asked()).toBe(0);
  for (const name of ["Iron", "Zinc"]) {
    await app.meds.save(name, medFormOf(name, ["12:00"]));
    await phone.handleEvents();
    expect(asked()).toBe(1);
  }
});

onAndroid(
  "on Android 11 a tap opens its own dose or keeper, though each came in another process",
  async () => {
    const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(30);
    const phone = new NotifeePhone().holding({
      meds: [medOf("Iron", ["11:00"]), medOf("Zinc", ["12:00"])],
      keepers: [keeperOf("Nails", { lastDoneAt: "2026-12-30", reminderTime: "10:00" })],
    });
    await phone.open();
    for (const time of ["10:30", "11:30", "12:30"]) {
      phone.kill();
      await phone.sleepUntil(at(`2027-01-06 ${time}`));
    }
    expect(phone.system.displayed.size).toBe(3);
    for (const [id, { data }] of phone.system.displayed) {
      phone.system.tap(id);
      await phone.handleEvents();
      expect(phone.app!.tappedLink.getState()).toBe(data!.link);
    }
    version.mockRestore();
  },
);
