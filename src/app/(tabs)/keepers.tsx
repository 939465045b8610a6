import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { KeepersScreen } from "@/screens/KeepersScreen";

export default function KeepersRoute() {
  return (
    <WhenLoaded>
      <KeepersScreen />
    </WhenLoaded>
  );
}
