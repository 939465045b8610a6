import { useSurfaces } from "./surfaces";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";
import { Tick } from "./Tick";

type Props = TapProps & { text: string; ticked: boolean; fades?: boolean };

/** A row with a round tick: a checkbox, or with `role` a radio button. */
export function TickRow({ text, ticked, fades, role = "checkbox", style, ...rest }: Props) {
  const surfaces = useSurfaces();
  return (
    <Tap {...rest} role={role} aria-checked={ticked} style={[surfaces.row, style]}>
      <Tick isOn={ticked} />
      <Text ink={fades && ticked ? "quiet" : "ink"} style={surfaces.fill}>
        {text}
      </Text>
    </Tap>
  );
}
