import { useIsFocused } from "expo-router";
import { useState } from "react";

/** What `value` was as the screen first came into view. A preloaded screen has none until then. */
export function useOnOpening<T>(value: T): T | undefined {
  const isInView = useIsFocused();
  const [opening, setOpening] = useState(isInView ? { value } : undefined);
  if (isInView && !opening) setOpening({ value });
  return opening?.value;
}
