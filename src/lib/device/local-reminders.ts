import { CAPABILITIES, type Capabilities } from "../rules/reminder-plan";
import type { Access, NoticeOptions, ReminderListener, Reminders } from "./reminders";

type Item = NoticeOptions & { id: string; fireAt: number };

/** Reminders held in memory. Tests fire them, and so does the browser version. */
export function createLocalReminders(capabilities: Capabilities = CAPABILITIES.web) {
  const scheduled = new Map<string, Item>();
  const shown = new Map<string, Item>();
  const access: Access = { permission: "granted", blockedChannels: [], exactAlarms: true };
  let listener: ReminderListener | undefined;

  const reminders: Reminders = {
    capabilities,
    async schedule(id, fireAt, options) {
      if (access.permission !== "granted") return "denied";
      scheduled.set(id, { ...options, id, fireAt });
      return "scheduled";
    },
    cancel: async (...ids) => ids.forEach((id) => scheduled.delete(id)),
    async cancelAll() {
      scheduled.clear();
      shown.clear();
    },
    permissionStatus: async () => ({ ...access }),
    openSettings: async () => false,
    async requestPermission() {
      if (access.permission === "undetermined") access.permission = "granted";
    },
    nameChannels: async () => {},
    pending: async () => [...scheduled.values()],
    showing: async () => [...shown.values()],
    show: async (id, fireAt, options) => void shown.set(id, { ...options, id, fireAt }),
    takeDown: async (id) => void shown.delete(id),
    listen: (next) => void (listener = next),
    launchLink: async () => undefined,
  };

  /** Delivers what is due by `now`. */
  async function fireDue(now: number, deliver: (item: Item) => void = () => {}) {
    const due = [...scheduled.values()].filter(({ fireAt }) => fireAt <= now);
    for (const item of due) {
      scheduled.delete(item.id);
      shown.set(item.id, item);
      deliver(item);
    }
    if (due.length) await listener?.delivered(now);
  }

  return {
    reminders,
    access,
    scheduled,
    shown,
    fireDue,
    tap: (link: string) => listener?.tapped(link),
  };
}
