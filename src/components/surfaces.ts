import { corner, gap, themed } from "@/theme";

/** A list ends with this, so that its last row can be scrolled clear of a toast. */
export const TOAST_ROOM = 96;

/** The few shapes that every screen is made of. */
export const useSurfaces = themed((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: corner.m,
    boxShadow: palette.cardShadow,
  },
  warm: { backgroundColor: palette.warm, borderColor: palette.warmLine },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.m,
    paddingHorizontal: gap.l,
    paddingVertical: gap.m,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: gap.s },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: gap.s },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  fill: { flex: 1, minWidth: 0 },
  padded: { padding: gap.l, gap: gap.m },
  inSheet: { padding: gap.l, paddingTop: gap.xs, gap: gap.m },
  flatList: { flexGrow: 1, paddingBottom: TOAST_ROOM },
  scrolled: {
    flexGrow: 1,
    gap: gap.s,
    paddingHorizontal: gap.l,
    paddingTop: gap.xs,
    paddingBottom: TOAST_ROOM,
  },
}));
