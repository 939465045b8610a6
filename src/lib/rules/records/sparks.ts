import * as v from "valibot";

import { LIMITS } from "../limits";
import { clockTime, day, filledText, id, instant, upTo, wholeNumber } from "./fields";

export const oneThingSchema = v.object({
  id,
  date: day,
  sourceType: v.picklist(["routine", "keeper", "spark", "text"]),
  sourceId: v.nullable(id),
  title: filledText(LIMITS.oneThing),
  status: v.picklist(["picked", "started", "done"]),
  startedAt: v.nullable(instant),
  doneAt: v.nullable(instant),
  /** An unfinished pick that is no longer offered under "Carry over?". */
  closed: v.optional(v.boolean()),
  /** A finished pick whose words have gone to Sorted earlier. */
  filed: v.optional(v.boolean()),
});

const order = v.optional(wholeNumber(0, 1e12));

export const sparkSchema = v.object({
  id,
  text: filledText(LIMITS.spark),
  createdAt: instant,
  status: v.picklist(["inbox", "routed", "released"]),
  routedTo: v.nullable(id),
  /** A link too long for the text. */
  link: v.optional(filledText(LIMITS.link)),
  /** Where the link belongs, in a text with no room for a stub of it. */
  linkAt: v.optional(wholeNumber(0, 4 * LIMITS.spark)),
  /** Its height in the inbox. */
  order,
  /** When Sort a few last showed it, on the same counter. */
  shownOrder: order,
  /** Present while it is set aside. */
  asideAt: v.optional(instant),
  backOn: v.optional(day),
  remindAt: v.optional(clockTime),
  returnedAt: v.optional(instant),
  sortedAt: v.optional(instant),
  sortedOrder: order,
  done: v.optional(v.boolean()),
  /** These two still say where a spark went once the routine, keeper or pick is gone. */
  routedKind: v.optional(v.picklist(["routine", "keeper", "oneThing"])),
  routedName: v.optional(upTo(LIMITS.keeperTitle)),
});

export type OneThing = v.InferOutput<typeof oneThingSchema>;
export type Spark = v.InferOutput<typeof sparkSchema>;
