import { RouteScreen } from "@/screens/RouteScreen";

export default function MedsRoute() {
  return <RouteScreen>{({ MedsScreen }) => <MedsScreen />}</RouteScreen>;
}
