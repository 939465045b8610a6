import type { PointerEvent as ReactPointerEvent } from "react";

const SLOP = 12;

type Drag = { axis: "x" | "y"; onMove(distance: number): void; onEnd(distance: number): void };

/**
 * Follows a pointer along one axis. Gesture Handler and Reanimated would almost double the
 * browser's download, so the web build uses this in their place.
 */
export function followPointer(down: ReactPointerEvent, { axis, onMove, onEnd }: Drag) {
  const stop = new AbortController();
  const options = { signal: stop.signal, capture: true };
  const travel = (event: PointerEvent) => ({
    x: event.clientX - down.clientX,
    y: event.clientY - down.clientY,
  });
  let isDragging = false;

  function move(event: PointerEvent) {
    const { [axis]: along, [axis === "x" ? "y" : "x"]: across } = travel(event) as Record<
      string,
      number
    >;
    isDragging ||= Math.abs(along!) > Math.max(SLOP, Math.abs(across!));
    if (!isDragging) return;
    getSelection()?.removeAllRanges();
    onMove(along!);
  }

  function end(event: PointerEvent) {
    stop.abort();
    if (!isDragging) return;
    // The click that ends a drag must not press what is under it.
    const justAfter = { capture: true, signal: AbortSignal.timeout(0) };
    addEventListener("click", (click) => click.stopPropagation(), justAfter);
    onEnd(event.type === "pointerup" ? travel(event)[axis] : 0);
  }

  addEventListener("pointermove", move, options);
  addEventListener("pointerup", end, options);
  addEventListener("pointercancel", end, options);
}
