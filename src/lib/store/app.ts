import { createStore } from "zustand/vanilla";

import { accept } from "../rules/data";
import { readIncoming } from "../rules/incoming";
import { createWriter } from "../storage/writer";
import { sayMedsUnreadable } from "./apply-plan";
import { createCapture } from "./capture";
import { createClock } from "./clock";
import { createDamageNotice } from "./damage";
import type { Device } from "./device";
import { createDrafts } from "./drafts";
import { keeperActions } from "./keeper-actions";
import { t } from "./language";
import { createLedger } from "./ledger";
import { createLifecycle } from "./lifecycle";
import { linkActions } from "./link-actions";
import { createLocale } from "./locale";
import { medActions } from "./med-actions";
import { oneThingActions } from "./one-thing-actions";
import { createReminderSync } from "./reminder-sync";
import { routineActions } from "./routine-actions";
import { sparkActions } from "./spark-actions";
import { createToasts } from "./toasts";

/** The whole app without its screens. Creating it starts loading. */
export function createApp(device: Device) {
  const writer = createWriter(device.disk);
  const toasts = createToasts(device.feedback);
  const clock = createClock(device);
  const ledger = createLedger(device, writer, toasts, clock);
  const locale = createLocale(device, ledger, clock);
  const lifecycle = createLifecycle(clock, ledger);
  const drafts = createDrafts(device.disk, writer, ledger, toasts);
  const capture = createCapture(device, drafts, ledger);
  const damage = createDamageNotice(ledger);
  const reminders = createReminderSync(device, ledger, clock, locale);
  /** The route of a tapped notification or link, until the router takes it. */
  const tappedLink = createStore<string | null>(() => null);
  let turn: Promise<void> | undefined;
  let hasBeenInFront = false;

  const reportFault = (error: unknown) => device.crashes.report("reminders", error);

  /** Words that came with a link belong in the field of the copy that is running. */
  async function standBy() {
    ledger.state.setState({ phase: "inAnotherTab" });
    const text = capture.takeBack();
    if (!text) return;
    await device.otherCopies.handOver(text);
    capture.type("");
    toasts.show({ title: t("recovery.handedOver"), detail: text });
  }

  const load = () =>
    ledger.load(async () => {
      await (turn ??= device.otherCopies.waitForTurn(standBy, capture.offer));
      return drafts.load();
    });

  function open(link: string | undefined) {
    // A tap can come before the app is in front, and a repeat's link is read by the clock.
    clock.refresh();
    // One that only asks to open the app has done its job, and must not close an editor.
    if (link && link !== "/") tappedLink.setState(link);
  }

  /** Another app wrote the share, and one that cannot be read must not stop the rest of an open. */
  function receive() {
    try {
      const { capture: words, route } = readIncoming(device.takeIncoming());
      if (words !== undefined) capture.offer(words);
      if (route) open(route);
    } catch (error) {
      device.crashes.report("load", error);
    }
  }

  /** Unreadable data must not read as "no meds", so then the alarms stay as they are. */
  async function inBackground(work: () => Promise<void>) {
    await load();
    if (ledger.state.getState().phase !== "ready")
      return sayMedsUnreadable(device.reminders, device.now()).catch(reportFault);
    await lifecycle.catchUp();
    await work();
  }

  const syncInBackground = () => inBackground(reminders.sync);

  device.reminders.listen({
    tapped: open,
    delivered: (fireAt) => inBackground(() => reminders.afterDelivery(fireAt)),
    dismissed: syncInBackground,
  });
  device.onBackgroundWake(syncInBackground).catch(reportFault);
  receive();
  const loaded = load();
  void capture.resume();

  return {
    device,
    ledger,
    toasts,
    drafts,
    damage,
    capture,
    catchUp: lifecycle.catchUp,
    clock,
    locale,
    reminders,
    tappedLink,
    loaded,
    load,
    receive,
    syncInBackground,
    /** Each clears something outside the app that shows the user's words. */
    outsideCopies: new Set<() => Promise<void>>(),
    sparks: sparkActions({ ledger, drafts, toasts, locale, reminders }),
    links: linkActions(device, toasts),
    oneThing: oneThingActions(ledger),
    routines: routineActions(ledger),
    meds: medActions(ledger, locale, reminders),
    keepers: keeperActions(ledger, reminders),

    chooseLanguage: (locale: string) => ledger.act(() => accept({ settings: { locale } })),

    async openSystemSettings(page: "notifications" | "exactAlarms") {
      if (!(await device.reminders.openSettings(page)))
        toasts.show({ title: t("access.browserHelp") });
    },

    /** On launch and on resume. */
    async enterFront() {
      const isColdStart = !hasBeenInFront;
      hasBeenInFront = true;
      if (isColdStart) device.reminders.launchLink().then(open, reportFault);
      receive();
      locale.refresh();
      await Promise.all([
        lifecycle.enterFront(),
        damage.tell(),
        reminders.sync({ rearm: isColdStart }),
      ]);
    },

    leaveFront() {
      lifecycle.leaveFront();
      void drafts.retry();
    },
  };
}

export type App = ReturnType<typeof createApp>;
