import { getCalendars, getLocales } from "expo-localization";

export type Region = { zone: string; languageTags: string[]; uses24Hours: boolean | null };

/** Read afresh each time, and from outside `Date`, which keeps a stale zone under Hermes. */
export function systemRegion(): Region {
  const [calendar] = getCalendars();
  return {
    zone: calendar.timeZone ?? "UTC",
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24Hours: calendar.uses24hourClock,
  };
}
