/** A lifted finger may be on its way back for a second tap. */
const LINGER_MS = 700;

let isDown = false;
let linger: ReturnType<typeof setTimeout> | undefined;
const waiting = new Set<() => void>();

function down() {
  isDown = true;
  clearTimeout(linger);
}

function up() {
  clearTimeout(linger);
  linger = setTimeout(() => {
    isDown = false;
    for (const run of waiting) run();
    waiting.clear();
  }, LINGER_MS);
}

/** For the root view. */
export const TOUCH_WATCH = {
  onTouchStart: down,
  onTouchEnd: up,
  onTouchCancel: up,
  onPointerDown: down,
  onPointerUp: up,
};

/** Runs now, or once no finger is near the screen. Returns the way to call it off. */
export function whenUntouched(run: () => void) {
  if (isDown) waiting.add(run);
  else run();
  return () => void waiting.delete(run);
}
