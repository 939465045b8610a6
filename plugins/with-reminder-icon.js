const { path } = require("../assets/spark.json");
const { withAndroidResources } = require("./android-resources");

/** The status-bar icon. Only JavaScript names it, so resource shrinking is told to keep it. */
module.exports = (config) =>
  withAndroidResources(config, {
    "drawable/ic_reminder.xml": `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:pathData="${path}" />
</vector>`,
    "raw/keep_reminder_icon.xml": `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_reminder" />`,
  });
