import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import type { Flaw } from "@/lib/rules/records";
import { lengthOf } from "@/lib/rules/text";
import { actions, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { useOnOpening } from "../opening";
import { Text } from "../Text";
import { Input, type InputProps } from "./Input";

/** A line that screen readers speak as soon as it appears. */
export function AlertLine({
  message,
  ink = "danger",
}: {
  message: string;
  ink?: "danger" | "quiet";
}) {
  useEffect(() => actions.announce(message), [message]);
  return (
    <Text role="alert" kind="label" ink={ink}>
      {message}
    </Text>
  );
}

type FlawProps = { flaw: string | undefined; limit?: number; text?: string };

/** Says what is wrong, beside the field. */
export function FlawLine({ flaw, limit = 0, text = "" }: FlawProps) {
  const t = useT();
  if (!flaw) return null;
  return (
    <AlertLine message={t(`flaw.${flaw as Flaw}`, { limit, length: lengthOf(text.trim()) })} />
  );
}

/** A visible label. The control beneath carries the same words for screen readers. */
export function Labelled({ label, children }: { label: string | false; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label && (
        <Text aria-hidden kind="label" ink="quiet">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

export type FieldProps = InputProps & Omit<FlawProps, "text"> & { hidesLabel?: boolean };

export function Field({ flaw, limit, hidesLabel, ...input }: FieldProps) {
  const styles = useStyles();
  // A field takes focus only as it mounts, so on a preloaded screen it mounts again.
  const autoFocus = useOnOpening(input.autoFocus) ?? false;
  return (
    <Labelled label={!hidesLabel && input.label}>
      <Input
        key={String(autoFocus)}
        {...input}
        autoFocus={autoFocus}
        aria-invalid={!!flaw}
        style={[styles.box, !!flaw && styles.flawed, input.style]}
      />
      <FlawLine flaw={flaw} limit={limit} text={input.value} />
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  field: { gap: gap.xs },
  box: {
    paddingHorizontal: gap.m,
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.card,
  },
  flawed: { borderColor: palette.danger },
}));
