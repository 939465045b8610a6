import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback, useRef } from "react";

/**
 * Leaves this screen, for `fallback` if a link opened it with nothing behind it. Once another
 * screen is in front it does nothing, so a slow save never closes the wrong one.
 */
export function useLeave(fallback: Href) {
  const isInView = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isInView.current = true;
      return () => void (isInView.current = false);
    }, []),
  );
  return () => {
    if (!isInView.current) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  };
}
