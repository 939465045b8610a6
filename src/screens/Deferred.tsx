import type { ReactNode } from "react";

import * as screens from "./form-screens";

export type FormScreens = typeof screens;

// A phone has them in its one bundle, where a module runs only when it is first used.
export const Deferred = ({ children }: { children: (screens: FormScreens) => ReactNode }) =>
  children(screens);

export const preloadFormScreens = () => () => {};
