import { LIMITS } from "./limits";
import type { Spark } from "./records";
import { isBlank, isWithin, LINK, oneLine, stacked } from "./text";

export type SparkWords = Pick<Spark, "text" | "link" | "linkAt">;

/** Holds a long link's place in the text: `example.org/…`. */
const stubOf = (link: string) => `${/^(?:\w+:\/\/)?(?:www\.)?([\w.-]{0,40})/i.exec(link)![1]}/…`;

export const longestLink = (text: string) =>
  text.split(LINK).reduce((best, one, at) => (at % 2 && one.length > best.length ? one : best), "");

/** One line as a spark holds it, if it fits. A link that makes it too long gets a field of its own. */
export function toSparkWords(line: string): SparkWords | undefined {
  if (isWithin(LIMITS.spark, line)) return { text: line };
  const link = longestLink(line);
  if (!link || !isWithin(LIMITS.link, link)) return undefined;
  const withStub = line.replace(link, stubOf(link));
  if (isWithin(LIMITS.spark, withStub)) return { text: withStub, link };
  const text = oneLine(line.replace(link, "\n"));
  const linkAt = line.slice(0, line.indexOf(link)).trim().length;
  return isWithin(LIMITS.spark, text) ? { text, link, linkAt } : undefined;
}

/** The spark as it was typed. */
export function wholeText({ text, link, linkAt }: SparkWords): string {
  if (!link) return text;
  if (linkAt === undefined && text.includes(stubOf(link)))
    return text.replace(stubOf(link), () => link);
  const at = linkAt ?? text.length;
  return oneLine(stacked(text.slice(0, at), link, text.slice(at)));
}

export function sparkFlaw(typed: string): "blank" | "tooLong" | undefined {
  return isBlank(typed) ? "blank" : toSparkWords(oneLine(typed)) ? undefined : "tooLong";
}
