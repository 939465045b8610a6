import { gap, TARGET, themed } from "@/theme";

const TICK_COLUMN = TARGET + gap.s;

/** A flat row under a hairline: a mark at the left, the words, and quiet actions beneath them. */
export const useRowStyles = themed((palette) => ({
  row: {
    paddingLeft: TICK_COLUMN,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.panel,
  },
  mark: {
    position: "absolute",
    left: 0,
    width: TICK_COLUMN,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { minHeight: TARGET, paddingTop: 18, paddingBottom: 6, paddingRight: gap.l },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    minHeight: gap.l,
    marginTop: -gap.xs,
    marginLeft: -10,
  },
  action: { paddingTop: 6, paddingHorizontal: 10, marginBottom: -gap.xs, maxWidth: "100%" },
  open: { backgroundColor: palette.card },
  unseen: { opacity: 0 },
}));
