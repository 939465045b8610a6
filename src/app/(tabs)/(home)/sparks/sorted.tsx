import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { SparkListScreen } from "@/screens/SparkListScreen";

export default function SortedRoute() {
  return (
    <WhenLoaded>
      <SparkListScreen name="sorted" />
    </WhenLoaded>
  );
}
