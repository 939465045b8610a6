import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { SortedScreen } from "@/screens/SortedScreen";

export default function SortedRoute() {
  return (
    <WhenLoaded>
      <SortedScreen />
    </WhenLoaded>
  );
}
