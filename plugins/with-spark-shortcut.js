const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { withAndroidResources } = require("./android-resources");

// The launcher reads these itself, in the device's language. Spanish and Chinese are model-translated.
const LABELS = { values: "New spark", "values-es": "Nueva chispa", "values-zh": "新闪念" };
const SHORTCUTS = "android.app.shortcuts";

/** A long press on the launcher icon offers "New spark", which opens the capture field. */
module.exports = function withSparkShortcut(config) {
  const { package: id } = config.android;
  const files = {
    "xml/spark_shortcut.xml": `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="new_spark" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/new_spark">
    <intent android:action="android.intent.action.VIEW" android:data="${config.scheme}://?capture=" android:targetPackage="${id}" android:targetClass="${id}.MainActivity" />
  </shortcut>
</shortcuts>`,
  };
  for (const [folder, label] of Object.entries(LABELS)) {
    files[`${folder}/spark_shortcut.xml`] =
      `<resources><string name="new_spark">${label}</string></resources>`;
  }

  return withAndroidManifest(withAndroidResources(config, files), (modded) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modded.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== SHORTCUTS),
      { $: { "android:name": SHORTCUTS, "android:resource": "@xml/spark_shortcut" } },
    ];
    return modded;
  });
};
