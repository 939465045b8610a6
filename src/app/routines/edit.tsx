import { EditorRoute } from "@/components/forms/EditorRoute";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function RoutineEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ RoutineEditorScreen }) => <EditorRoute table="routines" editor={RoutineEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
