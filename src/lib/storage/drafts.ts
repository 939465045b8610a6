import type { CapturedSpark } from "../rules/capture";
import { SCHEMA_VERSION } from "../rules/limits";
import { stacked } from "../rules/text";
import { isSealed, parsed, seal } from "./checksum";
import { DRAFT_KEY, retried, SPARE_DRAFT_KEY, type Disk } from "./disk";
import { migrateDrafts } from "./migrations";
import { isFull } from "./reserve";
import type { Writer } from "./writer";

/** Words between the field and the inbox: on their way in, or with `undoing` on their way back. */
export type Submission = { text: string; sparks: CapturedSpark[]; undoing?: boolean };

export type Drafts = {
  /** What is typed and unsaved, by its place in the app: a field's text, or an editor's form. */
  fields: { capture?: string; [place: string]: unknown };
  submitted: Submission[];
};

export const NO_DRAFTS: Drafts = { fields: {}, submitted: [] };

/** Five times what a capture may hold, and far below the 2 MB that Android can read back. */
export const MOST_KEPT = 200_000;

export const joinDrafts = (older: Drafts, newer: Drafts): Drafts => ({
  fields: {
    ...older.fields,
    ...newer.fields,
    capture: stacked(older.fields.capture, newer.fields.capture),
  },
  submitted: [...older.submitted, ...newer.submitted],
});

const TYPED =
  /"(?:capture|text|name|note|title|pick|(?:spark|chooser)\/[^"]*)":"((?:[^"\\]|\\.)+)/g;

/** Whatever words a damaged value still holds go to the capture field. */
export function parseDrafts(text: string | null | undefined): { drafts: Drafts; isDamaged?: true } {
  if (text == null) return { drafts: NO_DRAFTS };
  const stored = parsed<{ schemaVersion?: number; text?: unknown; submitted?: unknown }>(text);
  const isVersion1 = typeof stored?.text === "string" && Array.isArray(stored.submitted);
  if (stored && (isVersion1 || isSealed(text))) {
    const { fields, submitted } = migrateDrafts(stored, stored.schemaVersion ?? 1);
    return { drafts: { fields, submitted } };
  }
  const words = [...text.matchAll(TYPED)].map(
    ([, escaped]) => parsed<string>(`"${escaped}"`) ?? escaped,
  );
  return {
    drafts: { fields: { capture: stacked(...new Set(words)) }, submitted: [] },
    isDamaged: true,
  };
}

const serialize = (drafts: Drafts) =>
  seal(
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...drafts }, (_, value: unknown) =>
      typeof value === "string" ? value.slice(0, MOST_KEPT) : value,
    ),
  );

export function createDraftStorage(disk: Disk, writer: Writer, latest: () => Drafts) {
  /** While the stored drafts cannot be read they are left alone, and new ones go beside them. */
  let key = DRAFT_KEY;
  let hasSpare = false;
  let waiting: Promise<void> | null = null;

  async function read() {
    const [main, spare] = await Promise.all(
      [DRAFT_KEY, SPARE_DRAFT_KEY].map((one) =>
        retried(() => disk.getItem(one)).catch(() => undefined),
      ),
    );
    key = main === undefined ? SPARE_DRAFT_KEY : DRAFT_KEY;
    hasSpare = !!spare;
    writer.hasDrafts = main !== null;
    const found = [main, spare].map((text) => ({ text, ...parseDrafts(text) }));
    for (const { text, isDamaged } of found) if (isDamaged) writer.keepDamaged(text!);
    return {
      drafts: found.map(({ drafts }) => drafts).reduce(joinDrafts),
      isDamaged: found.some((one) => one.isDamaged),
    };
  }

  async function store(text: string) {
    await disk.setItem(key, text).catch(async (error) => {
      if (!isFull(error) || !writer.reserve.couldMakeRoomFor(text.length)) throw error;
      await writer.reserve.release();
      await disk.setItem(key, text);
    });
    if (key !== DRAFT_KEY) return;
    writer.hasDrafts = true;
    if (hasSpare) await disk.multiRemove([SPARE_DRAFT_KEY]);
    hasSpare = false;
  }

  /** Stores the latest drafts. Calls made while a write waits share it. */
  function write() {
    const mine: Promise<void> = (waiting ??= writer
      .write(() => {
        waiting = null;
        return store(serialize(latest()));
      })
      .finally(() => {
        if (waiting === mine) waiting = null;
      }));
    return mine;
  }

  /** The next write replaces every stored draft, readable or not. */
  function giveUpUnread() {
    key = DRAFT_KEY;
    hasSpare = true;
  }

  return { read, write, giveUpUnread };
}
