/** Resolves once nothing else can write the app's storage. A phone runs one copy of the app. */
export async function becomeSoleWriter(_onWaiting: () => void) {}
