import { useEffect, useEffectEvent } from "react";

/**
 * Holds up the browser's Back, for which the router resets its state and asks no nested screen.
 * Where the browser does not allow that, the screen closes with its draft kept.
 */
export function useBrowserBack(isHeld: boolean, onBack: () => void) {
  const hold = useEffectEvent((event: NavigateEvent) => {
    if (!isHeld || event.navigationType !== "traverse" || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    globalThis.navigation?.addEventListener("navigate", hold);
    return () => globalThis.navigation?.removeEventListener("navigate", hold);
  }, []);
}
