/* eslint-disable @typescript-eslint/no-require-imports -- mock factories run before imports */
import { AppRegistry, NativeModules } from "react-native";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useAnimatedRef: () =>
    require("react").useState(() => Object.assign(() => {}, { current: null }))[0],
  useComposedEventHandler: () => () => {},
  useFrameCallback: () => ({ setActive() {} }),
}));
// Metro takes this from source, where its worklets can be found.
jest.mock("react-native-gesture-handler", () => require("react-native-gesture-handler/src"));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native/Libraries/Modal/Modal", () => require("./FakeModal"));

jest.mock(
  "../../node_modules/expo-linking/build/ExpoLinking",
  () => require("./fake-intents").ExpoLinking,
);
jest.mock(
  "../../node_modules/expo-sharing/build/SharingNativeModule",
  () => require("./fake-intents").ExpoSharing,
);

// The Android pickers look for their native halves on import.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"])
  NativeModules[`RNC${name}`] = {};

// The libraries keep these objects for good, so each test's doubles are assigned into them.
NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 34, addListener() {}, removeListeners() {} };
NativeModules.AndroidWidget = {};

export const headlessTasks = new Map<string, () => (event: unknown) => Promise<void>>();
AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);

/** The tasks that the app has defined, and how often it has asked the system to run each. */
export const mockTasks = {
  defined: new Map<string, () => Promise<unknown>>(),
  registered: new Map<string, object>(),
};
jest.mock("expo-task-manager", () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockTasks.defined.set(name, task),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name: string, options: object) =>
    void mockTasks.registered.set(name, options),
}));

// Jest's fake timers would hold an idle callback until the clock moved.
Object.defineProperty(globalThis, "requestIdleCallback", {
  get: () => (run: () => void) => run(),
  set() {},
  configurable: true,
});
