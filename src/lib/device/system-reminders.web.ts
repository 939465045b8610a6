import { createLocalReminders } from "./local-reminders";
import type { Reminders } from "./reminders";

const CHECK_EVERY_MS = 1000;
const AFTER_PAINT_MS = 150;

/** A page cannot schedule anything for after it closes, so these arrive only while it is open. */
export function createSystemReminders(): Reminders {
  const { reminders: local, access, fireDue, tap } = createLocalReminders();
  const open = new Map<string, Notification>();
  // Safari on an iPhone has no notifications in a tab.
  const permission = () => globalThis.Notification?.permission ?? "denied";

  const check = () =>
    fireDue(Date.now(), ({ id, title, body, link, doseAction }) => {
      const notification = new Notification(title, {
        body,
        tag: id,
        requireInteraction: !!doseAction,
      });
      notification.onclick = () => {
        window.focus();
        tap(link);
      };
      open.set(id, notification);
    });

  async function takeDown(id: string) {
    open.get(id)?.close();
    open.delete(id);
    await local.takeDown(id);
  }

  return {
    ...local,
    takeDown,
    async cancelAll() {
      await Promise.all([...open.keys()].map(takeDown));
      await local.cancelAll();
    },
    async permissionStatus() {
      // Nothing here waits for the system, so a sync would otherwise hold up the next frame.
      await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
      const current = permission();
      access.permission = current === "default" ? "undetermined" : current;
      return local.permissionStatus();
    },
    async requestPermission() {
      if (permission() === "default") await Notification.requestPermission();
    },
    listen(listener) {
      local.listen(listener);
      // One long timeout would stop counting while the computer sleeps.
      setInterval(check, CHECK_EVERY_MS);
    },
  };
}
