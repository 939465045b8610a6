import { applyChange, type Change, type Context, type Data } from "../../rules/data";
import { SCHEMA_VERSION } from "../../rules/limits";
import type { Drafts } from "../drafts";
import { draftForEveryField } from "./draft-for-every-field";
import { finishPicksOfFinishedSources } from "./finish-picks-of-finished-sources";
import { timesKeepTheirIdentity } from "./times-keep-their-identity";

/** A pure step towards format `to`. It sees what the steps before it left. */
export type Migration = {
  to: number;
  records?(data: Data, context: Context): Change;
  drafts?(stored: object): object;
};

/** Oldest first. Stored records, the drafts and imported backups all pass through these. */
const MIGRATIONS: Migration[] = [
  draftForEveryField,
  finishPicksOfFinishedSources,
  timesKeepTheirIdentity,
];

const since = (version: number) => MIGRATIONS.filter(({ to }) => to > version);

export const migrateData = (data: Data, version: number, context: Context): Data =>
  applyChange(
    since(version).reduce(
      (old, step) => applyChange(old, step.records?.(old, context) ?? {}),
      data,
    ),
    { settings: { schemaVersion: SCHEMA_VERSION } },
  );

export const migrateDrafts = (stored: object, version: number) =>
  since(version).reduce((old, step) => step.drafts?.(old) ?? old, stored) as Drafts;
