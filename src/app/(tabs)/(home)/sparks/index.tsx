import { useLocalSearchParams } from "expo-router";

import { RouteScreen } from "@/screens/RouteScreen";

export default function InboxRoute() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  return <RouteScreen>{({ InboxScreen }) => <InboxScreen key={open} openOn={open} />}</RouteScreen>;
}
