import type { SyntheticEvent } from "react";

import { corner, gap, lettering, TARGET, usePalette } from "@/theme";

import { noteTyping } from "../double-tap";
import type { WhenProps } from "./when";

/** A half-typed value reads as empty. This stands for it, so that the form refuses it. */
const UNFINISHED = "unfinished";

export function WhenInput({ mode, label, value, earliest, latest, onChange }: WhenProps) {
  const palette = usePalette();
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) =>
    onChange(input.validity.badInput ? UNFINISHED : input.value || null);
  return (
    <input
      type={mode}
      aria-label={label}
      min={earliest}
      max={latest}
      value={value === UNFINISHED ? "" : (value ?? "")}
      onInput={noteTyping}
      onChange={report}
      onBlur={report}
      style={{
        fontFamily: lettering.body.fontFamily,
        fontSize: lettering.body.fontSize,
        boxSizing: "border-box",
        minHeight: TARGET,
        minWidth: 0,
        paddingInline: gap.m,
        color: palette.ink,
        backgroundColor: palette.card,
        border: `1px solid ${palette.strongLine}`,
        borderRadius: corner.m,
      }}
    />
  );
}
