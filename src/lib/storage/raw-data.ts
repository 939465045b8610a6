import * as v from "valibot";

import { emptyData, forEachTable, TABLE_NAMES, type TableName } from "../rules/data";
import { allRows, rowById, rowCount } from "../rules/table";
import { stacked } from "../rules/text";
import { DRAFT_KEY, KEY_PREFIX, RESERVE_KEY, SPARE_DRAFT_KEY, type Disk } from "./disk";
import { joinDrafts, parseDrafts } from "./drafts";
import { readValues } from "./read";

/** Everything the app has stored, untouched, damaged values included. */
export async function rawContents(disk: Disk): Promise<string> {
  const contents: Record<string, string | null> = {};
  for (const key of await disk.getAllKeys()) {
    // One unreadable value must not keep the others from being saved.
    if (key.startsWith(KEY_PREFIX) && key !== RESERVE_KEY)
      contents[key] = await disk.getItem(key).catch(() => null);
  }
  return JSON.stringify(contents, null, 1);
}

const rawSchema = v.record(v.pipe(v.string(), v.startsWith(KEY_PREFIX)), v.nullable(v.string()));

export const isRawData = (json: unknown): json is v.InferOutput<typeof rawSchema> =>
  v.is(rawSchema, json) && Object.values(json).some(Boolean);

/** What is whole in a raw file, in the shape of a backup, and the kinds of record that are not. */
export function backupFromRaw(
  raw: v.InferOutput<typeof rawSchema>,
  isValid: (name: TableName, row: unknown) => boolean,
) {
  const values = new Map(
    Object.entries(raw).filter((entry): entry is [string, string] => entry[1] !== null),
  );
  const { data, lost } = readValues(values, emptyData(0).settings);
  const { fields, submitted } = [DRAFT_KEY, SPARE_DRAFT_KEY]
    .map((key) => parseDrafts(values.get(key)).drafts)
    .reduce(joinDrafts);
  const unsaved = submitted.filter(({ sparks }) => !rowById(data.sparks, sparks[0]?.id));
  const tables = forEachTable((name) =>
    allRows<unknown>(data[name]).filter((row) => isValid(name, row)),
  );
  return {
    json: {
      ...tables,
      schemaVersion: data.settings.schemaVersion,
      settings: data.settings,
      draft: stacked(...unsaved.map(({ text }) => text), fields.capture),
    },
    lost: TABLE_NAMES.filter(
      (name) => lost.includes(name) || tables[name].length < rowCount(data[name]),
    ),
  };
}
