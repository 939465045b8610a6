import { buf } from "crc-32";

const encoder = new TextEncoder();
let bytes = new Uint8Array(0);

/** CRC-32 of the text in UTF-8. Loading sums every page, so they share one buffer. */
export function checksum(text: string) {
  if (bytes.length < 3 * text.length) bytes = new Uint8Array(3 * text.length);
  return buf(bytes.subarray(0, encoder.encodeInto(text, bytes).written)) >>> 0;
}

const headFor = (rest: string) => `{"checksum":${checksum(rest)},`;

/** JSON that carries its own checksum, for a value that no other refers to. */
export function seal(json: string) {
  const rest = json.slice(1);
  return headFor(rest) + rest;
}

export const isSealed = (text: string) =>
  text.startsWith(headFor(text.slice(text.indexOf(",") + 1)));

export function parsed<T>(text: string | undefined): T | undefined {
  try {
    return JSON.parse(text ?? "") ?? undefined;
  } catch {
    return undefined;
  }
}
