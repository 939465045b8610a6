import deburr from "es-toolkit/compat/deburr";

import { linksIn } from "./links";

/** The text around its links, in lower case, without accents or full-width forms. */
export function plainWords(text: string): string {
  const labels = linksIn(text).map((link) => link.label);
  labels.sort((a, b) => b.length - a.length);
  const words = labels.reduce((left, label) => left.replaceAll(label, " ; "), text);
  return deburr(words.normalize("NFKC")).toLowerCase().replace(/\s+/g, " ");
}
