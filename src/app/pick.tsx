import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { PickScreen } from "@/screens/PickScreen";

export default function PickRoute() {
  return (
    <WhenLoaded>
      <PickScreen />
    </WhenLoaded>
  );
}
