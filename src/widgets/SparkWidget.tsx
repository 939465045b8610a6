// The library calls these components as plain functions, so React Compiler must leave them alone.
"use no memo";

import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type ColorProp,
} from "react-native-android-widget";

import { APP_LINK } from "@/lib/rules/incoming";
import { corner, gap, lettering, PALETTES, TARGET, type Palette } from "@/theme";

import { path as SPARK } from "../../assets/spark.json";
import type { Card, WidgetContent } from "./content";
import { EDGE, NOTE, TITLE } from "./layout";

type Coloured = { palette: Record<keyof Palette, ColorProp> };

const PLUS = "M11 4h2v7h7v2h-7v7h-2v-7H4v-2h7z";
const FILL = { width: "match_parent", height: "match_parent" } as const;
const ROW = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;
const CENTRED = { alignItems: "center", justifyContent: "center" } as const;

const opens = (address: string): ClickActionProps => ({
  clickAction: "OPEN_URI",
  clickActionData: { uri: APP_LINK + address },
});

type TextProps = {
  text: string;
  kind: (typeof lettering)[keyof typeof lettering];
  color: ColorProp;
  weight?: "Regular" | "Bold";
  lines?: number;
};

function Text({ text, kind, color, weight = "Bold", lines = 1 }: TextProps) {
  const { fontSize, lineHeight } = kind;
  const style = { fontFamily: `Figtree-${weight}`, fontSize, lineHeight, color };
  return <TextWidget text={text} maxLines={lines} truncate="END" style={style} />;
}

function Disc({ path, size, palette }: Coloured & { path: string; size: number }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 44 44"><circle cx="12" cy="12" r="22" fill="${palette.accent}"/><path d="${path}" fill="${palette.onAccent}"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function Pill({ label, palette }: Coloured & { label: string }) {
  return (
    <FlexWidget
      {...opens("?capture=")}
      accessibilityLabel={label}
      style={{
        ...ROW,
        height: TARGET,
        paddingLeft: gap.l,
        paddingRight: gap.xs,
        borderRadius: TARGET / 2,
        borderWidth: 1,
        borderColor: palette.strongLine,
        backgroundColor: palette.card,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Text text={label} kind={lettering.body} weight="Regular" color={palette.quiet} />
      </FlexWidget>
      <Disc path={SPARK} size={TARGET - gap.s} palette={palette} />
    </FlexWidget>
  );
}

type ButtonProps = Coloured & NonNullable<Card["button"]> & { about: string };

function StepButton({ label, about, step, pickId, palette }: ButtonProps) {
  return (
    <FlexWidget
      clickAction={step}
      clickActionData={{ pickId }}
      accessibilityLabel={`${label}: ${about}`}
      style={{
        ...CENTRED,
        height: TARGET,
        paddingHorizontal: gap.xl,
        borderRadius: TARGET / 2,
        backgroundColor: palette.accent,
      }}
    >
      <Text text={label} kind={lettering.strong} color={palette.onAccent} />
    </FlexWidget>
  );
}

function PickCard({ card, lines, palette }: Coloured & { card: Card; lines: number }) {
  const { kind, title, note, isError, button } = card;
  return (
    <FlexWidget
      {...(kind === "prompt" ? opens("pick") : { clickAction: "OPEN_APP" })}
      accessibilityLabel={`${title}. ${note}`}
      style={{
        flex: 1,
        width: "match_parent",
        height: 0,
        marginBottom: gap.xs,
        paddingLeft: gap.s,
      }}
    >
      <Text text={note} kind={NOTE} color={isError ? palette.danger : palette.accent} />
      <FlexWidget style={{ ...ROW, flex: 1, height: 0 }}>
        <FlexWidget style={{ flex: 1, width: 0, marginRight: gap.s }}>
          <Text text={title} kind={TITLE} color={palette.ink} lines={lines} />
        </FlexWidget>
        {button && <StepButton {...button} about={title} palette={palette} />}
        {kind === "prompt" && <Disc path={PLUS} size={TARGET} palette={palette} />}
      </FlexWidget>
    </FlexWidget>
  );
}

type Props = { content: WidgetContent; lines: number; scheme: keyof typeof PALETTES };

export function SparkWidget({ content: { pill, card }, lines, scheme }: Props) {
  const palette = PALETTES[scheme] as Coloured["palette"];
  if (!card || !lines)
    return (
      <FlexWidget style={{ ...FILL, ...CENTRED }}>
        <Pill label={pill} palette={palette} />
      </FlexWidget>
    );
  return (
    <FlexWidget
      style={{ ...FILL, padding: EDGE, borderRadius: corner.xl, backgroundColor: palette.panel }}
    >
      <PickCard card={card} lines={lines} palette={palette} />
      <Pill label={pill} palette={palette} />
    </FlexWidget>
  );
}
