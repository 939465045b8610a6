import { useEffect } from "react";

import { preloadWordReaders } from "@/components/platform/word-readers";
import { AppShell } from "@/components/shell/AppShell";
import { PlainStack } from "@/components/shell/PlainStack";
import { Providers } from "@/components/shell/Providers";
import { RouteWatcher } from "@/components/shell/RouteWatcher";
import { usePhase } from "@/lib/store";
import { Deferred } from "@/screens/Deferred";

export { CrashScreen as ErrorBoundary } from "@/screens/CrashScreen";

const MODALS = ["pick", "dose", "routines/edit", "meds/edit", "keepers/edit"];

export default function RootLayout() {
  const phase = usePhase();
  useEffect(() => preloadWordReaders(), []);
  return (
    <Providers>
      <AppShell>
        {phase === "loading" || phase === "ready" ? (
          <>
            <PlainStack modals={MODALS} />
            <RouteWatcher />
          </>
        ) : (
          <Deferred>{({ RecoveryScreen }) => <RecoveryScreen cause={phase} />}</Deferred>
        )}
      </AppShell>
    </Providers>
  );
}
