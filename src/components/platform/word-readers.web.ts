import { chunk } from "./chunk";

const { preload, useChunk } = chunk(() => import("@/lib/rules/in-words"));

export const preloadWordReaders = preload;
export const useWordReaders = () => useChunk().module;
