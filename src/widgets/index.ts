/** Only Android has the widget, and the other bundles hold none of its code. */
export function registerWidget() {}
