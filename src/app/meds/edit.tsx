import { Edited } from "@/components/forms/Edited";
import { WhenLoaded } from "@/components/shell/AppShell";
import { MedEditorScreen } from "@/screens/MedEditorScreen";

export default function MedEditorRoute() {
  return (
    <WhenLoaded>
      <Edited table="meds" editor={MedEditorScreen} />
    </WhenLoaded>
  );
}
