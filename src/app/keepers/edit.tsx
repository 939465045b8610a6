import { EditorRoute } from "@/components/forms/EditorRoute";
import { RouteScreen } from "@/screens/RouteScreen";

export default function KeeperEditorRoute() {
  return (
    <RouteScreen>
      {({ KeeperEditorScreen }) => <EditorRoute table="keepers" editor={KeeperEditorScreen} />}
    </RouteScreen>
  );
}
