import type { NoticeOptions } from "../device/reminders";
import type { Med } from "../rules/records";
import type { Alert } from "../rules/reminder-plan";
import { t, type Formats } from "./language";

type Words = Omit<NoticeOptions, "exact" | "stamp">;

/** What an alert says, in the app's language, and where a tap on it leads. */
export function wordsFor(alert: Alert, formats: Formats): Words {
  function aboutDose(med: Med, time: string, when: Record<string, string>): Words {
    const due = t(alert.kind === "followUp" ? "notice.followUp" : "notice.dose", {
      time: formats.time(time),
    });
    return {
      channel: "meds",
      title: med.name,
      body: med.note ? `${due} · ${med.note}` : due,
      link: `/dose?${new URLSearchParams({ medId: med.id, time, ...when })}`,
      doseAction: t("notice.doseAction"),
    };
  }

  switch (alert.kind) {
    case "dose":
    case "followUp":
      return aboutDose(alert.dose.med, alert.dose.time, { date: alert.dose.date });
    case "repeat":
      return alert.weekday === undefined
        ? { ...aboutDose(alert.med, alert.time, {}), repeat: "daily" }
        : {
            ...aboutDose(alert.med, alert.time, { weekday: `${alert.weekday}` }),
            repeat: "weekly",
          };
    case "keeper": {
      const link = `/keepers/${encodeURIComponent(alert.keeper.id)}`;
      return { channel: "keepers", title: alert.keeper.title, body: t("notice.keeper"), link };
    }
    case "openApp":
      return {
        channel: "meds",
        title: t("notice.openAppTitle"),
        body: t("notice.openApp"),
        link: "/",
      };
  }
}
