import type * as Linking from "expo-linking";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState, Platform, type AppStateStatus, type EmitterSubscription } from "react-native";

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
const stateListeners = new Set<(state: AppStateStatus) => void>();
const linkListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock<typeof Linking>("expo-linking"), "addEventListener")
    .mockImplementation((_, listener) => {
      linkListeners.add(listener);
      return { remove: () => void linkListeners.delete(listener) } as EmitterSubscription;
    });
  view = undefined;
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return { remove: () => void stateListeners.delete(listener) };
  });
});

/** Starts the real routes on this phone. An app that was running is killed first. */
export async function openApp(phone: Phone, path = "/") {
  const device = phone.device();
  view?.unmount();
  launch(device);
  view = renderRouter("src/app", { initialUrl: path });
  await pass();
}

export async function moveApp(state: AppStateStatus) {
  act(() => stateListeners.forEach((listener) => listener(state)));
  await pass();
}

/** A link that reaches the running app. */
export async function openLink(url: string) {
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
  await pass();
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
