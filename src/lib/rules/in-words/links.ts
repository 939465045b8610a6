import { find } from "linkifyjs";

import { blank, phonesIn } from "./phone-numbers";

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
  const isFirst = (link: Found) => link === found.find(({ href }) => href === link.href);
  return found.filter(isFirst).map(({ kind, label, href, start }) => ({
    kind,
    label: text.slice(start, start + label.length),
    href,
  }));
}
