import { useLocalSearchParams } from "expo-router";

import { RouteScreen } from "@/screens/RouteScreen";

export default function KeeperRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RouteScreen>{({ KeeperScreen }) => <KeeperScreen id={id} />}</RouteScreen>;
}
