import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { RoutinesScreen } from "@/screens/RoutinesScreen";

export default function RoutinesRoute() {
  return (
    <WhenLoaded>
      <RoutinesScreen />
    </WhenLoaded>
  );
}
