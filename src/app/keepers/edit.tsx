import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function KeeperEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ KeeperEditorScreen }) => <Edited table="keepers" editor={KeeperEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
