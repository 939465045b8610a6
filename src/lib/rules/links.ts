import { uniqBy } from "es-toolkit";
import { find } from "linkifyjs";
import { searchable } from "./text";

export type Link = { kind: "web" | "mail" | "phone"; label: string; href: string };
type Found = Link & { start: number };

// Chinese has no spaces, so a link ends at its punctuation, and at its words unless they stand
// where a path or a query expects a value: /wiki/北京.
const WIDE_PUNCTUATION = /[\u2014\u2018-\u201f\u2026\u3000-\u303f\uff00-\uff65¿¡«»]/g;
const CHINESE = /[\u3400-\u9fff]+/g;
const VALUE_OR_CHINESE =
  /([/=#_+-][\u3400-\u9fff][\w\u3400-\u9fff]*|[\u3400-\u9fff]+[&/%=])|[\u3400-\u9fff]+/g;
const WIDE_DIALLING = /[０-９＋－]/g;

const WEB_SCHEME = /^https?:\/\//i;
const OTHER_SCHEME = /(:\/\/|\b(javascript|data|file|intent):)/i;
/** Most other endings are also file types or words: notes.md, report.zip, "ok.call her". */
const USUAL_ENDING =
  /\.(com|org|net|edu|gov|info|io|app|dev|co|tv|eu|uk|ca|au|nz|ie|de|fr|es|mx|ar|cl|pe|cn|hk|tw|(com?|org|gov|gob|edu)\.[a-z]{2})$/;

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

const blank = (text: string) => " ".repeat(text.length);

function withoutChinese(word: string) {
  const path = word.includes("/") ? word.search(/\.[a-z]{2,24}[/?:]/i) : -1;
  const end = path < 0 ? word.length : path;
  return (
    word.slice(0, end).replace(CHINESE, blank) +
    word.slice(end).replace(VALUE_OR_CHINESE, (all, value?: string) => value ?? blank(all))
  );
}

function addressOf(found: ReturnType<typeof find>[number], text: string): Found[] {
  const { value: label, start } = found;
  const link = (kind: Link["kind"], href: string) => [{ kind, label, href, start }];
  const asTyped = label.replace(/^\w+:/, (scheme) => scheme.toLowerCase());
  if (WEB_SCHEME.test(label)) return link("web", asTyped);
  if (/^mailto:/i.test(label)) return link("mail", asTyped);
  const host = label.split(/[/?#]/)[0]!.replace(/:\d+$/, "");
  if (host.includes(":") || OTHER_SCHEME.test(text.slice(0, start).split(/\s/).pop()!)) return [];
  if (found.type === "email") return link("mail", `mailto:${label}`);
  const usual = USUAL_ENDING.test(/[a-z]/.test(host) ? host : host.toLowerCase());
  return usual || /^www\.|\/./i.test(label) ? link("web", `https://${label}`) : [];
}

function phonesIn(text: string): Found[] {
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
    return { kind: "phone", label, href: `tel:${label.replace(/(?!^)\(0\)|[^\d+]/g, "")}`, start };
  });
}

/** In order of appearance, each once. Every `href` is http, https, mailto or tel. */
export function linksIn(text: string): Link[] {
  const spaced = text
    .replace(WIDE_DIALLING, (one) => one.normalize("NFKC"))
    .replace(WIDE_PUNCTUATION, " ")
    .replace(/\S+/g, withoutChinese);
  const addresses = find(spaced);
  const rest = addresses.reduce(
    (left, { start, end, value }) => left.slice(0, start) + blank(value) + left.slice(end),
    spaced,
  );
  const found = [...addresses.flatMap((one) => addressOf(one, spaced)), ...phonesIn(rest)];
  found.sort((a, b) => a.start - b.start);
  return uniqBy(found, (link) => link.href).map(({ kind, label, href, start }) => ({
    kind,
    label: text.slice(start, start + label.length),
    href,
  }));
}

/** The text around its links, in lower case, without accents or full-width forms. */
export function plainWords(text: string): string {
  const labels = linksIn(text).map((link) => link.label);
  labels.sort((a, b) => b.length - a.length);
  const words = labels.reduce((left, label) => left.replaceAll(label, " ; "), text);
  return searchable(words.normalize("NFKC")).toLowerCase().replace(/\s+/g, " ");
}
