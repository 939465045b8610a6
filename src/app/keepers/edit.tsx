import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/AppShell";
import { KeeperEditorScreen } from "@/screens/KeeperEditorScreen";

export default function KeeperEditorRoute() {
  return (
    <WhenLoaded>
      <Edited table="keepers" editor={KeeperEditorScreen} />
    </WhenLoaded>
  );
}
