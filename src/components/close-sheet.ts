let open: { hide(): void; waiting: (() => void)[] } | undefined;

/**
 * Closes the sheet that is open, if any, and runs `then` once it has gone. iOS cannot present a
 * screen while a sheet is open or closing.
 */
export function closeSheet(then = () => {}) {
  if (!open) return then();
  open.waiting.push(then);
  open.hide();
}

/** For a sheet that has just mounted. It calls the returned function as it unmounts. */
export function registerSheet(hide: () => void) {
  const sheet: typeof open = (open = { hide, waiting: [] });
  return () => {
    if (open === sheet) open = undefined;
    for (const then of sheet.waiting) then();
  };
}
