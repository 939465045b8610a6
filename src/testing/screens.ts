import type * as Linking from "expo-linking";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import {
  AppState,
  Platform,
  type AppStateEvent,
  type AppStateStatus,
  type EmitterSubscription,
} from "react-native";

import type { Backup } from "@/lib/storage/backup";
import { app, launch } from "@/lib/store/running";

import { Phone, settle } from "./phone";
import { rowsOf } from "./world";

export const phoneWith = (parts?: Partial<Backup>) => {
  const phone = new Phone(Platform.OS as "android" | "ios");
  return parts ? phone.holding(parts) : phone;
};

/** Lets saves finish and screens follow, and `ms` of the clock pass. */
export const pass = (ms = 0) =>
  act(async () => {
    await settle();
    await jest.advanceTimersByTimeAsync(ms);
    await settle();
  });

let view: { unmount(): void } | undefined;
let running: Phone;
const stateListeners = new Set<{ event: AppStateEvent; listener(state: AppStateStatus): void }>();
const linkListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  const linking = jest.requireMock<typeof Linking>("expo-linking");
  jest.spyOn(linking, "createURL").mockImplementation((path) => `dailydo://${path}`);
  jest.spyOn(linking, "addEventListener").mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => void linkListeners.delete(listener) } as EmitterSubscription;
  });
  view = undefined;
  jest.spyOn(AppState, "addEventListener").mockImplementation((event, listener) => {
    const entry = { event, listener };
    stateListeners.add(entry);
    return { remove: () => void stateListeners.delete(entry) };
  });
});

export function closeScreens() {
  view?.unmount();
  view = undefined;
}

/** Starts the store on this phone, with no screens. An app that was running is killed first. */
export function startProcess(phone: Phone) {
  const device = phone.device();
  closeScreens();
  stateListeners.clear();
  running = phone;
  launch(device);
}

/** With no `path`, the router asks the system what the app was started with. */
export async function showScreens(path?: string) {
  view = renderRouter("src/app", { initialUrl: path ?? (null as never) });
  await pass();
}

/** Starts the real routes on this phone, in a new process. */
export async function openApp(phone: Phone, path = "/") {
  startProcess(phone);
  await showScreens(path);
}

function emitState(name: AppStateEvent, state: AppStateStatus) {
  act(() => stateListeners.forEach(({ event, listener }) => event === name && listener(state)));
}

export async function moveApp(state: AppStateStatus) {
  emitState("change", state);
  await pass();
}

/** Android reports the window's focus apart from the app's state. */
export const moveWindow = (event: "focus" | "blur") => emitState(event, "active");

/** React Native's event for a link, without what Expo's native modules do with it. */
export async function emitLink(url: string) {
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
  await pass();
}

/** A link that reaches the running app. */
export async function openLink(url: string) {
  running.incoming.push({ url });
  await emitLink(url);
}

const startingWith = (label: string) => new RegExp(`^${label}(?![a-z])`);

export const button = (label: string) =>
  screen.getAllByRole("button", { name: startingWith(label) })[0]!;

export async function press(label: string) {
  fireEvent.press(button(label));
  await pass();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export const pressEnter = (label: string, text: string) =>
  fireEvent(screen.getByLabelText(label), "submitEditing", { nativeEvent: { text } });

export const stored = () => rowsOf(app.ledger.data());
