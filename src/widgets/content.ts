import type { TFunction } from "i18next";

import type { OneThing } from "@/lib/rules/records";

/** The actions of `actions.oneThing` that the widget has a button for. */
export const STEPS = ["start", "finish"] as const;

export type Card = {
  kind: "pick" | "prompt";
  title: string;
  note: string;
  isError?: boolean;
  button?: { label: string; step: (typeof STEPS)[number]; pickId: string };
};

export type WidgetContent = { pill: string; card?: Card };

function pickCard({ id: pickId, title, status }: OneThing, t: TFunction, isError: boolean): Card {
  const buttons = {
    picked: { label: t("oneThing.start"), step: "start", pickId },
    started: { label: t("common.done"), step: "finish", pickId },
    done: undefined,
  } as const;
  const note = t(isError ? "toast.notSaved" : `oneThing.stage.${status}`);
  return { kind: "pick", title, note, isError, button: buttons[status] };
}

/** `pick` is undefined when the data cannot be read, and then the widget does not ask for one. */
export function widgetContent(
  pick: OneThing | null | undefined,
  t: TFunction,
  { saveFailed = false } = {},
): WidgetContent {
  const pill = t("capture.label");
  if (pick === undefined) return { pill };
  if (pick) return { pill, card: pickCard(pick, t, saveFailed) };
  return {
    pill,
    card: { kind: "prompt", title: t("oneThing.pick"), note: t("oneThing.stage.picked") },
  };
}
