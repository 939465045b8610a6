import { createApp, type App } from "./app";
import type { Device } from "./device";

/** What a screen may do. The ledger and the device stay inside the store. */
const actionsOf = ({ device, drafts, capture, toasts, reminders, ...app }: App) => ({
  capture: { text: capture.text, type: capture.type, submit: capture.submit, offer: capture.offer },
  sparks: app.sparks,
  links: app.links,
  drafts: { keep: drafts.keep, discard: drafts.discard, sayIfKept: drafts.sayIfKept },
  oneThing: app.oneThing,
  routines: app.routines,
  meds: app.meds,
  keepers: app.keepers,
  chooseLanguage: app.chooseLanguage,
  toasts: { hide: toasts.hide, hold: toasts.hold, hideLater: toasts.hideLater },
  reminders: {
    retry: () => reminders.sync(),
    askPermission: reminders.askPermission,
    openSettings: app.openSystemSettings,
  },
  shell: {
    enterFront: app.enterFront,
    leaveFront: app.leaveFront,
    receive: app.receive,
    tookFocus: () => capture.state.setState({ wantsFocus: false }),
    tookLink: () => app.tappedLink.setState(null),
    setScreen: device.crashes.setScreen,
    reportCrash: (error: unknown) => device.crashes.report("render", error),
    watchConnection: device.watchConnection,
    requestAd: device.ads.request,
  },
  endUndo: app.ledger.endUndo,
  dismissDamage: app.damage.dismiss,
  announce: device.feedback.announce,
  newId: device.newId,
});

/** The one app, shared by the screens, the widget and notification events. */
export let app: App;
export let actions: ReturnType<typeof actionsOf>;

export function launch(device: Device) {
  app = createApp(device);
  actions = actionsOf(app);
}
