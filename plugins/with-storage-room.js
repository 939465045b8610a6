const { withGradleProperties } = require("expo/config-plugins");

// AsyncStorage stops at 6 MB on Android. An import holds the old data and the new at once.
const ROOM = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "256" };

module.exports = (config) =>
  withGradleProperties(config, (modded) => {
    modded.modResults = [...modded.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return modded;
  });
