import { WhenLoaded } from "@/components/shell/AppShell";
import { PickScreen } from "@/screens/PickScreen";

export default function PickRoute() {
  return (
    <WhenLoaded>
      <PickScreen />
    </WhenLoaded>
  );
}
