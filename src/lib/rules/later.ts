import { isDay, isoOf, isTime } from "./calendar";
import { refuse, type Data, type Moment } from "./data";
import type { Spark } from "./records";
import { listOf, nextOrder } from "./spark-lists";
import { putSparks, unsortedSparks, waiting } from "./sparks";
import { rowFilter } from "./table";
import { dayAt, instantOf } from "./zone";

/** With no day the spark is just kept. A time gives one reminder. */
export type Later = { day?: string; time?: string };

export function laterFlaw({ day, time }: Later, { now, today, zone }: Moment) {
  if (day === undefined) return undefined;
  if (!isDay(day)) return "notADate";
  if (day < today) return "dayPassed";
  if (time !== undefined && !isTime(time)) return "notATime";
  return instantOf(day, time ?? "00:00", zone) <= now ? "timePassed" : undefined;
}

export function setAside(data: Data, ids: readonly string[], later: Later, moment: Moment) {
  if (laterFlaw(later, moment)) return refuse("nothingToDo");
  const away = { asideAt: isoOf(moment.now), backOn: later.day, remindAt: later.time };
  return putSparks(unsortedSparks(data, ids).map((spark) => ({ ...waiting(spark), ...away })));
}

const comingBack = rowFilter<Spark>((spark) => listOf(spark) === "aside" && !!spark.backOn);

/** A spark keeps its reminder once it is back, until it is sorted. */
export const withReminder = rowFilter<Spark>(
  ({ status, backOn, remindAt }) => status === "inbox" && !!backOn && !!remindAt,
);

/** It is back as its day begins, unless it was set aside until later that same day. */
function isDueBack(
  { asideAt, backOn = "", remindAt = "00:00" }: Spark,
  { now, today, zone }: Moment,
) {
  const isSameDay = dayAt(Date.parse(asideAt!), zone) === backOn;
  return isSameDay ? instantOf(backOn, remindAt, zone) <= now : backOn <= today;
}

function toTheTop(data: Data, sparks: Spark[], { now }: Moment) {
  const order = nextOrder(data.sparks);
  return putSparks(
    sparks.map((spark, index) => ({
      ...spark,
      asideAt: undefined,
      returnedAt: isoOf(now),
      order: order + index,
    })),
  );
}

/** The return is saved, not worked out from the clock, so a clock that goes back hides nothing again. */
export const returnDueSparks = (data: Data, moment: Moment) =>
  toTheTop(
    data,
    comingBack.rows(data.sparks).filter((spark) => isDueBack(spark, moment)),
    moment,
  );

export function returnEarly(data: Data, id: string, moment: Moment) {
  const away = unsortedSparks(data, [id]).filter((spark) => listOf(spark) === "aside");
  return toTheTop(data, away.map(waiting), moment);
}
