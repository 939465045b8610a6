import { AppShell, PlainStack, RouteWatcher } from "@/components/shell/AppShell";
import { usePhase } from "@/lib/store";
import { RecoveryScreen } from "@/screens/RecoveryScreen";

export { CrashScreen as ErrorBoundary } from "@/screens/CrashScreen";

const MODALS = ["pick", "dose", "routines/edit", "meds/edit", "keepers/edit"];

export default function RootLayout() {
  const phase = usePhase();
  return (
    <AppShell>
      {phase === "loading" || phase === "ready" ? (
        <>
          <PlainStack modals={MODALS} />
          <RouteWatcher />
        </>
      ) : (
        <RecoveryScreen cause={phase} />
      )}
    </AppShell>
  );
}
