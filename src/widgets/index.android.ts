import { registerWidgetTaskHandler } from "react-native-android-widget";

import { onDeleteAll } from "@/lib/store/headless";

import { createWidgetSync } from "./sync";

export function registerWidget() {
  const { handle, redraw } = createWidgetSync();
  registerWidgetTaskHandler(handle);
  onDeleteAll(redraw);
}
