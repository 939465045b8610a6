import type { Alert } from "@/testing/dose-judge";
import { DAY } from "@/testing/dose-judge-med";
import { Life, type Subject } from "@/testing/dose-life";
import { isMark } from "@/testing/dose-promises";
import { viewOf } from "@/testing/dose-view";
import type { Heard } from "@/testing/fake-notifee";
import { NotifeePhone, OS } from "@/testing/notifee-phone";
import { withFakeClock } from "@/testing/phone";
import { wallOf } from "@/testing/wall-clock";
import { rowsOf } from "@/testing/world";

withFakeClock();

/** The dose that a notification's link names. A repeat has no date, and means the day that it sounds. */
function alertsIn({ at, notification }: Heard, zone: string): Alert[] {
  const link = new URL(String(notification.data?.link), "dailydo://app");
  const { medId, time, date } = Object.fromEntries(link.searchParams);
  return medId && time
    ? [{ medId, date: date ?? wallOf(at, zone).slice(0, 10), time, at, isRepeat: !date }]
    : [];
}

/** The whole app on a phone that ends its process, reboots, and loses background events. */
function onPhone(phone: NotifeePhone, life: Life): Subject {
  const { judge } = life;
  const { system } = phone;
  const clock = () => ({ now: Date.now(), zone: phone.region.zone });
  const heard: Alert[] = [];
  let judged = 0;
  let openedAt = 0;
  let knownZone = phone.region.zone;

  function listen() {
    const alerts = system.heard.slice(judged).flatMap((one) => alertsIn(one, phone.region.zone));
    judged = system.heard.length;
    for (const alert of alerts) judge.hear(alert);
    heard.push(...alerts);
  }

  async function act<T>(step: Promise<T>) {
    const result = await step;
    await phone.handleEvents();
    listen();
    return result;
  }

  /** Android shows every due dose. iOS must do so after a journey, which may have jumped over one. */
  function lookAtNotifications() {
    const { ledger } = phone.app!;
    const mustShow = OS === "android" || knownZone !== phone.region.zone;
    knownZone = phone.region.zone;
    const { due, listed } = viewOf(ledger.data(), ledger.context());
    for (const { medId, date, time, status } of mustShow ? due : []) {
      const isOutdated = listed.some(
        (one) => one.medId === medId && one.date > date && isMark(one),
      );
      const id = `dose/${medId}/${date}/${time}`;
      if (status !== "snoozed" && !isOutdated && !system.displayed.has(id))
        judge.faults.push(`due with no notification: ${id}`);
    }
  }

  phone.dropsEvent = () => {
    listen();
    const drops = !life.onceIn(5);
    if (drops) life.note("dropped event");
    else judge.appRan(clock());
    return drops;
  };

  return {
    clock,
    setClock({ now, zone }) {
      phone.setClock(now);
      phone.travelTo(zone);
    },
    async sleepUntil(end) {
      phone.app?.leaveFront();
      await phone.handleEvents();
      if (life.onceIn(8)) phone.kill();
      if (life.onceIn(20)) {
        life.note("reboot", "of the phone");
        phone.kill();
        system.reboot();
      }
      if (life.onceIn(6)) {
        life.note("background sync", "runs");
        judge.appRan(clock());
        await act(phone.wake());
        lookAtNotifications();
      }
      const sounds = await act(phone.sleepUntil(end));
      const notice = sounds.find(({ notification }) => notification.id === "open-app");
      // Android tops up as it goes, so only iOS may run out, and only after a week.
      const mayEnd = notice && OS === "ios" && notice.at - openedAt > 7 * DAY;
      judge.settle(heard.splice(0), clock(), mayEnd ? notice.at : Infinity);
    },
    async open() {
      if (life.onceIn(20)) {
        life.note("force stop", "of the app");
        phone.kill();
        system.forceStop();
      }
      openedAt = Date.now();
      await act<unknown>(phone.app?.enterFront() ?? phone.open());
      lookAtNotifications();
    },
    view: () => viewOf(phone.app!.ledger.data(), phone.app!.ledger.context()),
    save: (id, form, from) => act(phone.app!.meds.save(id, form, from)),
    mark: (dose, as) => act(phone.app!.meds.mark(dose, as)),
    correct: (dose, to) => act(phone.app!.meds.correct(dose, to)),
    snooze: async (dose) => (await act(phone.app!.meds.snooze(dose))).saved,
  };
}

const AT_LEAST = {
  move: 100,
  addition: 20,
  removal: 5,
  weekdays: 10,
  pause: 10,
  resume: 10,
  mark: 300,
  "early mark": 40,
  correction: 60,
  snooze: 60,
  "midnight visit": 20,
  absence: 1,
  trip: 4,
  "clock ahead": 1,
  "clock behind": 1,
  "clock put right": 4,
  "background sync": 20,
  reboot: 3,
  "force stop": 3,
  // iOS runs no code when a notification arrives.
  "dropped event": OS === "android" ? 300 : 0,
};

test("in a restless year, every unmarked dose alerts, and none comes or is logged twice", async () => {
  const phone = new NotifeePhone();
  const life = new Life(OS === "android" ? 11 : 12, (lived) => onPhone(phone, lived), 3 * DAY);
  await life.live(365);

  const logged = rowsOf(phone.app!.ledger.data()).doseLogs.map(
    (log) => log.medId + log.date + log.time,
  );
  expect(logged).toHaveLength(new Set(logged).size);
  expect([phone.system.capsPassed, phone.crashes.reports]).toEqual([[], []]);
  expect(life.judge.alertsChecked).toBeGreaterThan(800);
  expect(Object.entries(AT_LEAST).filter(([kind, least]) => (life.met[kind] ?? 0) < least)).toEqual(
    [],
  );
}, 300_000);
