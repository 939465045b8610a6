import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, useWindowDimensions, View, type TextInput } from "react-native";

import { actions, useCapture, useDraft, useT } from "@/lib/store";
import { gap, lettering, themed } from "@/theme";

import { RoundButton } from "../Button";
import { Input } from "../forms/Input";
import { focusAtEnd } from "../platform/focus";
import { createCaptureKeys } from "./capture-keys";
import { CaptureHint } from "./CaptureHint";

const MOST_LINES = 4;

export function CaptureField({ beside }: { beside: ReactNode }) {
  const t = useT();
  const styles = useStyles();
  const text = useDraft<string>("capture") ?? "";
  const wantsFocus = useCapture("wantsFocus");
  const isInView = useIsFocused();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const [{ submit, ...keys }] = useState(createCaptureKeys);
  const [hasFocus, setHasFocus] = useState(false);
  const [sentBlank, setSentBlank] = useState(false);
  if (sentBlank && text.trim()) setSentBlank(false);

  useEffect(() => {
    if (!wantsFocus || !isInView) return;
    actions.shell.tookFocus();
    focusAtEnd(input.current);
  }, [wantsFocus, isInView]);

  function send(as?: "split" | "one") {
    setSentBlank(!submit(actions.capture.text(), as));
    input.current?.focus();
  }

  // An emptied native field can keep the height that it had.
  const lines = text || Platform.OS === "web" ? MOST_LINES : 1;

  return (
    <>
      <CaptureHint text={text} sentBlank={sentBlank} onSend={send} />
      <View style={styles.line}>
        {beside}
        <View style={[styles.pill, hasFocus && styles.focused]}>
          <Input
            {...keys}
            ref={input}
            multiline
            label={t("capture.label")}
            placeholder={t("capture.label")}
            enterKeyHint="send"
            value={text}
            onEnter={submit}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            style={[
              styles.input,
              { maxHeight: lines * lettering.body.lineHeight * fontScale + gap.xl },
            ]}
          />
          <RoundButton look="solid" icon="arrow-up" label={t("capture.send")} onPress={send} />
        </View>
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: gap.xs },
  pill: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: gap.s,
    paddingLeft: 20,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: palette.strongLine,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  input: { flex: 1, outlineWidth: 0 },
}));
