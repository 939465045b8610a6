import { useEffect, useState } from "react";

const AFTER_START_MS = 1000;

/**
 * Code that a browser fetches once the app is up: starting stays quick, and it is there before it
 * is needed. Unlike `lazy`, this tries again after a failed load and adds no Suspense delay.
 */
export function chunk<T>(fetchModule: () => Promise<T>) {
  let loaded: T | undefined;
  const load = async () => (loaded ??= await fetchModule());

  function preload() {
    const timer = setTimeout(
      () => navigator.onLine && load().catch(() => undefined),
      AFTER_START_MS,
    );
    return () => clearTimeout(timer);
  }

  function useChunk() {
    const [state, setState] = useState<{ module?: T; error?: unknown }>({ module: loaded });
    useEffect(() => {
      if (state.module || state.error) return;
      load().then(
        (module) => setState({ module }),
        (error) => setState({ error }),
      );
    }, [state]);
    return state;
  }

  return { preload, useChunk };
}
