import { PixelRatio } from "react-native";
import { requestWidgetUpdate } from "react-native-android-widget";

import type { WidgetContent } from "./content";
import { titleLines } from "./layout";
import { SparkWidget } from "./SparkWidget";

/** Draws every copy on the home screen, in both schemes, which the launcher switches between. */
export const drawWidgets = (content: WidgetContent) =>
  requestWidgetUpdate({
    widgetName: "SparkWidget",
    renderWidget({ height }) {
      const props = { content, lines: titleLines(height, PixelRatio.getFontScale()) };
      return {
        light: <SparkWidget {...props} scheme="light" />,
        dark: <SparkWidget {...props} scheme="dark" />,
      };
    },
  });
