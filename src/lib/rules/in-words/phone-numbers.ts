/** Groups of digits, up to one that is a whole number by itself. */
const NUMBER =
  /(\((?=\+?\d{1,5}\)))?((\+ ?|00)(\d{1,3}\)? )?)?\d+((?! \d{9}| \d{3}-\d{3}-\d{4})([ .-]|\)[ -]?| ?\((?=\d{1,5}\)))\d+)*/g;
const NOT_DIALLED = [
  /\b(19|20)\d\d([.-])[01]?\d\2[0-3]?\d\b/g,
  /\b[0-3]?\d([.-])[0-3]?\d\1(19|20)\d\d\b/g,
  /\b(19|20)\d\d[ -](19|20)\d\d\b/g,
  /\b\d\d?([:/]\d\d?\b)+/g,
];
const PHONE_SHAPES = [
  /^\(?\+ ?[1-9](\D{0,2}\d){7,14}$/,
  /^\(?0(\D{0,2}\d){8,14}$/,
  /^(1[ .-]?)?\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{4}$/, // North America, and China's 400 lines
  /^[2-9]\d\d-\d\d(?![05]0)\d\d$/,
  /^[6-9]([ -]?\d){8}$/, // Spain
  /^\(?[1-9]\d\)?[ -]\d{4}[ -]\d{4}$/, // Mexico, Argentina
  /^1[3-9]\d[ -]?\d{4}[ -]?\d{4}$/, // China
];
const AMOUNT_OR_CODE_BEFORE =
  /([$€£¥#] ?|\w-?|(order|invoice|account|ref|tracking|pedido|factura|单号|订单)[ :]*)$/i;
const AMOUNT_OR_CODE_AFTER = /^(-?\w| ?([$€£%元块]|eur|usd|dollar|peso))/i;

export const blank = (text: string) => " ".repeat(text.length);

export function phonesIn(text: string) {
  const rest = NOT_DIALLED.reduce(
    (left, pattern) => left.replace(pattern, blank),
    text.replace(/[\u2010-\u2012]/g, "-"),
  );
  return [...rest.matchAll(NUMBER)].flatMap(({ 0: digits, index: start }) => {
    if (AMOUNT_OR_CODE_BEFORE.test(rest.slice(Math.max(0, start - 12), start))) return [];
    // The last group may belong to the next words: "555-0132 3pm".
    const label = [digits, digits.replace(/ \d{1,2}$/, "")].find(
      (one) =>
        PHONE_SHAPES.some((shape) => shape.test(one)) &&
        !AMOUNT_OR_CODE_AFTER.test(rest.slice(start + one.length)),
    );
    if (!label) return [];
    return {
      kind: "phone" as const,
      label,
      href: `tel:${label.replace(/(?!^)\(0\)|[^\d+]/g, "")}`,
      start,
    };
  });
}
