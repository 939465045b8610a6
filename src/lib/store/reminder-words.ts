import type { NoticeOptions } from "../device/reminders";
import type { Med } from "../rules/records";
import type { Alert } from "../rules/reminder-plan";
import { memoize } from "../rules/table";
import { t, type Formats } from "./language";

type Words = Omit<NoticeOptions, "exact" | "stamp">;

/** What an alert says, and where a tap on it leads. Each phrase is translated once a locale. */
export const reminderWords = memoize((formats: Formats) => {
  const doseAction = t("notice.doseAction");
  const keeperBody = t("notice.keeper");
  const phrases: Record<string, string> = {};

  function aboutDose(phrase: "dose" | "followUp", med: Med, time: string, when: string): Words {
    const due = (phrases[phrase + time] ??= t(`notice.${phrase}`, { time: formats.time(time) }));
    return {
      channel: "meds",
      title: med.name,
      body: med.note ? `${due} · ${med.note}` : due,
      link: `/dose?medId=${encodeURIComponent(med.id)}&time=${encodeURIComponent(time)}${when}`,
      doseAction,
    };
  }

  return (alert: Alert): Words => {
    switch (alert.kind) {
      case "dose":
      case "followUp":
        return aboutDose(alert.kind, alert.dose.med, alert.dose.time, `&date=${alert.dose.date}`);
      case "repeat":
        return alert.weekday === undefined
          ? { ...aboutDose("dose", alert.med, alert.time, ""), repeat: "daily" }
          : {
              ...aboutDose("dose", alert.med, alert.time, `&weekday=${alert.weekday}`),
              repeat: "weekly",
            };
      case "keeper": {
        const link = `/keepers/${encodeURIComponent(alert.keeper.id)}`;
        return { channel: "keepers", title: alert.keeper.title, body: keeperBody, link };
      }
      case "spark": {
        const link = `/sparks?open=${encodeURIComponent(alert.spark.id)}`;
        return { channel: "keepers", title: alert.spark.text, body: t("notice.spark"), link };
      }
      case "openApp":
        return {
          channel: "meds",
          title: t("notice.openAppTitle"),
          body: t("notice.openApp"),
          link: "/",
        };
    }
  };
});
