import { RouteScreen } from "@/screens/RouteScreen";

export default function SortedRoute() {
  return <RouteScreen>{({ SparkListScreen }) => <SparkListScreen name="sorted" />}</RouteScreen>;
}
