import { DOUBLE_TAP_MS } from "@/lib/rules/limits";

/** A finger comes back within this distance. The centres of two targets are always further apart. */
const SAME_SPOT = 32;

/** A touch or a click. A browser gives a click made with the keyboard a `detail` of 0. */
type Press = {
  nativeEvent?: { pageX?: number; pageY?: number; detail?: number; timestamp?: number };
  timeStamp?: number;
};

let first: { x: number; y: number; at: number } | undefined;

/**
 * Whether a press counts. Only the second half of a double tap does not: what lies in that spot
 * has either just acted or just arrived. Events carry their own time, so a busy moment between the
 * two halves does not part them.
 */
export function counts({ nativeEvent, timeStamp = 0 }: Press = {}) {
  const { pageX: x, pageY: y, detail, timestamp: at = timeStamp } = nativeEvent ?? {};
  if (x === undefined || y === undefined || detail === 0) return true;
  const isSecondHalf =
    first &&
    Math.abs(at - first.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - first.x, y - first.y) < SAME_SPOT;
  if (!isSecondHalf) first = { x, y, at };
  return !isSecondHalf;
}

/** Two taps with typing between them are no double tap. */
export const noteTyping = () => void (first = undefined);
