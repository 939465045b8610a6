import { DAY, daysAround, MINUTE, shiftDay, weekdayOf } from "./calendar";
import type { Data, Moment } from "./data";
import { alertsAt, awaitedDoses, doseKey, dosesOn, isMarked, isSnoozing, type Dose } from "./doses";
import { dueDate } from "./keepers";
import { withReminder } from "./later";
import type { Keeper, Med, Spark } from "./records";
import { allRows } from "./table";
import { instantOf, timeAt } from "./zone";

/** What a platform's notifications can do. */
export type Capabilities = {
  /** How many may be pending at once. */
  budget: number;
  /** How many days ahead one-shot dose alerts go. */
  daysAhead: number;
  /** Repeats follow the wall clock, with no end. */
  repeats: boolean;
  /** A due dose's notification can stay up. Where it cannot, follow-ups stand in. */
  persistence: "ongoing" | "followUps" | "none";
};

export const CAPABILITIES = {
  android: { budget: 400, daysAhead: 7, repeats: false, persistence: "ongoing" },
  ios: { budget: 64, daysAhead: 35, repeats: true, persistence: "followUps" },
  web: { budget: 400, daysAhead: 7, repeats: false, persistence: "none" },
} as const satisfies Record<string, Capabilities>;

export type Alert = { id: string; at: number } & (
  | { kind: "dose" | "followUp"; dose: Dose }
  | { kind: "repeat"; med: Med; time: string; weekday: number | undefined }
  | { kind: "keeper"; keeper: Keeper }
  | { kind: "spark"; spark: Spark }
  | { kind: "openApp" }
);

type Plan = {
  schedule: Alert[];
  /** To be posted now unless they are showing. */
  show: Alert[];
  /** The ids that may stay once delivered. Any other is taken down. */
  mayStay: Set<string>;
  /** A week of first alerts does not fit the budget. */
  shortOfAWeek: boolean;
};

const FOLLOW_UPS = [15, 30, 45, 60];
const NEXT_FEW_DOSES = 3;
/** Android goes silent somewhere past this many showing notifications. */
const MOST_SHOWING = 22;
const OLDER_KEEPERS_SHOWING = 3;

const byTime = <T extends { at: number }>(items: T[]) => [...items].sort((a, b) => a.at - b.at);

const doseAlert = (dose: Dose): Alert => ({
  kind: "dose",
  id: doseKey(dose),
  at: alertsAt(dose),
  dose,
});

const followUpsOf = (dose: Dose): Alert[] =>
  FOLLOW_UPS.map((minutes) => ({
    kind: "followUp",
    id: `${doseKey(dose)}/+${minutes}`,
    at: alertsAt(dose) + minutes * MINUTE,
    dose,
  }));

const isEveryDay = (med: Med) => med.scheduleType === "daily" || med.weekdays.length === 7;

const repeatId = (med: Med, time: string, weekday: number | undefined) =>
  `repeat/${med.id}/${weekday ?? "daily"}/${time}`;

const repeatIdOf = ({ med, time, date }: Dose) =>
  repeatId(med, time, isEveryDay(med) ? undefined : weekdayOf(date));

/** A repeat cannot skip a day, so a time has one only while its every next dose is wanted. */
function repeatsOf(med: Med, wanted: Set<string>, { now, today, zone }: Moment): Alert[] {
  const days = daysAround(today, 0, 14);
  return (isEveryDay(med) ? [undefined] : med.weekdays).flatMap((weekday) =>
    med.times.flatMap((time): Alert[] => {
      const next = days
        .filter((date) => weekday === undefined || weekdayOf(date) === weekday)
        .map((date) => ({ medId: med.id, date, time, at: instantOf(date, time, zone) }))
        .filter(({ at }) => at > now)
        .slice(0, 3);
      // iOS repeats the wall-clock reading of this instant, so it must not be one that a gap moved.
      const anchor = next.find(({ at }) => timeAt(at, zone) === time);
      if (!anchor || !next.every((dose) => wanted.has(doseKey(dose)))) return [];
      return [
        { kind: "repeat", id: repeatId(med, time, weekday), at: anchor.at, med, time, weekday },
      ];
    }),
  );
}

function keeperAlerts(data: Data, zone: string): Alert[] {
  return allRows(data.keepers).flatMap((keeper) => {
    if (!keeper.reminderTime) return [];
    const due = dueDate(keeper, zone);
    const at = instantOf(due, keeper.reminderTime, zone);
    return [{ kind: "keeper" as const, id: `keeper/${keeper.id}/${due}`, at, keeper }];
  });
}

