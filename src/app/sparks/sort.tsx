import { RouteScreen } from "@/screens/RouteScreen";

export default function SortRoute() {
  return <RouteScreen>{({ SortScreen }) => <SortScreen />}</RouteScreen>;
}
