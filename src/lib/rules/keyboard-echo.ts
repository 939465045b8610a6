import { distance } from "fastest-levenshtein";

// A phone's field empties a moment after Enter, and until then its keyboard reports on the old
// words. Nothing is taken out of a report without evidence that it is one of those.

export type LastEnter = {
  /** All that the field held. */
  text: string;
  at: number;
  /** Enter carried words that no change event had reported yet. */
  unannounced: boolean;
  /** The keys pressed since. */
  keys: string;
};

/** Longer than a field takes to empty, and shorter than a paste takes a person. */
const ECHO_MS = 400;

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

/** The part of a keyboard's report that is new since the last Enter. */
export function newSinceEnter(
  { text, at, isEnter }: { text: string; at: number; isEnter: boolean },
  last: LastEnter | undefined,
): string {
  if (!last || Math.abs(at - last.at) > ECHO_MS) return text;
  if (last.keys) return text === last.text + last.keys ? last.keys : text;
  if (text === last.text) return isEnter || last.unannounced ? "" : text;
  // Enter itself accepts a pending correction. The spark has the words as they were typed.
  return !isEnter && isAutocorrection(last.text, text) ? "" : text;
}
