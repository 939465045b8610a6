import * as v from "valibot";

import { LIMITS } from "../limits";
import { day, filledText, id, instant, upTo } from "./fields";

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
});

export const sparkSchema = v.object({
  id,
  text: filledText(LIMITS.spark),
  createdAt: instant,
  status: v.picklist(["inbox", "routed", "released"]),
  routedTo: v.nullable(id),
  /** These two still say where a spark went once the routine or pick is gone. */
  routedKind: v.optional(v.picklist(["routine", "oneThing"])),
  routedName: v.optional(upTo(LIMITS.routineName)),
});

export type OneThing = v.InferOutput<typeof oneThingSchema>;
export type Spark = v.InferOutput<typeof sparkSchema>;
