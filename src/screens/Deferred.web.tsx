import type { ReactNode } from "react";

import { chunk } from "@/components/platform/chunk";

import type { DeferredScreens } from "./Deferred";

const { preload, useChunk } = chunk(() => import("./deferred-screens"));

export const preloadScreens = preload;

export function Deferred({ children }: { children: (screens: DeferredScreens) => ReactNode }) {
  const { module: screens, error } = useChunk();
  // The error screen offers "Try again".
  if (error) throw error;
  return screens && children(screens);
}
