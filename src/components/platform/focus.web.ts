export function focusSoon(find: () => HTMLElement | null | undefined) {
  requestAnimationFrame(() => {
    const element = find();
    element?.focus({ preventScroll: true });
    if (element instanceof HTMLTextAreaElement) element.selectionStart = element.value.length;
  });
}
