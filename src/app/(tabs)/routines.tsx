import { WhenLoaded } from "@/components/shell/AppShell";
import { RoutinesScreen } from "@/screens/RoutinesScreen";

export default function RoutinesRoute() {
  return (
    <WhenLoaded>
      <RoutinesScreen />
    </WhenLoaded>
  );
}
