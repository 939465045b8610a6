import * as fc from "fast-check";

import { numbered } from "@/testing/sample";

import { readCapture } from "./capture";
import { wholeText } from "./spark-words";
import { isWithin, lengthOf, splitToFit } from "./text";

const FAMILY = "👨‍👩‍👧‍👦";
const LONG_LINK = `https://example.org/${"a1$&".repeat(63)}`;

function sparksFrom(text: string) {
  const reading = readCapture(text);
  return "sparks" in reading ? reading.sparks.map(wholeText) : [];
}

test.each(["", "   ", "\n \n", "-\n•", "\u200b"])("%j is blank", (text) => {
  expect(readCapture(text)).toEqual({ kind: "blank" });
});

test("one line is kept as typed, even if it looks like a list item", () => {
  expect(sparksFrom("  - 5 degrees \n")).toEqual(["- 5 degrees"]);
});

test.each([
  "12. März Zahnarzt\n3. April Steuer",
  "1. Mai frei\n2. Juni Zahnarzt",
  "12. Zahnarzt\n13. Steuer",
  "+ 44 20 7946 0958\nask for the invoice",
  "+ 44 20 7946 0958\n+ (34) 612 34 56 78",
  "- 18 °C for the freezer\ncheck the seal",
  "– €20 refund\nask Sam",
  "-5 degrees\n-3 at night",
  "> 38 °C: call\n> 40 °C: go",
  "1、2片 饭后\n买水",
  "1、2片 饭后\n2、3片 睡前",
  "一、二年级家长会\n二、三楼停水",
  "1.5 kg flour\n2.5 kg sugar",
  "1,5 l Milch\n2,5 kg Mehl",
  "1:30 lunch\n2:00 call",
  "1 - 2 pills\n2 - 3 times",
  "1 egg\n2 onions\n3 carrots",
  "1\tegg\n2\tonions",
  "1. only one\nplain",
  "1. one style\n2) another",
  "(415) 555-0132\n(416) 555-0133",
  "a.m. pills\nb.i.d. drops",
  "J. Smith\nK. Jones",
  "o sea, mañana\no el viernes",
  "-ish is a suffix\nlook it up",
  "--force\n--verbose",
  "*bold* claim\n*another* one",
  "*123# balance\n*124# data",
  "★★★★☆ Perfect Days\n★★☆☆☆ The other one",
  "[x](https://example.org) first\nsecond",
  "#1 fan\n#2 pencil",
])("%j stays as typed", (text) => {
  expect(sparksFrom(text)).toEqual(text.split("\n"));
});

test.each([
  ["1.买菜\n2.取快递", "买菜|取快递"],
  ["1、买菜\n2、3个苹果\n3、取快递", "买菜|3个苹果|取快递"],
  ["1.买菜\n2.取快递\n3.5斤米", "买菜|取快递|3.5斤米"],
  ["（一）米\n（二）面\n１．油\n２．盐\n①糖\n②醋", "米|面|油|盐|糖|醋"],
  ["a) hat\nb) map", "hat|map"],
  ["i. hat\nii. map\niii. rope", "hat|map|rope"],
  ["а) хлеб\nб) молоко", "хлеб|молоко"],
  ["\u200f١. خبز\n\u200f٢. حليب", "خبز|حليب"],
  ["1️⃣ hat\n2️⃣ map", "hat|map"],
  ["1.- pan\n2.- 6 huevos", "pan|6 huevos"],
  ["1. 2 eggs\n2. 500 g flour\n3.", "2 eggs|500 g flour"],
  ["1. mix\n2.5 kg flour\n2. bake\n482. locker", "mix|2.5 kg flour|bake|482. locker"],
  ["1. pack\n   1. hat\n   2. map\n2. go\n   a) bus\n   b) walk", "pack|hat|map|go|bus|walk"],
  ["-pan\n-leche", "pan|leche"],
  ["*milk\n*eggs", "milk|eggs"],
  ["- 2 eggs\r\n\r\n- milk\n-5 degrees", "2 eggs|milk|-5 degrees"],
  ["• - 18 °C\n• + 44 20 7946 0958", "- 18 °C|+ 44 20 7946 0958"],
  ["⦁ tea\no\tjam\n> - [/] oats\n\uf0b7\trice", "tea|jam|oats|rice"],
  ["> 1. [ ] soap\n> 2. [x] salt\n☑️ oil\n▪️ tea\n・米", "soap|salt|oil|tea|米"],
  ["\ufeff- a\n\u2060•\u2060  b\n---\u2028c\vd", "a|b|c|d"],
  ["milk\n\u200b\neggs", "milk|eggs"],
  [
    "• Call the dentist\n  (415) 555-0132\n• Locker code is\n  482.",
    "Call the dentist (415) 555-0132|Locker code is 482.",
  ],
  ["shopping\n  milk\n  - eggs\n  bread", "shopping|milk|eggs|bread"],
  [
    "A good read\n\nhttps://example.org/a\nhttps://example.org/b",
    "A good read https://example.org/a|https://example.org/b",
  ],
])("%j makes %s", (text, sparks) => {
  expect(sparksFrom(text)).toEqual(sparks.split("|"));
});

