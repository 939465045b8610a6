/** A browser decides for itself when the keyboard shows. */
export function raiseKeyboardWithWindow() {}
