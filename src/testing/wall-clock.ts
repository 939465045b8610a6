// The reminder tests' own reading of time zones, apart from the app's, so that each checks the other.

const QUARTER_HOUR = 15 * 60_000;
const formats = new Map<string, Intl.DateTimeFormat>();
const instants = new Map<string, number>();

/** `2027-01-06 09:30:00` */
export function wallOf(instant: number, timeZone: string) {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "medium" }),
    );
  }
  return formats.get(timeZone)!.format(instant);
}

/** The first instant at which the zone's clocks have reached this reading. */
export function firstInstantAt(wall: string, zone: string) {
  const key = `${wall} ${zone}`;
  if (!instants.has(key)) {
    const asUtc = Date.parse(`${wall.replace(" ", "T")}Z`);
    let instant = asUtc - 56 * QUARTER_HOUR;
    while (wallOf(instant + 4 * QUARTER_HOUR, zone) < wall) instant += 4 * QUARTER_HOUR;
    while (wallOf(instant, zone) < wall) instant += QUARTER_HOUR;
    instants.set(key, instant);
  }
  return instants.get(key)!;
}

export const dayAfter = (day: string) =>
  new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);
export const weekdayOn = (day: string) => new Date(day).getUTCDay();
