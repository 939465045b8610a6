import { pickOn } from "../rules/one-thing";
import { app } from "./running";

// All that code with no screen sees of the store. Nothing here counts as an open.

export { t } from "./language";
export { actions } from "./running";

/** Loads the data if need be, and reads the clock, which stands still in the background. */
export async function refresh() {
  await app.load();
  app.clock.refresh();
  app.locale.refresh();
}

export const syncReminders = () => app.syncInBackground();

export const reportFault = (error: unknown) => app.device.crashes.report("render", error);

/** Null if there is none, and undefined while the data is not open. */
export function todaysPick() {
  const { phase, data } = app.ledger.state.getState();
  return phase === "ready" ? (pickOn(data.oneThings, app.clock.now().today) ?? null) : undefined;
}

/** Calls back when today's pick or the language may have changed. A capture never does. */
export function watchTodaysPick(listener: () => void) {
  app.ledger.state.subscribe(({ phase, data }, before) => {
    if (phase !== before.phase || data.oneThings !== before.data.oneThings) listener();
  });
  app.clock.minute.subscribe(({ today }, before) => {
    if (today !== before.today) listener();
  });
  app.locale.formats.subscribe(listener);
}

/** "Delete all data" waits for `clear`, and says so if it fails. */
export const onDeleteAll = (clear: () => Promise<void>) => void app.outsideCopies.add(clear);
