import { WhenLoaded } from "@/components/shell/AppShell";
import { KeepersScreen } from "@/screens/KeepersScreen";

export default function KeepersRoute() {
  return (
    <WhenLoaded>
      <KeepersScreen />
    </WhenLoaded>
  );
}
