import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const FOLDERS = { web: "dist", ios: "dist-native", android: "dist-native" };

/** Strings from the widget's library, its handler and its views. Hermes bytecode keeps them too. */
const WIDGET_MARKS = ["RNWidgetBackgroundTask", "WIDGET_DELETED", "OPEN_URI", "SparkWidget"];

for (const [platform, output] of Object.entries(FOLDERS)) {
  const folder = join(output, "_expo/static/js", platform);
  const code = Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
  const hasWidget = platform === "android";
  const wrong = WIDGET_MARKS.filter((mark) => code.includes(mark) !== hasWidget);
  console.log(`${platform}: ${(code.length / 1e6).toFixed(2)} MB`);
  if (wrong.length) {
    console.error(`It ${hasWidget ? "lacks" : "holds"} widget code: ${wrong.join(", ")}`);
    process.exitCode = 1;
  }
}