test("an indented line that does not fit is a spark of its own", () => {
  const [first, second] = ["a".repeat(150), "b".repeat(60)];
  expect(sparksFrom(`- ${first}\n  ${second}`)).toEqual([first, second]);
});

test("several lines can be kept as one, if that fits", () => {
  expect(readCapture("12 High Street\nLeeds")).toMatchObject({
    asOne: { text: "12 High Street Leeds" },
  });
  expect(readCapture(numbered("line", 40).join("\n"))).toMatchObject({ asOne: undefined });
});

test("whatever is pasted, every letter and digit is saved in order, but for a list's own marks", () => {
  const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "");
  // None of these can begin a count from one, so none is numbering.
  const lookalikes = [
    "",
    "",
    "12. ",
    "(415) ",
    "1、2",
    "2.5",
    "+ 44 ",
    "- 18 ",
    "-3",
    "> 7",
    "1:30 ",
    "o ",
    "q) ",
  ];
  const symbols = [
    "",
    "",
    "• ",
    "- ",
    "-",
    "  ",
    "\t",
    "> ",
    "* ",
    "☐ ",
    "[ ] ",
    "\u200b",
    "\uf0b7\t",
  ];
  const words = fc
    .tuple(
      fc.constantFrom(...lookalikes),
      fc.string({ unit: "grapheme" }),
      fc.constantFrom(1, 1, 30),
      fc.constantFrom("", "", "", ` ${LONG_LINK} end`),
    )
    .map(([start, rest, times, link]) => `${start}Ñ${rest.repeat(times)}${link}`);
  const plain = fc.array(fc.tuple(fc.constantFrom(...symbols), words), { maxLength: 5 });
  const numerals: ((index: number) => string)[] = [
    (index) => `${index + 1}. `,
    (index) => `(${index + 1}) `,
    (index) => `${"abcde"[index]}) `,
    (index) => `（${"一二三四五"[index]}）`,
    () => "o\t",
    () => "- [x] ",
  ];
  const list = fc
    .tuple(fc.constantFrom(...numerals), fc.array(words, { minLength: 2, maxLength: 5 }))
    .map(([mark, items]) => items.map((item, index) => [mark(index), item]));
  const property = fc.property(fc.array(fc.oneof(plain, list), { maxLength: 4 }), (blocks) => {
    const lines = blocks.flat();
    const saved = sparksFrom(lines.map((line) => line.join("")).join("\n"));
    expect(lettersOf(saved.join(""))).toBe(lettersOf(lines.map(([, item]) => item).join("")));
  });
  fc.assert(property, { seed: 9, numRuns: 400 });
});

describe("a long link", () => {
  test.each([
    `read later ${LONG_LINK}`,
    LONG_LINK,
    `see ${LONG_LINK} first`,
    `看${LONG_LINK}。再说`,
    `${"w".repeat(200)} ${LONG_LINK}`,
  ])("is kept whole, in one spark", (text) => {
    expect(readCapture(text)).toMatchObject({ kind: "fits", sparks: [{ link: LONG_LINK }] });
    expect(sparksFrom(text)).toEqual([text]);
  });

  test("is never cut by a split, and past 2,000 characters is refused", () => {
    const links = [LONG_LINK, `${LONG_LINK}2`, "https://example.org/short"];
    const parts = sparksFrom(`${links[0]} ${links[1]} ${"字".repeat(380)}${links[2]}`);
    expect(links.filter((link) => parts.some((part) => part.includes(link)))).toEqual(links);
    expect(readCapture(LONG_LINK.padEnd(2000, "x")).kind).toBe("fits");
    expect(readCapture(LONG_LINK.padEnd(2001, "x"))).toEqual({ kind: "overLimit", limit: "link" });
  });
});

describe("limits", () => {
  test("count code points", () => {
    expect(readCapture("🌱".repeat(200))).toMatchObject({ kind: "fits", longest: 200 });
    expect(readCapture("🌱".repeat(201)).kind).toBe("tooLong");
    expect(sparksFrom("🌱".repeat(201))).toEqual(["🌱".repeat(200), "🌱"]);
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
  const split = (text: string, limit: number) => splitToFit(text, (part) => isWithin(limit, part));

  test("cuts between words", () => {
    expect(split("water the little fern", 10)).toEqual(["water the", "little", "fern"]);
  });

  test("never cuts inside an emoji or a flag", () => {
    expect(split(FAMILY.repeat(3), 15)).toEqual([FAMILY.repeat(2), FAMILY]);
    expect(split("🇩🇪🇪🇸🇨🇳", 5)).toEqual(["🇩🇪🇪🇸", "🇨🇳"]);
  });

  test("keeps every character, within the limit", () => {
    const texts = fc.array(fc.oneof(fc.constant(" "), fc.string({ unit: "grapheme" })), {
      maxLength: 60,
    });
    const property = fc.property(texts, fc.integer({ min: 1, max: 40 }), (pieces, limit) => {
      const parts = split(pieces.join(""), limit);
      expect(parts.join("").replace(/\s/g, "")).toBe(pieces.join("").replace(/\s/g, ""));
      expect(parts.filter((part) => !part || lengthOf(part) > limit)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});
