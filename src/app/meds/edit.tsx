import { EditorRoute } from "@/components/forms/EditorRoute";
import { WhenLoaded } from "@/components/shell/WhenLoaded";
import { Deferred } from "@/screens/Deferred";

export default function MedEditorRoute() {
  return (
    <WhenLoaded>
      <Deferred>
        {({ MedEditorScreen }) => <EditorRoute table="meds" editor={MedEditorScreen} />}
      </Deferred>
    </WhenLoaded>
  );
}
