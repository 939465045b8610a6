import { DAY, MINUTE } from "./calendar";
import type { Data, Moment } from "./data";
import { alertsAt, awaitedDoses, comingDoses, doseKey, isSnoozing, type Dose } from "./doses";
import { dueDate } from "./keepers";
import { withReminder } from "./later";
import type { Keeper, Med, Spark } from "./records";
import { repeatIdsOf, repeatsOf, type Repeat } from "./repeats";
import { allRows } from "./table";
import { instantOf } from "./zone";

/** What a platform's notifications can do. */
export type Capabilities = {
  /** How many may be pending at once. */
  budget: number;
  /** How many days ahead one-shot dose alerts go, if the budget lasts. */
  daysAhead: number;
  /** Repeats follow the wall clock, with no end. */
  repeats: boolean;
  /** A due dose's notification can stay up. Where it cannot, follow-ups stand in. */
  persistence: "ongoing" | "followUps" | "none";
};

export const CAPABILITIES = {
  android: { budget: 400, daysAhead: 400, repeats: false, persistence: "ongoing" },
  ios: { budget: 64, daysAhead: 70, repeats: true, persistence: "followUps" },
  web: { budget: 400, daysAhead: 8, repeats: false, persistence: "none" },
} as const satisfies Record<string, Capabilities>;

/** `until` is when it takes itself down, so that no pile grows even if the app never runs. */
export type Alert = { id: string; at: number; until?: number } & (
  | { kind: "dose" | "followUp"; dose: Dose }
  | Repeat
  | { kind: "keeper"; keeper: Keeper }
  | { kind: "spark"; spark: Spark }
  | { kind: "openApp" }
);
type DoseAlert = Alert & { dose: Dose };

type Plan = {
  /** The most needed first. */
  schedule: Alert[];
  /** Those whose time has come and that are still wanted, as many as may be on screen. */
  current: Alert[];
  /** The ids that may stay once delivered. Any other is taken down. */
  mayStay: Set<string>;
  /** The ids whose alarms may still fire late. The limit on what shows has no part in this. */
  mayFire: Set<string>;
  /** A week of first alerts does not fit the budget. */
  shortOfAWeek: boolean;
};

const FOLLOW_UPS = [15, 30, 45, 60];
const NEXT_FEW_DOSES = 3;
/** Android goes silent somewhere past this many showing notifications. */
const MOST_SHOWING = 22;
const OLDER_ONE_OFFS_SHOWING = 3;
const ONE_OFF_STAYS_MS = 7 * DAY;

const byTime = <T extends { at: number }>(items: T[]) => [...items].sort((a, b) => a.at - b.at);
const idsOf = (alerts: Alert[]) => alerts.map(({ id }) => id);

const followUpsOf = ({ id, at, dose }: DoseAlert): Alert[] =>
  FOLLOW_UPS.map((minutes) => ({
    kind: "followUp",
    id: `${id}/+${minutes}`,
    at: at + minutes * MINUTE,
    dose,
  }));

/** Each stays until the med's first dose of a later day, or where room is short, its very next. */
function doseAlerts(doses: Dose[], isCrowded: boolean): DoseAlert[] {
  return doses.map((dose, index) => {
    const at = alertsAt(dose);
    const successor = doses
      .slice(index, index + 16)
      .find((one) => one.at > at + MINUTE && (isCrowded || one.date > dose.date));
    return { kind: "dose", id: doseKey(dose), at, until: successor && successor.at - 1000, dose };
  });
}

/** The reminders of keepers and sparks. */
const oneOffAlerts = (data: Data, zone: string): Alert[] =>
  [
    ...allRows(data.keepers).flatMap((keeper): Alert[] => {
      if (!keeper.reminderTime) return [];
      const due = dueDate(keeper, zone);
      return [
        {
          kind: "keeper",
          id: `keeper/${keeper.id}/${due}`,
          at: instantOf(due, keeper.reminderTime, zone),
          keeper,
        },
      ];
    }),
    ...withReminder.rows(data.sparks).map((spark): Alert => {
      const { id, backOn = "", remindAt = "" } = spark;
      return {
        kind: "spark",
        id: `spark/${id}/${backOn}/${remindAt}`,
        at: instantOf(backOn, remindAt, zone),
        spark,
      };
    }),
  ].map((alert) => ({ ...alert, until: alert.at + ONE_OFF_STAYS_MS }));

