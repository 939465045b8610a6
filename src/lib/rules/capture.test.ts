import * as fc from "fast-check";

import { numbered } from "@/testing/sample";

import { readCapture } from "./capture";
import { newSinceEnter } from "./keyboard-echo";
import { lengthOf, splitToFit } from "./text";

const FAMILY = "👨‍👩‍👧‍👦";

describe("reading the capture field", () => {
  test.each(["", "   ", "\n \n", "-\n•"])("%j is blank", (text) => {
    expect(readCapture(text)).toEqual({ kind: "blank" });
  });

  test("one line is kept as typed, even if it looks like a list item", () => {
    expect(readCapture("  - 5 degrees \n")).toMatchObject({
      kind: "fits",
      sparks: ["- 5 degrees"],
    });
  });

  test("several lines lose their blank lines, bullets, numbering and tick boxes", () => {
    const list =
      "- milk\r\n\r\n* eggs\n•jam\n2. tea\n3) rice\n- [ ] soap\n[x] salt\n☐ oil\n1、米\n1.5 kg flour\n-5 degrees";
    expect(readCapture(list)).toMatchObject({
      sparks: [
        "milk",
        "eggs",
        "jam",
        "tea",
        "rice",
        "soap",
        "salt",
        "oil",
        "米",
        "1.5 kg flour",
        "-5 degrees",
      ],
    });
  });

  test("the limit counts code points", () => {
    expect(readCapture("🌱".repeat(200))).toMatchObject({ kind: "fits", longest: 200 });
    expect(readCapture("🌱".repeat(201))).toMatchObject({
      kind: "tooLong",
      sparks: ["🌱".repeat(200), "🌱"],
    });
  });

  test("200 lines fit, and more lines or characters are refused", () => {
    expect(readCapture(numbered("line", 200).join("\n\n")).kind).toBe("fits");
    expect(readCapture(numbered("line", 201).join("\n"))).toEqual({
      kind: "overLimit",
      limit: "captureLines",
    });
    expect(readCapture("a".repeat(40_000)).kind).toBe("tooLong");
    expect(readCapture("a".repeat(40_001))).toEqual({ kind: "overLimit", limit: "captureLength" });
  });
});

describe("splitting", () => {
  test("cuts between words", () => {
    expect(splitToFit("water the little fern", 10)).toEqual(["water the", "little", "fern"]);
  });

  test("never cuts inside an emoji or a flag", () => {
    expect(splitToFit(FAMILY.repeat(3), 15)).toEqual([FAMILY.repeat(2), FAMILY]);
    expect(splitToFit("🇩🇪🇪🇸🇨🇳", 5)).toEqual(["🇩🇪🇪🇸", "🇨🇳"]);
  });

  test("keeps every character, within the limit", () => {
    const texts = fc.array(fc.oneof(fc.constant(" "), fc.string({ unit: "grapheme" })), {
      maxLength: 60,
    });
    const property = fc.property(texts, fc.integer({ min: 1, max: 40 }), (pieces, limit) => {
      const parts = splitToFit(pieces.join(""), limit);
      expect(parts.join("").replace(/\s/g, "")).toBe(pieces.join("").replace(/\s/g, ""));
      expect(parts.filter((part) => !part || lengthOf(part) > limit)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("a keyboard's report just after Enter", () => {
  const after = (
    entered: string,
    text: string,
    { ms = 50, isEnter = false, unannounced = false, phone = true } = {},
  ) => newSinceEnter({ text, at: ms, isEnter }, { text: entered, at: 0, unannounced }, phone);

  test.each([
    ["buy bred", "buy bread"],
    ["buy bred", "buy bread "],
    ["feed teh", "feed the"],
  ])("is dropped when it autocorrects %j to %j", (entered, text) => {
    expect(after(entered, text)).toBe("");
  });

  test.each([
    ["one", "two"],
    ["spark 1", "spark 2"],
    ["buy milk", "buy eggs"],
    ["call mom", "call tom"],
    ["milk", "milk"],
    ["milk", "m"],
  ])("is kept when %j is followed by %j", (entered, text) => {
    expect(after(entered, text)).toBe(text);
  });

  test("is dropped when it repeats Enter, or reports late what Enter already carried", () => {
    expect(after("water fern", "water fern", { isEnter: true })).toBe("");
    expect(after("stamps", "stamps", { unannounced: true })).toBe("");
  });

  test("loses the old words where a key landed behind them, which only a phone does", () => {
    expect(after("milk", "milkt")).toBe("t");
    expect(after("spark 1", "spark 10", { phone: false })).toBe("spark 10");
  });

  test("is always kept once a moment has passed", () => {
    expect(after("buy bred", "buy bread", { ms: 700 })).toBe("buy bread");
  });
});
