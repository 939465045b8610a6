import { DAY, HOUR, MINUTE } from "@/lib/rules/calendar";
import { doseKey, doseNamedBy, dosesOn } from "@/lib/rules/doses";
import type { MedForm } from "@/lib/rules/forms";
import type { Heard } from "@/testing/fake-notifee";
import { seededRandom } from "@/testing/history";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { keeperOf, medOf } from "@/testing/sample";
import { dayAfter, firstInstantAt, wallOf, weekdayOn } from "@/testing/wall-clock";
import { rowsOf } from "@/testing/world";

withFakeClock();

const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "Australia/Lord_Howe",
  "Asia/Kolkata",
  "America/Santiago",
];
const TIMES = ["00:15", "02:30", "08:00", "09:00", "13:30", "20:00", "23:45"];

/** A year of one person's use, checked against what they would expect to hear. */
async function liveAYear(seed: number, home: string) {
  const random = seededRandom(seed);
  const oneOf = <T>(items: readonly T[]) => items[random(items.length)]!;
  const phone = new NotifeePhone();
  phone.travelTo(home);
  const end = Date.now() + 365 * DAY;
  const zone = () => phone.region.zone;
  const today = () => wallOf(Date.now(), zone()).slice(0, 10);
  const meds = new Map<string, MedForm>();
  const marked = new Set<string>();
  /** A time moved on a day whose dose had come, or was marked, starts the day after. */
  const waitsForTomorrow = new Set<string>();
  const seen = { checked: 0, snoozes: 0, trips: 0, longestAbsence: 0 };
  let app = await phone.open();

  const todaysDoses = () =>
    rowsOf(app.ledger.data()).meds.flatMap((med) =>
      dosesOn(app.ledger.data().doseLogs, med, [today()], app.ledger.context()),
    );

  async function saveMed(id: string) {
    const times = [...new Set([oneOf(TIMES), oneOf(TIMES)])].sort();
    const weekdays = random(3) ? [] : [...new Set([random(7), random(7)])].sort();
    const form = medOf(id, times, {
      active: random(8) > 0,
      weekdays,
      scheduleType: weekdays.length ? "weekdays" : "daily",
    });
    const logs = rowsOf(app.ledger.data()).doseLogs.filter(
      (log) => log.medId === id && log.date === today(),
    );
    if (logs.length)
      for (const time of times) waitsForTomorrow.add(doseKey({ medId: id, date: today(), time }));
    meds.set(id, form);
    await app.meds.save(id, form);
  }

  function doseOf({ at, notification }: Heard) {
    const link = Object.fromEntries(
      new URL(String(notification.data?.link), "dailydo://app").searchParams,
    );
    const name = doseNamedBy(link, {
      now: at,
      zone: zone(),
      today: wallOf(at, zone()).slice(0, 10),
    });
    return name && doseKey(name);
  }

  function expectedBetween(from: number, to: number) {
    const expected: string[] = [];
    for (
      let date = wallOf(from, zone()).slice(0, 10);
      date <= wallOf(to, zone());
      date = dayAfter(date)
    ) {
      for (const [medId, med] of meds) {
        if (!med.active || (med.weekdays.length && !med.weekdays.includes(weekdayOn(date))))
          continue;
        for (const time of med.times) {
          const [key, at] = [
            doseKey({ medId, date, time }),
            firstInstantAt(`${date} ${time}:00`, zone()),
          ];
          if (at > from && at <= to && !marked.has(key) && !waitsForTomorrow.has(key))
            expected.push(`${key} at ${at}`);
        }
      }
    }
    return expected;
  }

  async function stayAway(ms: number) {
    await phone.handleEvents();
    if (random(2)) phone.kill();
    if (random(10) === 0) phone.system.reboot();
    const from = Date.now();
    const heard = await phone.sleepUntil(from + ms);
    expect(heard.map(doseOf).filter((key) => key && marked.has(key))).toEqual([]);
    // Android tops up as it goes, so only iOS may ever run out.
    const notice = heard.find(({ notification }) => notification.id === "open-app");
    if (notice) expect([OS, notice.at - from > 7 * DAY]).toEqual(["ios", true]);
    const expected = expectedBetween(from, notice ? notice.at - 1 : from + ms);
    const arrived = new Set(heard.map((one) => `${doseOf(one)} at ${one.at}`));
    expect(expected.filter((alert) => !arrived.has(alert))).toEqual([]);
    seen.checked += expected.length;
    seen.longestAbsence = Math.max(seen.longestAbsence, ms / DAY);
  }

  async function travel() {
    phone.travelTo(zone() === home ? oneOf(ZONES) : home);
    seen.trips += 1;
    // Nothing tells the app about the new zone until its next sync.
    await phone.sleepUntil(Date.now() + random(30) * HOUR);
  }

  for (const id of ["a", "b", "c"]) await saveMed(id);
  await app.keepers.save("nails", keeperOf("Nails", { reminderTime: "09:00" }));

  for (let visit = 0; Date.now() < end; visit++) {
    await stayAway(
      visit === 40 ? 90 * DAY : random(40) ? (1 + random(2000)) * MINUTE : (3 + random(40)) * DAY,
    );
    if (random(15) === 0) await travel();
    if (random(20) === 0) phone.system.forceStop();
    app = await phone.open();
    for (const dose of todaysDoses()) {
      const choice = random(10);
      if (choice < (dose.at <= Date.now() ? 6 : 1)) {
        await app.meds.mark(dose, choice % 2 ? "skipped" : "taken");
        marked.add(doseKey(dose));
      } else if (choice < 9 && (await app.meds.snooze(dose)).saved) seen.snoozes += 1;
    }
    if (random(8) === 0) await saveMed(oneOf(["a", "b", "c"]));
    if (random(6) === 0) await app.keepers.done("nails");
  }

  const logged = rowsOf(app.ledger.data()).doseLogs.map(doseKey);
  expect(logged).toHaveLength(new Set(logged).size);
  expect([phone.system.capsPassed, phone.crashes.reports]).toEqual([[], []]);
  return seen;
}

test.each(ZONES.slice(0, 3).map((zone, index) => [zone, 11 + index] as const))(
  "in a year lived from %s, no alert is missed, no marked dose rings, and none is logged twice",
  async (zone, seed) => {
    const seen = await liveAYear(seed, zone);
    expect(seen.checked).toBeGreaterThan(300);
    expect(Math.min(seen.snoozes, seen.trips)).toBeGreaterThan(2);
    expect(seen.longestAbsence).toBe(90);
  },
);
