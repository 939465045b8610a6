import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function MedEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ MedEditorScreen }) => <Edited table="meds" editor={MedEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
