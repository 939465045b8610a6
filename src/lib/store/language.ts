import "../device/plural-rules";

import { createInstance, type PostProcessorModule } from "i18next";

import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { zh } from "@/locales/zh";

import type { Region } from "../device/region";
import { wallClock } from "../rules/calendar";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = { en: "English", es: "Español", zh: "简体中文" } as const;
type Language = keyof typeof LANGUAGES;

/**
 * Fills `{name}` in one pass. i18next's own interpolation goes over the result again, and would
 * read a user's `{{braces}}` or `$t(…)` as its own.
 */
const fillOnce: PostProcessorModule = {
  type: "postProcessor",
  name: "fillOnce",
  process: (message, _key, values: Record<string, unknown>) =>
    message.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name])),
};

export const i18n = createInstance().use(fillOnce);

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  postProcess: "fillOnce",
});

export const t = i18n.t;

export const languageOf = (tag: string) =>
  (Object.keys(LANGUAGES) as Language[]).find((one) => tag.toLowerCase().split(/[-_]/)[0] === one);

type LocaleChoice = { language: Language; tag: string; uses24Hours: boolean | null };

/** The chosen language or else the device's, with the device's way of writing dates in it. */
export function localeFor(chosen: string, { languageTags, uses24Hours }: Region): LocaleChoice {
  const language = [chosen, ...languageTags].map(languageOf).find(Boolean) ?? "en";
  const regional = languageTags.find((tag) => languageOf(tag) === language);
  return { language, tag: language === "zh" ? "zh-Hans" : (regional ?? language), uses24Hours };
}

const A_SUNDAY = 2;

/** Days and times are wall-clock values, so they are formatted in UTC whatever the zone. */
export function formatsFor({ tag, uses24Hours }: LocaleChoice) {
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (day: string, time?: string) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" });
      return format.format(wallClock(day, time));
    };
  };
  const hourCycle = uses24Hours === null ? undefined : uses24Hours ? "h23" : "h12";
  const clock = formatter({ hour: "numeric", minute: "2-digit", hourCycle });
  const weekdays = { short: formatter({ weekday: "short" }), long: formatter({ weekday: "long" }) };
  const months = {
    near: formatter({ month: "long" }),
    far: formatter({ month: "long", year: "numeric" }),
  };
  return {
    tag,
    uses24Hours,
    time: (time: string) => clock("2000-01-01", time),
    longDay: formatter({ weekday: "long", month: "long", day: "numeric" }),
    shortDay: formatter({ weekday: "short", month: "short", day: "numeric" }),
    date: formatter({ year: "numeric", month: "short", day: "numeric" }),
    /** `month` is `YYYY-MM`. It has its year unless that is today's. */
    month: (month: string, today: string) =>
      months[month.slice(0, 4) === today.slice(0, 4) ? "near" : "far"](`${month}-01`),
    weekday: (index: number, width: "short" | "long") =>
      weekdays[width](`2000-01-0${A_SUNDAY + index}`),
  };
}

export type Formats = ReturnType<typeof formatsFor>;
