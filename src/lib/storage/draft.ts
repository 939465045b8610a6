import type { CapturedSpark } from "../rules/capture";
import { DRAFT_KEY, type Disk, type Writer } from "./disk";

/** Words between the field and the inbox: on their way in, or with `undoing` on their way back. */
export type Submission = { text: string; sparks: CapturedSpark[]; undoing?: boolean };
export type Draft = { text: string; submitted: Submission[] };

/** Five times what a capture may hold, and far below the 2 MB that Android can read back. */
const MOST_KEPT = 200_000;

export async function readDraft(disk: Disk): Promise<Draft> {
  const raw = await disk.getItem(DRAFT_KEY);
  if (raw === null) return { text: "", submitted: [] };
  try {
    const draft = JSON.parse(raw) as Draft;
    const isWhole = draft.submitted.every(({ sparks }) => Array.isArray(sparks));
    if (isWhole && typeof draft.text === "string") return draft;
  } catch {}
  // A damaged draft still holds the user's words.
  return { text: raw, submitted: [] };
}

/** Returns a function that stores the latest draft. Calls made while a write waits share it. */
export function createDraftWriter(disk: Disk, { write }: Writer, latest: () => Draft) {
  let waiting: Promise<void> | null = null;
  return () => {
    const mine: Promise<void> = (waiting ??= write(() => {
      waiting = null;
      const { text, submitted } = latest();
      return disk.setItem(DRAFT_KEY, JSON.stringify({ text: text.slice(0, MOST_KEPT), submitted }));
    }).finally(() => {
      if (waiting === mine) waiting = null;
    }));
    return mine;
  };
}
