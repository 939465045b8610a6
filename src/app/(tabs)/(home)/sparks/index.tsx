import { useLocalSearchParams } from "expo-router";

import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { InboxScreen } from "@/screens/InboxScreen";

export default function InboxRoute() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  return (
    <WhenLoaded>
      <InboxScreen key={open} openOn={open} />
    </WhenLoaded>
  );
}
