import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function RoutineEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ RoutineEditorScreen }) => <Edited table="routines" editor={RoutineEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
