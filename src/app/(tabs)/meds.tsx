import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { MedsScreen } from "@/screens/MedsScreen";

export default function MedsRoute() {
  return (
    <WhenLoaded>
      <MedsScreen />
    </WhenLoaded>
  );
}
