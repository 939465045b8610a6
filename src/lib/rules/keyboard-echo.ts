import { distance } from "fastest-levenshtein";

/** A keyboard can still report on words after Enter has taken them out of the field. */
export type LastEnter = {
  text: string;
  at: number;
  /** Enter carried words that no change event had reported yet. */
  unannounced: boolean;
};

/** Too short for a person to write the same thought again. */
const ECHO_MS = 600;

function isAutocorrection(before: string, after: string) {
  const lastWord = (text: string) => /[^\s\d]{3,}$/.exec(text.trim().slice(-80))?.[0];
  const [was, is] = [lastWord(before), lastWord(after)];
  if (!was || !is || was === is) return false;
  const sameStart = before.trim().slice(0, -was.length) === after.trim().slice(0, -is.length);
  const sameLetters = [...was].sort().join() === [...is].sort().join();
  return (
    sameStart && was[0] === is[0] && (sameLetters || distance(was, is) <= Math.ceil(was.length / 4))
  );
}

/**
 * The part of a keyboard's report that is new since the last Enter. `clearsLate` is true on
 * phones, where keys pressed before the native field has emptied land behind the old words.
 */
export function newSinceEnter(
  report: { text: string; at: number; isEnter: boolean },
  last: LastEnter | null,
  clearsLate: boolean,
): string {
  const { text, at, isEnter } = report;
  if (!last || Math.abs(at - last.at) > ECHO_MS) return text;
  if (text === last.text) return isEnter || last.unannounced ? "" : text;
  if (clearsLate && text.startsWith(last.text)) return text.slice(last.text.length).trimStart();
  return isAutocorrection(last.text, text) ? "" : text;
}
