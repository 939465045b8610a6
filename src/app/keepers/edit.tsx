import { EditorRoute } from "@/components/forms/EditorRoute";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function KeeperEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ KeeperEditorScreen }) => <EditorRoute table="keepers" editor={KeeperEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
