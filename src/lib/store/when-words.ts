import { daysBetween, weekdayOf } from "../rules/calendar";
import { t, type Formats } from "./language";

const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;

function dayWords(formats: Formats, today: string, day: string) {
  const ahead = daysBetween(today, day);
  const near = NEAR_DAYS[ahead + 1];
  if (near) return t(`when.${near}`);
  if (ahead > 0 && ahead < 7) return formats.weekday(weekdayOf(day), "long");
  return day.slice(0, 4) === today.slice(0, 4) ? formats.shortDay(day) : formats.date(day);
}

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

/** A day, and perhaps a time on it, as people say them: "Tomorrow", "Friday, 3:00 PM". */
export const whenWords = (formats: Formats, today: string) => (date: string, time?: string) => {
  const day = capitalized(dayWords(formats, today, date));
  return time ? t("when.at", { day, time: formats.time(time) }) : day;
};
