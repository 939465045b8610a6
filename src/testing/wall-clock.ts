// The reminder tests' own reading of time zones, apart from the app's, so that each checks the other.

const QUARTER_HOUR = 15 * 60_000;

/** A simulated year asks for the same few readings very many times. */
function remembered<A, B, V>(work: (a: A, b: B) => V) {
  const known = new Map<B, Map<A, V>>();
  return (a: A, b: B) => {
    const values = known.get(b) ?? known.set(b, new Map()).get(b)!;
    return values.get(a) ?? values.set(a, work(a, b)).get(a)!;
  };
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** `2027-01-06 09:30:00` */
export const wallOf = remembered((instant: number, timeZone: string) => {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "medium" }),
    );
  }
  return formats.get(timeZone)!.format(instant);
});

/** The first instant at which the zone's clocks have reached this reading. */
export const firstInstantAt = remembered((wall: string, zone: string) => {
  const asUtc = Date.parse(`${wall.replace(" ", "T")}Z`);
  const offset = Date.parse(`${wallOf(asUtc, zone).replace(" ", "T")}Z`) - asUtc;
  let instant = asUtc - offset - 4 * QUARTER_HOUR;
  while (wallOf(instant, zone) < wall) instant += QUARTER_HOUR;
  // A reading that daylight saving skips is reached as the gap ends.
  while (wallOf(instant - 60_000, zone) >= wall) instant -= 60_000;
  return instant;
});

export const daysFrom = remembered((day: string, count: number) =>
  new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10),
);
export const dayAfter = (day: string) => daysFrom(day, 1);
export const weekdayOn = (day: string) => new Date(day).getUTCDay();
