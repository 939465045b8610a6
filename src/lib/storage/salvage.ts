import type { TableName } from "../rules/data";
import { parsed } from "./checksum";
import { pageNumberOf } from "./disk";
import { refTo, type StoredPage } from "./layout";

/** A field that only this table's records have. */
const OWN_FIELD: Record<TableName, string> = {
  oneThings: "sourceType",
  sparks: "routedTo",
  routines: "updatedAt",
  routineSteps: "routineId text",
  routineRuns: "checkedStepIds",
  meds: "scheduleType",
  doseLogs: "scheduledFor",
  keepers: "intervalUnit",
  keeperLogs: "keeperId",
};

const BROKEN_TIME =
  /"(?:times":\[[\d":,]*[^\d":,\]]|(?:date|\w*(?:[Tt]ime|At|For))":"[\dTZ:.+-]*[^\dTZ:.+"-])/;

/** The most that can be asked of a value with no checksum: that its dates and times still are such. */
export const looksWhole = (text: string) => !BROKEN_TIME.test(text);

const FIRST_DATE = /"(?:createdAt|date|startedAt|doneAt)":"([^"]*)/;

/**
 * A table's pages that no shelf leads to any more, found by what they hold, oldest first. Of two
 * versions of one page, which a kill before the sweep can leave, the later counts.
 */
export function strayPages(
  values: ReadonlyMap<string, string>,
  name: TableName,
  known: StoredPage[],
  before: number,
): StoredPage[] {
  const idsOn = (rows: StoredPage["rows"]) => rows.flatMap((row) => row?.id ?? []);
  const taken = new Set(known.flatMap(({ rows }) => idsOn(rows)));
  const isOfTable = (text: string) =>
    OWN_FIELD[name].split(" ").every((field) => text.includes(`,"${field}":`));
  return [...values]
    .map(([key, text]) => ({ number: pageNumberOf(key), text }))
    .filter(
      ({ number, text }) => number > 0 && number < before && isOfTable(text) && looksWhole(text),
    )
    .sort((a, b) => b.number - a.number)
    .flatMap(({ number, text }) => {
      const rows = parsed<StoredPage["rows"]>(text);
      if (!rows || idsOn(rows).some((id) => taken.has(id))) return [];
      for (const id of idsOn(rows)) taken.add(id);
      return { rows, ref: refTo(number, text), since: FIRST_DATE.exec(text)?.[1] ?? "" };
    })
    .sort((a, b) => a.since.localeCompare(b.since) || a.ref[0] - b.ref[0]);
}
