import { RouteScreen } from "@/screens/RouteScreen";

export default function PickRoute() {
  return <RouteScreen>{({ PickScreen }) => <PickScreen />}</RouteScreen>;
}
