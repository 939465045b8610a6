import { useState, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { gap, lettering, TARGET, themed, usePalette } from "@/theme";

import { noteTyping } from "../double-tap";
import { onEnterKey } from "../platform/keys";

export type InputProps = TextInputProps & {
  label: string;
  /** Enter keeps focus, and adds no line. */
  onEnter?: (text: string) => void;
  ref?: Ref<TextInput>;
};

/** It has no `maxLength`: no field cuts text off by itself. */
export function Input({ label, onEnter, style, ...rest }: InputProps) {
  const palette = usePalette();
  const styles = useStyles();
  const end = rest.autoFocus && rest.value?.length;
  // A field that opens on existing words starts with the caret after them.
  const [selection, setSelection] = useState(end ? { start: end, end } : undefined);
  return (
    <TextInput
      selection={selection}
      onSelectionChange={selection && (() => setSelection(undefined))}
      aria-label={label}
      onChange={noteTyping}
      autoComplete="off"
      enterKeyHint="done"
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      {...(onEnter && onEnterKey(onEnter))}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themed((palette) => ({
  input: {
    ...lettering.body,
    color: palette.ink,
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: gap.m,
    paddingBottom: gap.m,
  },
}));
