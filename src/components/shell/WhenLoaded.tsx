import type { ReactNode } from "react";

import { usePhase } from "@/lib/store";

/** Only Home shows before the data has loaded, so that capture never waits. */
export const WhenLoaded = ({ children }: { children: ReactNode }) =>
  usePhase() === "ready" ? children : null;
