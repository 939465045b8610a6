import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { SparkListScreen } from "@/screens/SparkListScreen";

export default function AsideRoute() {
  return (
    <WhenLoaded>
      <SparkListScreen name="aside" />
    </WhenLoaded>
  );
}
