import { useDeferredValue } from "react";

import { useWordReaders } from "../platform/word-readers";

/** Their first reading is slow, so a spark is painted before the days and links in it are. */
export const useReadersAfterPaint = () => useDeferredValue(useWordReaders() ?? null, null);
