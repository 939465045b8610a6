import { useLocalSearchParams } from "expo-router";

import { RouteScreen } from "@/screens/RouteScreen";

export default function RunRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen>{({ RunScreen }) => <RunScreen id={id} />}</RouteScreen>;
}
