import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/AppShell";
import { RoutineEditorScreen } from "@/screens/RoutineEditorScreen";

export default function RoutineEditorRoute() {
  return (
    <WhenLoaded>
      <Edited table="routines" editor={RoutineEditorScreen} />
    </WhenLoaded>
  );
}
