import {
  DarkTheme,
  DefaultTheme,
  router,
  Stack,
  ThemeProvider,
  useSegments,
  type Href,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { AppState, View } from "react-native";
import { useStore } from "zustand";

import { app, usePhase } from "@/lib/store";
import { usePalette, useScheme } from "@/theme";

import { useReducedMotion, watchReducedMotion } from "../motion";
import { useSurfaces } from "../surfaces";
import { TapShield } from "../TapShield";
import { TOUCH_WATCH } from "./touches";

function watchAppState() {
  const { enterFront, leaveFront } = app;
  if (AppState.currentState !== "background") void enterFront();
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void enterFront();
    if (state === "background") leaveFront();
  });
  return () => {
    subscription?.remove();
    leaveFront();
  };
}

export function AppShell({ children }: { children: ReactNode }) {
  const surfaces = useSurfaces();
  const { page } = usePalette();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  useEffect(() => watchAppState(), []);
  useEffect(() => watchReducedMotion(), []);
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <StatusBar style="auto" />
      <View style={surfaces.fill} {...TOUCH_WATCH}>
        {children}
        <TapShield />
      </View>
    </ThemeProvider>
  );
}

/** A stack of screens that draw their own bars. Those named in `modals` cover the whole app. */
export function PlainStack({ modals = [] }: { modals?: string[] }) {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation,
        presentation: modals.includes(route.name) ? "fullScreenModal" : "card",
      })}
    />
  );
}

/** Opens what a tapped notification names, and tells crash reports which screen is showing. */
export function RouteWatcher() {
  const link = useStore(app.tappedLink);
  const isReady = usePhase() === "ready";
  const screen = useSegments().join("/");

  useEffect(() => app.device.crashes.setScreen(screen), [screen]);

  useEffect(() => {
    if (!link || !isReady) return;
    app.tappedLink.setState(null);
    // The notice that asks to open the app has done its job, and must not close an editor.
    if (link !== "/") router.navigate(link as Href);
  }, [link, isReady]);

  return null;
}

/** Only Home shows before the data has loaded, so that capture never waits. */
export const WhenLoaded = ({ children }: { children: ReactNode }) =>
  usePhase() === "ready" ? children : null;