const sparkAlerts = (data: Data, zone: string) =>
  withReminder.rows(data.sparks).map((spark): Alert => {
    const { id, backOn = "", remindAt = "" } = spark;
    const at = instantOf(backOn, remindAt, zone);
    return { kind: "spark", id: `spark/${id}/${backOn}/${remindAt}`, at, spark };
  });

/** What may be on screen, most wanted first, so that an absence leaves no pile. */
function showable(ringing: Dose[][], keepers: Alert[], { now, today, zone }: Moment): Alert[] {
  const midnight = instantOf(today, "00:00", zone);
  const passed = byTime(keepers.filter(({ at }) => at <= now)).reverse();
  return [
    ...ringing.flatMap((doses) => doses.slice(-1)).map(doseAlert),
    ...passed.filter(({ at }) => at >= midnight),
    ...byTime(ringing.flatMap((doses) => doses.slice(0, -1)).map(doseAlert)).reverse(),
    ...passed.filter(({ at }) => at < midnight).slice(0, OLDER_KEEPERS_SHOWING),
  ];
}

/** What should be scheduled and showing, given the records, the time and the platform. */
export function planReminders(data: Data, moment: Moment, capabilities: Capabilities): Plan {
  const { now, today, zone } = moment;
  const meds = allRows(data.meds).filter((med) => med.active);
  const awaited = meds.map((med) => awaitedDoses(data.doseLogs, med, moment));
  const snoozes = byTime(
    awaited
      .flat()
      .filter((dose) => isSnoozing(dose, now))
      .map(doseAlert),
  );
  const keepers = [...keeperAlerts(data, zone), ...sparkAlerts(data, zone)];

  // One more week than is scheduled, to find the first dose that is left out.
  const days = daysAround(today, 0, capabilities.daysAhead + 7);
  const coming = byTime(meds.flatMap((med) => dosesOn(data.doseLogs, med, days, moment))).filter(
    (dose) => dose.at > now && !isMarked(dose.log),
  );
  const wanted = new Set(coming.map(doseKey));

  // One place is kept for the notice that cover ends.
  const room = capabilities.budget - 1;
  const possible = capabilities.repeats
    ? meds.flatMap((med) => repeatsOf(med, wanted, moment))
    : [];
  const repeats = possible.length + snoozes.length <= room ? possible : [];
  const repeating = new Set(repeats.map(({ id }) => id));
  const oneShots = coming
    .filter((dose) => !repeating.has(repeatIdOf(dose)))
    .map((dose) => ({ ...doseAlert(dose), at: dose.at }));
  const comingKeepers = keepers.filter(({ at }) => at > now);

  const weekEnd = now + 7 * DAY;
  const horizon = instantOf(shiftDay(today, capabilities.daysAhead + 1), "00:00", zone);
  const followed =
    capabilities.persistence === "followUps" ? [...awaited.flat(), ...coming.slice(0, room)] : [];
  const followUps = followed
    .map((dose) => followUpsOf(dose).filter(({ at }) => at > now))
    .filter((alerts) => alerts.length);
  const schedule = [
    ...snoozes,
    ...repeats,
    ...oneShots.filter(({ at }) => at <= weekEnd),
    ...followUps.slice(0, NEXT_FEW_DOSES).flat(),
    ...byTime([...comingKeepers, ...oneShots.filter(({ at }) => at > weekEnd && at < horizon)]),
    ...followUps.slice(NEXT_FEW_DOSES).flat(),
  ].slice(0, room);

  const scheduled = new Set(schedule.map(({ id }) => id));
  const [leftOut] = byTime([...oneShots, ...comingKeepers].filter(({ id }) => !scheduled.has(id)));
  if (leftOut) schedule.push({ kind: "openApp", id: "open-app", at: leftOut.at });

  const ringing = awaited.map((doses) => doses.filter((dose) => !isSnoozing(dose, now)));
  const onScreen = showable(ringing, keepers, moment);
  const staying =
    capabilities.persistence === "ongoing" ? onScreen.slice(0, MOST_SHOWING) : onScreen;
  const otherIds = ringing
    .flat()
    .flatMap((dose) => [repeatIdOf(dose), ...followUpsOf(dose).map(({ id }) => id)]);
  return {
    schedule,
    show:
      capabilities.persistence === "ongoing" ? staying.filter(({ kind }) => kind === "dose") : [],
    mayStay: new Set([...staying.map(({ id }) => id), ...otherIds]),
    shortOfAWeek: oneShots.some(({ id, at }) => at <= weekEnd && !scheduled.has(id)),
  };
}
