import { EditorRoute } from "@/components/forms/EditorRoute";
import { RouteScreen } from "@/screens/RouteScreen";

export default function MedEditorRoute() {
  return (
    <RouteScreen>
      {({ MedEditorScreen }) => <EditorRoute table="meds" editor={MedEditorScreen} />}
    </RouteScreen>
  );
}
