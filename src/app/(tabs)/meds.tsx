import { WhenLoaded } from "@/components/shell/AppShell";
import { MedsScreen } from "@/screens/MedsScreen";

export default function MedsRoute() {
  return (
    <WhenLoaded>
      <MedsScreen />
    </WhenLoaded>
  );
}
