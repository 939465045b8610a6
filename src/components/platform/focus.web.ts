/** A browser leaves the caret before words that a field was given. */
export function focusAtEnd(element: HTMLElement | null | undefined) {
  element?.focus({ preventScroll: true });
  if (element instanceof HTMLTextAreaElement) element.selectionStart = element.value.length;
}

export function focusSoon(find: () => HTMLElement | null | undefined) {
  requestAnimationFrame(() => focusAtEnd(find()));
}

export const focusMounted = focusAtEnd;
