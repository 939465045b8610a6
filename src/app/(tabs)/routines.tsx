import { RouteScreen } from "@/screens/RouteScreen";

export default function RoutinesRoute() {
  return <RouteScreen>{({ RoutinesScreen }) => <RoutinesScreen />}</RouteScreen>;
}
