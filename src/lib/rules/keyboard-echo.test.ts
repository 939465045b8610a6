import { newSinceEnter } from "./keyboard-echo";

const after = (
  entered: string,
  text: string,
  { ms = 50, isEnter = false, unannounced = false, keys = "" } = {},
) => newSinceEnter({ text, at: ms, isEnter }, { text: entered, at: 0, unannounced, keys });

test.each([
  ["buy bred", "buy bread"],
  ["buy bred", "buy bread "],
  ["feed teh", "feed the"],
])(
  "a report is dropped when Enter autocorrects %j to %j, unless it was typed, entered or is late",
  (entered, text) => {
    expect(after(entered, text)).toBe("");
    expect(
      [{ keys: "b" }, { isEnter: true }, { ms: 500 }].map((how) => after(entered, text, how)),
    ).toEqual([text, text, text]);
  },
);

test.each([
  ["one", "two"],
  ["spark 1", "spark 2"],
  ["spark 1", "spark 10"],
  ["call", "call the bank"],
  ["buy milk", "buy eggs"],
  ["call mom", "call tom"],
  ["milk", "milk"],
  ["milk", "m"],
])("%j followed by %j is kept whole, typed or pasted", (entered, text) => {
  expect([after(entered, text), after(entered, text, { keys: text })]).toEqual([text, text]);
});

test("a report is dropped when it repeats Enter, or tells late what Enter already carried", () => {
  expect(after("water fern", "water fern", { isEnter: true })).toBe("");
  expect(after("stamps", "stamps", { unannounced: true })).toBe("");
});

test("the old words go only where the keys pressed since prove that they landed behind them", () => {
  expect(after("milk", "milkte", { keys: "te" })).toBe("te");
});
