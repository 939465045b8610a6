import { combine, type Change, type Data } from "../../rules/data";
import { isDoseDay, isMarked } from "../../rules/doses";
import type { Med } from "../../rules/records";
import { allRows, rowsSince } from "../../rules/table";
import type { Migration } from ".";

function withSlots(data: Data, { editedDay, ...med }: Med): Change {
  if (!editedDay) return {};
  const { date, times } = editedDay;
  const standIns = times.filter((time) => !med.times.includes(time));
  const slots = (isDoseDay(med, date) ? med.times : [])
    .filter((time) => !times.includes(time))
    .map((time, index) => ({ id: time, time, after: `${date}T23:59`, standIn: standIns[index] }));
  const doseLogs = rowsSince(data.doseLogs, date)
    .filter((log) => log.medId === med.id && log.date === date)
    .map((log) => ({
      ...log,
      slotId: slots.find(({ standIn }) => standIn === log.time)?.id,
      replaced: (!isMarked(log) && !times.includes(log.time)) || undefined,
    }));
  const carrying = slots.map(({ standIn, ...slot }) => ({
    ...slot,
    standIns: standIn ? [{ date, time: standIn, insteadOf: date }] : undefined,
  }));
  return { put: { meds: [{ ...med, slots: carrying }], doseLogs } };
}

/**
 * Version 1 listed the times of the day on which a med was last edited: an old time stood in for a
 * new one that was to start the day after, and a dose that had moved left its log behind.
 */
export const timesKeepTheirIdentity: Migration = {
  to: 2,
  records: (data) => combine(...allRows(data.meds).map((med) => withSlots(data, med))),
};
