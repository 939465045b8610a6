import { AccessibilityInfo, type HostInstance, type TextInput } from "react-native";

import { MOTION_MS } from "@/theme";

export const focusAtEnd = (field: TextInput | null) => field?.focus();

/** Moves the screen reader to a view, once a closing sheet has let go of it. */
export function focusSoon(find: () => HostInstance | null | undefined) {
  setTimeout(() => {
    const view = find();
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  }, MOTION_MS);
}

export const focusMounted = (view: HostInstance) => focusSoon(() => view);
