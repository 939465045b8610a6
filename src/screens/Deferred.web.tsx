import { useEffect, useState, type ReactNode } from "react";

import type { FormScreens } from "./Deferred";

const AFTER_START_MS = 1500;

let loaded: FormScreens | undefined;
const load = async () => (loaded ??= await import("./form-screens"));

/** Loads the form screens once the app is up: starting stays quick, and they open without a wait. */
export function preloadFormScreens() {
  const timer = setTimeout(() => load().catch(() => undefined), AFTER_START_MS);
  return () => clearTimeout(timer);
}

/** Unlike `lazy`, this tries again after a failed load and adds no Suspense delay. */
export function Deferred({ children }: { children: (screens: FormScreens) => ReactNode }) {
  const [screens, setScreens] = useState(loaded);

  useEffect(() => {
    // An error thrown from an update reaches the error screen, which offers "Try again".
    load().then(setScreens, (error) =>
      setScreens(() => {
        throw error;
      }),
    );
  }, []);

  return screens && children(screens);
}
