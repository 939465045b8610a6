import { AccessibilityInfo, type HostInstance } from "react-native";

import { MOTION_MS } from "@/theme";

/** Moves the screen reader to a view, once a closing sheet has let go of it. */
export function focusSoon(find: () => HostInstance | null | undefined) {
  setTimeout(() => {
    const view = find();
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  }, MOTION_MS);
}
