import { EditorRoute } from "@/components/forms/EditorRoute";
import { RouteScreen } from "@/screens/RouteScreen";

export default function RoutineEditorRoute() {
  return (
    <RouteScreen>
      {({ RoutineEditorScreen }) => <EditorRoute table="routines" editor={RoutineEditorScreen} />}
    </RouteScreen>
  );
}
