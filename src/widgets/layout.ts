import { gap, lettering, TARGET } from "@/theme";

export const EDGE = gap.m;
export const NOTE = lettering.label;
export const TITLE = lettering.spark;

/** How many lines of title fit above the pill. With none, the widget is the pill alone. */
export function titleLines(height: number, fontScale: number) {
  const room = height - 2 * EDGE - TARGET - gap.xs - NOTE.lineHeight * fontScale;
  return room < TARGET ? 0 : Math.floor(room / (TITLE.lineHeight * fontScale));
}
