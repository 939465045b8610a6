const { withAndroidString } = require("./android-resources");

/** The widget's name in the launcher's list. Spanish and Chinese are model-translated. */
module.exports = (config) =>
  withAndroidString(config, "widget_label", {
    en: "Sparks and one thing",
    es: "Chispas y una cosa",
    zh: "闪念与今日一事",
  });
