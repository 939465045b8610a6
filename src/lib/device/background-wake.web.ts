/** A page does not run once it is closed. */
export async function onBackgroundWake() {}
