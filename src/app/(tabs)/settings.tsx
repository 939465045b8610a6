import { WhenLoaded } from "@/components/shell/AppShell";
import { SettingsScreen } from "@/screens/SettingsScreen";

export default function SettingsRoute() {
  return (
    <WhenLoaded>
      <SettingsScreen />
    </WhenLoaded>
  );
}
