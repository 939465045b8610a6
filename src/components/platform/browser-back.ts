/** A phone has no browser's Back. */
export function useBrowserBack(_isHeld: boolean, _onBack: () => void) {}
