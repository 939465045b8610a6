import { WhenLoaded } from "@/components/shell/AppShell";
import { InboxScreen } from "@/screens/InboxScreen";

export default function InboxRoute() {
  return (
    <WhenLoaded>
      <InboxScreen />
    </WhenLoaded>
  );
}
