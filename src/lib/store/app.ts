import { createStore } from "zustand/vanilla";

import { accept } from "../rules/data";
import { createWriter } from "../storage/disk";
import { keeperActions, medActions, oneThingActions, routineActions } from "./actions";
import { createCapture } from "./capture";
import type { Device } from "./device";
import { t } from "./language";
import { createLedger } from "./ledger";
import { createPresence } from "./presence";
import { createReminderSync } from "./reminder-sync";
import { createRewording } from "./rewording";
import { sparkActions } from "./spark-actions";
import { createToasts } from "./toasts";

/** The whole app without its screens. Creating it starts loading. */
export function createApp(device: Device) {
  const writer = createWriter(device.disk);
  const toasts = createToasts(device.feedback);
  // Asking the system for the zone is slow, so actions use the one that the screens have.
  const ledger = createLedger(
    device,
    writer,
    toasts,
    (): string => presence.moment.getState().zone,
  );
  const capture = createCapture(device, writer, ledger);
  const rewording = createRewording(ledger, toasts);
  const presence = createPresence(device, ledger);
  const reminders = createReminderSync(device, ledger, presence);
  /** The route of a tapped notification, until the router takes it. */
  const tappedLink = createStore<string | null>(() => null);
  let soleWriter: Promise<void> | undefined;
  let hasBeenInFront = false;

  const load = () =>
    ledger.load(async () => {
      await (soleWriter ??= device.becomeSoleWriter(() =>
        ledger.state.setState({ phase: "inAnotherTab" }),
      ));
      await capture.load();
    });

  const open = (link: string | undefined) => link && tappedLink.setState(link);

  device.reminders.listen({
    tapped: open,
    async changed() {
      await load();
      // Unreadable data must not read as "no meds", so the alarms stay as they are.
      if (ledger.state.getState().phase === "ready") await reminders.sync();
    },
  });
  const loaded = load();
  void capture.resume();

  return {
    device,
    ledger,
    toasts,
    capture,
    presence,
    reminders,
    tappedLink,
    loaded,
    load,
    sparks: sparkActions(ledger, toasts),
    rewording,
    oneThing: oneThingActions(ledger),
    routines: routineActions(ledger),
    meds: medActions(ledger, reminders),
    keepers: keeperActions(ledger, reminders),

    chooseLanguage: (locale: string) => ledger.act(() => accept({ settings: { locale } })),

    async openSystemSettings(page: "notifications" | "exactAlarms") {
      if (!(await device.reminders.openSettings(page)))
        toasts.show({ title: t("access.browserHelp") });
    },

    /** On launch and on resume. Work in the background is not an open. */
    async enterFront() {
      const isColdStart = !hasBeenInFront;
      hasBeenInFront = true;
      if (isColdStart)
        device.reminders
          .launchLink()
          .then(open, (error) => device.crashes.report("reminders", error));
      await Promise.all([presence.enter(), reminders.sync({ rearm: isColdStart })]);
    },

    leaveFront() {
      presence.leave();
      rewording.keep();
      void capture.keepIfUnwritten();
    },
  };
}

export type App = ReturnType<typeof createApp>;