/** What may be on screen, most wanted first, so that an absence leaves no pile. */
function showable(ringing: Alert[][], passed: Alert[], { today, zone }: Moment): Alert[] {
  const midnight = instantOf(today, "00:00", zone);
  const latestFirst = (alerts: Alert[]) => byTime(alerts).reverse();
  return [
    ...latestFirst(ringing.flatMap((alerts) => alerts.slice(-1))),
    ...latestFirst(passed.filter(({ at }) => at >= midnight)),
    ...latestFirst(ringing.flatMap((alerts) => alerts.slice(0, -1))),
    ...latestFirst(passed.filter(({ at }) => at < midnight)).slice(0, OLDER_ONE_OFFS_SHOWING),
  ];
}

/** Doses are worked out only as far ahead as the budget could reach. */
function daysToPlan(meds: Med[], { budget, daysAhead, repeats }: Capabilities) {
  const weekly = meds.reduce(
    (sum, med) => sum + med.times.length * (med.scheduleType === "daily" ? 7 : med.weekdays.length),
    0,
  );
  return repeats ? daysAhead : Math.min(daysAhead, 7 * Math.ceil(budget / weekly));
}

/** What should be scheduled and showing, given the records, the time and the platform. */
export function planReminders(data: Data, moment: Moment, capabilities: Capabilities): Plan {
  const { now, zone } = moment;
  const isComing = ({ at }: Alert) => at > now;
  const meds = allRows(data.meds).filter((med) => med.active);
  const days = daysToPlan(meds, capabilities);
  const isCrowded = meds.flatMap((med) => med.times).length > MOST_SHOWING;
  // Over a week more than is scheduled, to find the first dose that is left out.
  const byMed = meds.map((med) =>
    doseAlerts(
      [
        ...awaitedDoses(data.doseLogs, med, moment),
        ...comingDoses(data.doseLogs, med, moment, days + 8),
      ],
      isCrowded,
    ),
  );
  const ringing = byMed.map((alerts) => alerts.filter((alert) => !isComing(alert)));
  const doses = byTime(byMed.flat());
  const snoozes = doses.filter(({ dose }) => isSnoozing(dose, now));
  const firsts = doses.filter((alert) => isComing(alert) && !snoozes.includes(alert));
  const oneOffs = oneOffAlerts(data, zone);

  // One place is kept for the notice that cover ends.
  const room = capabilities.budget - 1;
  const wanted = new Set(idsOf(firsts));
  const [weekEnd, horizon] = [now + 7 * DAY, now + days * DAY];
  const coverWith = (repeats: Alert[]) => {
    const repeating = new Set(idsOf(repeats));
    const oneShots = repeats.length
      ? firsts.filter(({ dose }) => !repeatIdsOf(dose).some((id) => repeating.has(id)))
      : firsts;
    return {
      oneShots,
      week: [...snoozes, ...repeats, ...oneShots.filter(({ at }) => at <= weekEnd)],
    };
  };
  const repeatingCover = (splitsDays: boolean) => {
    if (!capabilities.repeats) return undefined;
    const cover = coverWith(meds.flatMap((med) => repeatsOf(med, wanted, splitsDays, moment)));
    return cover.week.length <= room ? cover : undefined;
  };
  const { oneShots, week } = repeatingCover(true) ?? repeatingCover(false) ?? coverWith([]);

  const followUps = (capabilities.persistence === "followUps" ? doses.slice(0, 2 * room) : [])
    .map((alert) => followUpsOf(alert).filter(isComing))
    .filter((alerts) => alerts.length);
  const later = [
    ...oneOffs.filter(isComing),
    ...oneShots.filter(({ at }) => at > weekEnd && at < horizon),
  ];
  const schedule = [
    ...week,
    ...followUps.slice(0, NEXT_FEW_DOSES).flat(),
    ...byTime(later),
    ...followUps.slice(NEXT_FEW_DOSES).flat(),
  ].slice(0, room);

  const scheduled = new Set(idsOf(schedule));
  const [leftOut] = byTime(
    [...oneShots, ...oneOffs.filter(isComing)].filter(({ id }) => !scheduled.has(id)),
  );
  if (leftOut) schedule.push({ kind: "openApp", id: "open-app", at: leftOut.at });

  const passed = oneOffs.filter((alert) => !isComing(alert));
  const current = showable(ringing, passed, moment).slice(
    0,
    capabilities.persistence === "ongoing" ? MOST_SHOWING : undefined,
  );
  const otherIds = ringing
    .flat()
    .flatMap((alert) => [...repeatIdsOf(alert.dose), ...idsOf(followUpsOf(alert))]);
  return {
    schedule,
    current,
    mayStay: new Set([...idsOf(current), ...otherIds]),
    mayFire: new Set([...idsOf([...ringing.flat(), ...passed]), ...otherIds]),
    shortOfAWeek: week.length > room,
  };
}
