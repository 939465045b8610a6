import { useEffect, useState } from "react";

/**
 * The hook for code that a browser fetches once the app is up. Unlike `lazy`, it adds no Suspense
 * delay, and tries again after a failed load. Only one that `isNeeded` fails to the error screen.
 */
export function chunk<T>(fetchModule: () => Promise<T>) {
  let loaded: T | undefined;
  const load = async () => (loaded ??= await fetchModule());

  return function useChunk({ isNeeded = false } = {}) {
    const [{ module, error }, setState] = useState<{ module?: T; error?: unknown }>({
      module: loaded,
    });
    useEffect(() => {
      if (module) return;
      load().then(
        (module) => setState({ module }),
        (error) => isNeeded && setState({ error }),
      );
    }, [module, isNeeded]);
    if (error) throw error;
    return module;
  };
}
