import { Stack } from "expo-router";

import { useReducedMotion } from "../motion";

/** A stack of screens that draw their own bars. Those named in `modals` cover the whole app. */
export function PlainStack({ modals = [] }: { modals?: string[] }) {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation,
        // On iOS an explicit "card" would open behind a modal.
        presentation: modals.includes(route.name) ? "fullScreenModal" : undefined,
      })}
    />
  );
}
