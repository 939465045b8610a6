import { DAY, HOUR, isoOf, shiftDay } from "@/lib/rules/calendar";
import { dayAt, instantOf } from "@/lib/rules/zone";
import type { Backup } from "@/lib/storage/backup";

type Size = {
  sparks: number;
  routines: number;
  meds: number;
  keepers: number;
  doseLogs: number;
  days: number;
};

export const SIZES = {
  screenful: { sparks: 20, routines: 8, meds: 3, keepers: 8, doseLogs: 30, days: 7 },
  large: { sparks: 10_000, routines: 50, meds: 10, keepers: 200, doseLogs: 5000, days: 365 },
  tenYears: { sparks: 40_000, routines: 50, meds: 10, keepers: 200, doseLogs: 25_000, days: 3650 },
} satisfies Record<string, Size>;

const WORDS = (
  "call book water fix find return ask buy plan clean renew check send move sort the a about for before " +
  "landlord dentist fern bike library passport stamps kitchen café tickets résumé neighbour piano tax 买菜 🌱"
).split(" ");

export function seededRandom(seed: number) {
  let state = seed;
  return (below: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

/** A backup of made-up use up to `now`. `sortedShare` of the sparks have left the inbox. */
export function madeUpHistory(
  size: Size,
  now: number,
  { seed = 1, zone = "UTC", sortedShare = 0.3 } = {},
): Backup {
  const random = seededRandom(seed);
  const today = dayAt(now, zone);
  const times = <T>(count: number, make: (index: number) => T) =>
    Array.from({ length: count }, (_, index) => make(index));
  const id = () =>
    times(4, () =>
      random(2 ** 32)
        .toString(16)
        .padStart(8, "0"),
    ).join("-");
  const words = (most: number) =>
    times(2 + random(most - 1), () => WORDS[random(WORDS.length)]).join(" ");
  const spread = (index: number, count: number) =>
    isoOf(now - HOUR - Math.floor((1 - index / count) * size.days * DAY));
  const start = spread(0, 1);

  const routines = times(size.routines, (index) => ({
    id: id(),
    name: `Routine ${index + 1}`,
    createdAt: start,
    updatedAt: start,
  }));
  const meds = times(size.meds, (index) => ({
    id: id(),
    name: `Med ${index + 1}`,
    note: index % 2 ? "" : "With food",
    scheduleType: "daily" as const,
    times: ["08:00", "20:00"],
    weekdays: [],
    active: true,
  }));
  const keepers = times(size.keepers, (index) => ({
    id: id(),
    title: words(4),
    intervalCount: 1 + random(6),
    intervalUnit: (["day", "week", "month", "year"] as const)[index % 4]!,
    lastDoneAt: shiftDay(today, -1 - random(60)),
    reminderTime: index % 3 ? null : "18:00",
    createdAt: start,
  }));

  return {
    schemaVersion: 1,
    routines,
    meds,
    keepers,
    routineSteps: routines.flatMap((routine) =>
      times(4 + random(6), (order) => ({ id: id(), routineId: routine.id, text: words(5), order })),
    ),
    routineRuns: times(routines.length && size.days, (index) => {
      const at = spread(index, size.days);
      return {
        id: id(),
        routineId: routines[random(routines.length)]!.id,
        startedAt: at,
        checkedStepIds: [],
        finishedAt: at,
      };
    }),
    sparks: times(size.sparks, (index) => ({
      id: id(),
      text: words(9),
      createdAt: spread(index, size.sparks),
      status: random(1000) < 1000 * sortedShare ? "released" : "inbox",
      routedTo: null,
    })),
    oneThings: times(size.days, (index) => {
      const at = spread(index, size.days);
      const date = shiftDay(today, index - size.days);
      return {
        id: id(),
        date,
        sourceType: "text",
        sourceId: null,
        title: words(5),
        status: "done",
        startedAt: at,
        doneAt: at,
      };
    }),
    doseLogs: times(size.doseLogs, (index) => {
      const back = size.doseLogs - 1 - index;
      const med = meds[back % meds.length]!;
      const turn = Math.floor(back / meds.length);
      const [date, time] = [shiftDay(today, -1 - Math.floor(turn / 2)), med.times[1 - (turn % 2)]!];
      const at = isoOf(instantOf(date, time, zone));
      return {
        id: id(),
        medId: med.id,
        scheduledFor: at,
        status: "taken",
        actedAt: at,
        notificationId: null,
        date,
        time,
        medName: med.name,
      };
    }),
    keeperLogs: times(keepers.length && size.days, (index) => ({
      id: id(),
      keeperId: keepers[random(keepers.length)]!.id,
      doneAt: shiftDay(today, index - size.days),
    })),
    settings: {
      lastOpenedAt: isoOf(now),
      locale: "system",
      notificationsGranted: false,
      schemaVersion: 1,
      welcomeOn: null,
    },
  };
}
