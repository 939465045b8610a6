import { RouteScreen } from "@/screens/RouteScreen";

export default function AsideRoute() {
  return <RouteScreen>{({ SparkListScreen }) => <SparkListScreen name="aside" />}</RouteScreen>;
}
