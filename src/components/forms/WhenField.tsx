import { View } from "react-native";

import { useT } from "@/lib/store";

import { RoundButton } from "../Button";
import type { WhenProps } from "../platform/when";
import { WhenInput } from "../platform/WhenInput";
import { useSurfaces } from "../surfaces";
import { Text } from "../Text";
import { FlawLine, Labelled } from "./Field";

type Props = WhenProps & { optional?: boolean; hint?: string; flaw: string | undefined };

/** A day or a time, from the system's picker. */
export function WhenField({ optional, hint, flaw, ...input }: Props) {
  const t = useT();
  const surfaces = useSurfaces();
  return (
    <Labelled label={input.label}>
      <View style={surfaces.buttons}>
        <WhenInput {...input} />
        {optional && input.value && (
          <RoundButton
            look="quiet"
            icon="close"
            label={t("common.remove")}
            about={input.label}
            onPress={() => input.onChange(null)}
          />
        )}
      </View>
      <FlawLine flaw={flaw} />
      {hint && (
        <Text kind="note" ink="quiet">
          {hint}
        </Text>
      )}
    </Labelled>
  );
}
