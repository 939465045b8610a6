import { WhenLoaded } from "@/components/shell/AppShell";
import { SortedScreen } from "@/screens/SortedScreen";

export default function SortedRoute() {
  return (
    <WhenLoaded>
      <SortedScreen />
    </WhenLoaded>
  );
}
