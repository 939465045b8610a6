import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

export const PlatformRoot = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);
