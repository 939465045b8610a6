import { useEffect, type ReactNode } from "react";
import { enableScreens } from "react-native-screens";

import { useFormats } from "@/lib/store";

// Otherwise a tab that is out of view stays in reach of the keyboard.
enableScreens();

export function PlatformRoot({ children }: { children: ReactNode }) {
  const { tag } = useFormats();
  useEffect(() => document.documentElement.setAttribute("lang", tag), [tag]);
  return children;
}
