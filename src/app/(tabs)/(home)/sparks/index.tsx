import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { InboxScreen } from "@/screens/InboxScreen";

export default function InboxRoute() {
  return (
    <WhenLoaded>
      <InboxScreen />
    </WhenLoaded>
  );
}
