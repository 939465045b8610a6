const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { withAndroidResources, withAndroidString } = require("./android-resources");

// Spanish and Chinese are model-translated.
const LABELS = { en: "New spark", es: "Nueva chispa", zh: "新闪念" };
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
  const labelled = withAndroidString(config, "new_spark", LABELS);

  return withAndroidManifest(withAndroidResources(labelled, files), (modded) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modded.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== SHORTCUTS),
      { $: { "android:name": SHORTCUTS, "android:resource": "@xml/spark_shortcut" } },
    ];
    return modded;
  });
};
