import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function SettingsRoute() {
  return (
    <WhenLoaded>
      <Deferred>{({ SettingsScreen }) => <SettingsScreen />}</Deferred>
    </WhenLoaded>
  );
}
