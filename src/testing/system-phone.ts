import { act } from "expo-router/testing-library";
import { Linking, NativeModules } from "react-native";

import { takeIncoming } from "@/lib/device/incoming";
import { systemFiles } from "@/lib/device/system-files";
import { app } from "@/lib/store/running";
import { registerWidget } from "@/widgets";

import { expo } from "../../app.json";
import { held, hold, type Intent } from "./fake-intents";
import { FakeLauncher } from "./fake-launcher";
import { headlessTasks } from "./native-mocks";
import { NotifeePhone, OS } from "./notifee-phone";
import {
  closeScreens,
  emitLink,
  moveApp,
  moveWindow,
  pass,
  showScreens,
  startProcess,
} from "./screens";

/** Stands for that plugin's Kotlin, which no test can run. */
const FORGETS_OLD_INTENT = expo.plugins.includes("./plugins/with-fresh-intent");

/**
 * A phone whose system starts and ends the app. The real adapters and the libraries' own JavaScript
 * run against doubles of their native halves, written from their source.
 */
export class SystemPhone extends NotifeePhone {
  readonly launcher = new FakeLauncher();
  /** What started the task that is in Recents. */
  private taskIntent: Intent | undefined;
  private hasScreens = false;

  constructor() {
    super();
    Object.assign(NativeModules.AndroidWidget, this.launcher.native);
  }

  override device() {
    return { ...super.device(), takeIncoming, files: systemFiles };
  }

  /** What `index.ts` does. */
  override async start() {
    startProcess(this);
    registerWidget();
    return (this.app = app);
  }

  /** The system needs the memory. The task stays in Recents. */
  endProcess() {
    this.disk.open();
    this.destroyScreens();
    this.kill();
    Object.assign(held, { url: undefined, sharedText: undefined });
  }

  /** Android can destroy the activity and leave the process. */
  destroyScreens() {
    closeScreens();
    this.hasScreens = false;
  }

  removeFromRecents() {
    this.endProcess();
    this.taskIntent = undefined;
  }

  /** Brings the app to the front: by its icon, or with a link or a share. */
  async launch(intent: Intent = {}) {
    if (this.hasScreens) {
      const url = hold(intent);
      if (url) await emitLink(url);
      await moveApp("active");
    } else {
      const restored = OS === "android" && this.taskIntent;
      const firstUrl = hold(!restored ? intent : FORGETS_OLD_INTENT ? {} : restored);
      jest.mocked(Linking.getInitialURL).mockResolvedValue(firstUrl ?? null);
      // The new intent comes before JavaScript listens, so React Native drops its event.
      if (restored) hold(intent);
      this.taskIntent ??= intent;
      if (!this.app) await this.start();
      this.hasScreens = true;
      await showScreens();
    }
    moveWindow("focus");
  }

  /** A launcher shortcut clears the task first. */
  async launchByShortcut() {
    this.destroyScreens();
    this.taskIntent = undefined;
    await this.launch({ url: "dailydo://?capture=" });
  }

  async leave() {
    moveWindow("blur");
    await moveApp("background");
  }

  async tapNotification(words: string) {
    const [id, notification] = [...this.system.displayed].find(([, { title, body }]) =>
      `${title} ${body}`.includes(words),
    )!;
    if (!this.hasScreens) this.system.initial = notification;
    this.system.tap(id);
    await act(() => this.handleEvents());
    await this.launch();
    this.system.initial = undefined;
  }

  /** Starts the widget's headless task, and the process for it if need be. */
  async runWidgetTask(widgetAction: string, click?: ReturnType<FakeLauncher["target"]>) {
    if (!this.app) await this.start();
    await headlessTasks.get("RNWidgetBackgroundTask")!()({
      ...this.launcher.info,
      widgetAction,
      clickAction: click?.clickAction,
      clickActionData: click && JSON.stringify(click.clickActionData),
    });
  }

  /** The same, with time passing for it to finish. */
  async widgetEvent(...event: Parameters<SystemPhone["runWidgetTask"]>) {
    await Promise.all([this.runWidgetTask(...event), pass(1000)]);
  }

  async addWidget() {
    this.launcher.hasWidget = true;
    await this.widgetEvent("WIDGET_ADDED");
  }

  async tapWidget(label: string) {
    const click = this.launcher.target(label)!;
    if (click.clickAction.startsWith("OPEN_"))
      await this.launch({ url: click.clickActionData.uri });
    else await this.widgetEvent("WIDGET_CLICK", click);
  }
}
