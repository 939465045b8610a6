import type { CapturedSpark } from "../rules/capture";
import { SCHEMA_VERSION } from "../rules/limits";
import { DRAFT_KEY, type Disk, type Writer } from "./disk";
import { migrateDrafts } from "./migrations";

/** Words between the field and the inbox: on their way in, or with `undoing` on their way back. */
export type Submission = { text: string; sparks: CapturedSpark[]; undoing?: boolean };

export type Drafts = {
  /** What is typed and unsaved, by its place in the app: a field's text, or an editor's form. */
  fields: { capture?: string; [place: string]: unknown };
  submitted: Submission[];
};

export const NO_DRAFTS: Drafts = { fields: {}, submitted: [] };

/** Five times what a capture may hold, and far below the 2 MB that Android can read back. */
const MOST_KEPT = 200_000;

export async function readDrafts(disk: Disk): Promise<Drafts> {
  const raw = await disk.getItem(DRAFT_KEY);
  if (raw === null) return NO_DRAFTS;
  try {
    const { schemaVersion = 1, ...stored } = JSON.parse(raw) as { schemaVersion?: number };
    const { fields, submitted } = migrateDrafts(stored, schemaVersion);
    const isWhole = submitted.every(({ sparks }) => Array.isArray(sparks));
    if (isWhole && typeof (fields.capture ?? "") === "string") return { fields, submitted };
  } catch {}
  // A damaged draft still holds the user's words.
  return { fields: { capture: raw }, submitted: [] };
}

const serialize = (drafts: Drafts) =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...drafts }, (_, value: unknown) =>
    typeof value === "string" ? value.slice(0, MOST_KEPT) : value,
  );

/** Returns a function that stores the latest drafts. Calls made while a write waits share it. */
export function createDraftWriter(disk: Disk, { write }: Writer, latest: () => Drafts) {
  let waiting: Promise<void> | null = null;
  return () => {
    const mine: Promise<void> = (waiting ??= write(() => {
      waiting = null;
      return disk.setItem(DRAFT_KEY, serialize(latest()));
    }).finally(() => {
      if (waiting === mine) waiting = null;
    }));
    return mine;
  };
}
