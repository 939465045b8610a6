import { t } from "@/lib/store/language";
import { SAMPLE } from "@/testing/sample";

import { widgetContent } from "./content";

const pick = SAMPLE.oneThings[0]!;

test.each([
  ["picked", { label: "Start", step: "start", pickId: pick.id }],
  ["started", { label: "Done", step: "finish", pickId: pick.id }],
  ["done", undefined],
] as const)("a pick that is %s has its title, its stage and its next step", (status, button) => {
  expect(widgetContent({ ...pick, status }, t).card).toMatchObject({
    title: pick.title,
    note: t(`oneThing.stage.${status}`),
    button,
  });
});

test("with no pick it asks for one, unless the data could not be read", () => {
  expect(widgetContent(null, t).card).toMatchObject({ kind: "prompt", title: "Pick one thing" });
  expect(widgetContent(undefined, t)).toEqual({ pill: "Capture a spark" });
});

test("a failed save is said, and the button stays", () => {
  expect(widgetContent(pick, t, { saveFailed: true }).card).toMatchObject({
    note: "Couldn't save, try again",
    isError: true,
    button: { step: "start" },
  });
});
