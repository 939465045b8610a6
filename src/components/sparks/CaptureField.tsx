import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, View, type TextInput } from "react-native";

import { newSinceEnter, type LastEnter } from "@/lib/rules/keyboard-echo";
import { actions, captureText, useCaptureText, useCaptureWantsFocus, useT } from "@/lib/store";
import { gap, lettering, themed } from "@/theme";

import { RoundButton } from "../Button";
import { Input } from "../forms/Input";
import { CLEARS_LATE } from "../platform/keys";
import { CaptureHint } from "./CaptureHint";

const MOST_LINES = 4;

export function CaptureField() {
  const t = useT();
  const styles = useStyles();
  const { capture } = actions;
  const text = useCaptureText();
  const wantsFocus = useCaptureWantsFocus();
  const isInView = useIsFocused();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  /** `since` is what has been typed after it. */
  const lastEnter = useRef<(LastEnter & { since: string }) | null>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [sentBlank, setSentBlank] = useState(false);

  useEffect(() => {
    if (!wantsFocus || !isInView) return;
    actions.shell.tookFocus();
    input.current?.focus();
  }, [wantsFocus, isInView]);

  function whatIsNew(reported: string, isEnter: boolean) {
    // Words that a failed save or an Undo has put back are no echo.
    const last = lastEnter.current?.since === captureText() ? lastEnter.current : null;
    return newSinceEnter({ text: reported, at: Date.now(), isEnter }, last, CLEARS_LATE);
  }

  function change(reported: string) {
    const words = whatIsNew(reported, false);
    // Once a report comes through whole, the field has caught up with the last Enter.
    lastEnter.current = words === reported ? null : { ...lastEnter.current!, since: words };
    setSentBlank(false);
    capture.type(words);
  }

  function enter(reported: string) {
    const words = whatIsNew(reported, true);
    const unannounced = words !== captureText();
    if (capture.submit(words))
      lastEnter.current = { text: reported, at: Date.now(), unannounced, since: "" };
  }

  function send() {
    setSentBlank(captureText().trim() === "");
    enter(captureText());
    input.current?.focus();
  }

  return (
    <>
      <CaptureHint text={text} sentBlank={sentBlank} onSplit={() => input.current?.focus()} />
      <View style={[styles.pill, hasFocus && styles.focused]}>
        <Input
          ref={input}
          multiline
          label={t("capture.label")}
          placeholder={t("capture.label")}
          enterKeyHint="send"
          value={text}
          onChangeText={change}
          onEnter={enter}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[
            styles.input,
            { maxHeight: MOST_LINES * lettering.body.lineHeight * fontScale + gap.xl },
          ]}
        />
        <RoundButton look="solid" icon="arrow-up" label={t("capture.send")} onPress={send} />
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: gap.s,
    padding: 3,
    paddingLeft: 20,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  input: { flex: 1, outlineWidth: 0 },
}));
