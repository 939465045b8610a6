import { RouteScreen } from "@/screens/RouteScreen";

export default function KeepersRoute() {
  return <RouteScreen>{({ KeepersScreen }) => <KeepersScreen />}</RouteScreen>;
}
