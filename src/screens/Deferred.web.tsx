import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { chunk } from "@/components/platform/chunk";

import type { DeferredScreens } from "./Deferred";

const useScreens = chunk(() => import("./deferred-screens"));

export function Deferred({ children }: { children: (screens: DeferredScreens) => ReactNode }) {
  const screens = useScreens({ isNeeded: useIsFocused() });
  return screens && children(screens);
}
