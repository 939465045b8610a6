import { shiftDay } from "@/lib/rules/calendar";
import type { Later } from "@/lib/rules/later";
import type { Spark } from "@/lib/rules/records";
import { useFormats, useMoment, useT, useWhenWords } from "@/lib/store";

import { useReadersAfterPaint } from "./readers";

export type LaterHandlers = { onChoose(later: Later): void; onPickDay(): void };

/** The props of a button for each Later choice: the usual four, and the day that the words name. */
export function useLaterChoices(spark: Spark | undefined, { onChoose, onPickDay }: LaterHandlers) {
  const t = useT();
  const when = useWhenWords();
  const moment = useMoment();
  const { tag } = useFormats();
  const readers = useReadersAfterPaint();
  const tomorrow = shiftDay(moment.today, 1);
  const usual = [
    {
      icon: "sunny-outline",
      label: t("later.tomorrow"),
      onPress: () => onChoose({ day: tomorrow }),
    },
    {
      icon: "play-forward-outline",
      label: t("later.nextWeek"),
      onPress: () => onChoose({ day: shiftDay(moment.today, 7) }),
    },
    { icon: "today-outline", label: t("later.pickDay"), onPress: onPickDay },
    { icon: "bookmark-outline", label: t("later.keep"), onPress: () => onChoose({}) },
  ] as const;
  const found = spark && readers?.namedDay(spark.text, Date.parse(spark.createdAt), moment, tag);
  const isNew = found && (found.time !== undefined || found.day !== tomorrow);
  const named = isNew
    ? ({
        icon: found.time ? "notifications-outline" : "time-outline",
        label: when(found.day, found.time),
        onPress: () => onChoose(found),
      } as const)
    : undefined;
  return { named, usual };
}
