import { useState, type PointerEvent, type ReactNode } from "react";
import { ScrollView } from "react-native";

import type { DragListProps } from "./DragList";
import { followPointer } from "./follow-pointer";

type Dragging = { from: number; to: number; distance: number; height: number };

function shiftOf(index: number, { from, to, distance, height }: Dragging) {
  if (index === from) return distance;
  if (from < index && index <= to) return -height;
  return to <= index && index < from ? height : 0;
}

export function DragList<T>({ rows, keyOf, renderRow, onMove, header, footer }: DragListProps<T>) {
  const [dragging, setDragging] = useState<Dragging | null>(null);

  function begin(event: PointerEvent, from: number) {
    if (!(event.target as Element).closest("[data-handle]")) return;
    const boxes = [...event.currentTarget.parentElement!.children].map((row) =>
      row.getBoundingClientRect(),
    );
    const { top, height } = boxes[from]!;
    const landing = (distance: number) =>
      Math.max(
        0,
        boxes.findLastIndex((box) => box.top <= top + height / 2 + distance),
      );
    followPointer(event, {
      axis: "y",
      onMove: (distance) => setDragging({ from, to: landing(distance), distance, height }),
      onEnd(distance) {
        setDragging(null);
        onMove(from, landing(distance));
      },
    });
  }

  return (
    <ScrollView>
      {header}
      <div>
        {rows.map((row, index) => (
          <div
            key={keyOf(row)}
            onPointerDown={(event) => begin(event, index)}
            style={
              dragging
                ? {
                    position: "relative",
                    top: shiftOf(index, dragging),
                    zIndex: Number(index === dragging.from),
                  }
                : undefined
            }
          >
            {renderRow(row, index)}
          </div>
        ))}
      </div>
      {footer}
    </ScrollView>
  );
}

export const DragHandle = ({ children }: { children: ReactNode }) => (
  <div aria-hidden data-handle data-testid="drag-handle">
    {children}
  </div>
);
