import type { Dose } from "@/lib/rules/doses";
import { useFormats } from "@/lib/store";
import { themed } from "@/theme";

import { Icon } from "../Icon";
import { useSurfaces } from "../surfaces";
import { Tap } from "../Tap";
import { Text } from "../Text";
import { openDose, useDoseWords } from "./dose-words";

function iconOf({ log }: Dose) {
  if (log?.status === "taken") return "checkmark-circle";
  return log?.status === "skipped" ? "remove-circle-outline" : "ellipse-outline";
}

export function DoseRow({ dose, isDue }: { dose: Dose; isDue?: boolean }) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const formats = useFormats();
  const words = useDoseWords();
  return (
    <Tap
      testID="dose-row"
      onPress={() => openDose(dose)}
      style={[surfaces.row, surfaces.ruled, styles.dose, isDue && styles.due]}
    >
      <Icon
        name={iconOf(dose)}
        ink={isDue ? "warmInk" : dose.log?.status === "taken" ? "accent" : "quiet"}
      />
      <Text style={styles.time}>{formats.time(dose.time)}</Text>
      <Text kind={isDue ? "label" : "note"} ink={isDue ? "warmInk" : "quiet"}>
        {words.state(dose)}
      </Text>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  dose: { flexWrap: "wrap", rowGap: 0 },
  due: { backgroundColor: palette.warm },
  time: { flexGrow: 1 },
}));
