import type { ReactNode } from "react";

import * as screens from "./deferred-screens";

export type DeferredScreens = typeof screens;

// A phone has them in its one bundle, where a module runs only when it is first used.
export const Deferred = ({ children }: { children: (screens: DeferredScreens) => ReactNode }) =>
  children(screens);
