import * as readers from "@/lib/rules/in-words";

/** A phone has them in its one bundle. In a browser they arrive just after the start. */
export const useWordReaders = (): typeof readers | undefined => readers;

export const preloadWordReaders = () => () => {};
