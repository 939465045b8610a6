import { catchUpDoses } from "@/lib/rules/dose-catch-up";
import { correctDose, markDose, snoozeDose } from "@/lib/rules/dose-marks";
import { comingDoses, dosesDueNow, dosesOn } from "@/lib/rules/doses";
import { saveMed, type AddedFrom } from "@/lib/rules/meds";

import { medFormOf, medOf } from "./sample";
import { World } from "./world";

// Times are written as the day of January 2027 and the clock: `6 09:00` is Wednesday morning.
export const wall = (short: string) => `2027-01-${short.padStart(8, "0")}`;
export const shortOf = ({ date, time }: { date: string; time: string }) =>
  `${Number(date.slice(8))} ${time}`;
const nameOf = (short: string) => ({
  medId: "iron",
  date: wall(short).slice(0, 10),
  time: short.slice(-5),
});

type More = Parameters<typeof medOf>[2];

/** A med imported early on the 6th, and what its owner does next. */
export function withMed(times: string, more: More = {}) {
  const world = new World({ meds: [medOf("Iron", times.split(" "), more)] }, wall("6 00:01"));
  const formOf = (rows: string, changes?: More) =>
    medFormOf("Iron", rows.split(" "), { ...more, ...changes });
  const then = (step: () => unknown) => {
    step();
    world.run(catchUpDoses);
    return user;
  };
  const user = {
    world,
    formOf,
    at: (short: string) => then(() => world.goTo(wall(short))),
    take: (short: string) =>
      then(() => world.run((data, now) => markDose(data, nameOf(short), "taken", now))),
    unmark: (short: string) =>
      then(() => world.run((data, now) => correctDose(data, nameOf(short), "pending", now))),
    snooze: (short: string) =>
      then(() => world.run((data, now) => snoozeDose(data, nameOf(short), now))),
    edit: (rows: string, changes?: More, from: AddedFrom = "today") =>
      then(() => world.run((data, now) => saveMed(data, "iron", formOf(rows, changes), from, now))),
    /** What is due, and the next three doses. */
    sees: () =>
      [
        dosesDueNow(world.data, world.context),
        comingDoses(world.data.doseLogs, world.rows.meds[0]!, world.context).slice(0, 3),
      ]
        .map((doses) => doses.map(shortOf).join(", ") || "none")
        .join(" | "),
    listed: (day: string) =>
      dosesOn(world.data.doseLogs, world.rows.meds[0]!, [day], world.context).map(
        ({ time, log }) => `${time} ${log?.status}`,
      ),
  };
  return user;
}
