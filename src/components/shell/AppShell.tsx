import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useDeferredValue, useEffect, type ReactNode } from "react";
import { AppState, View } from "react-native";

import { actions } from "@/lib/store";
import { usePalette, useScheme } from "@/theme";

import { watchReducedMotion } from "../motion";
import { useSurfaces } from "../surfaces";
import { TOUCH_WATCH } from "./touches";

function watchAppState() {
  const { enterFront, leaveFront } = actions.shell;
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
  // Catching up and syncing reminders wait for the first frame.
  const isDrawn = useDeferredValue(true, false);
  useEffect(() => (isDrawn ? watchAppState() : undefined), [isDrawn]);
  useEffect(() => watchReducedMotion(), []);
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <StatusBar style="auto" />
      <View style={surfaces.fill} {...TOUCH_WATCH}>
        {children}
      </View>
    </ThemeProvider>
  );
}
