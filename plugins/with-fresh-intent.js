const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const FORGET_OLD_INTENT = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`;

/**
 * Android restores an activity with the link, share or notification that first started it. Only the
 * activity can tell that from the same words sent again, so it drops them before any library looks.
 */
module.exports = (config) =>
  withMainActivity(config, (modded) => {
    modded.modResults.contents = CodeGenerator.mergeContents({
      src: modded.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: "fresh-intent",
      comment: "    //",
    }).contents;
    return modded;
  });
