import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function SortRoute() {
  return (
    <WhenLoaded>
      <Deferred>{({ SortScreen }) => <SortScreen />}</Deferred>
    </WhenLoaded>
  );
}
