import { en } from "./en";
import { es } from "./es";
import { zh } from "./zh";

const flatten = (tree: object, prefix = ""): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const shapeOf = (messages: [string, string][]) =>
  Object.fromEntries(
    messages.map(([key, text]) => [key, text.trim() && (text.match(/\{\w+\}/g) ?? []).sort()]),
  );

test("Spanish has every message, with the same values in it", () => {
  expect(shapeOf(flatten(es))).toEqual(shapeOf(flatten(en)));
});

test("Chinese has every message in its one plural form, with the same values in it", () => {
  expect(shapeOf(flatten(zh))).toEqual(
    shapeOf(flatten(en).filter(([key]) => !key.endsWith("_one"))),
  );
});
