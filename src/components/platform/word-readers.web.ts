import { chunk } from "./chunk";

const AFTER_START_MS = 1000;

const load = () => import("@/lib/rules/in-words");

export const useWordReaders = chunk(load);

export function preloadWordReaders() {
  const timer = setTimeout(() => navigator.onLine && load().catch(() => undefined), AFTER_START_MS);
  return () => clearTimeout(timer);
}
