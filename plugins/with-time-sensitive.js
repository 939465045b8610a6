const { withEntitlementsPlist, withXcodeProject } = require("expo/config-plugins");

const ENTITLEMENT = "com.apple.developer.usernotifications.time-sensitive";
const PHASE = "Check time-sensitive alerts";
const FIX = "in .env and run pnpm expo prebuild --clean.";

// Xcode's ACTION is `install` for an archive, which only a paid account can distribute.
const CHECK = [
  "case $APPLE_ACCOUNT/$CONFIGURATION/$ACTION in",
  "paid/*) ;;",
  `free/*/install) echo 'error: This archive would lack time-sensitive alerts. Set APPLE_ACCOUNT=paid ${FIX}'; exit 1 ;;`,
  "free/* | */Debug/*) echo 'warning: This build lacks time-sensitive alerts, so a Focus can silence doses.' ;;",
  `*) echo 'error: Time-sensitive alerts need a paid Apple account. Set APPLE_ACCOUNT to paid or free ${FIX}'; exit 1 ;;`,
  "esac",
].join(" ");

/**
 * A free Apple ID cannot sign the time-sensitive entitlement, so only `APPLE_ACCOUNT=paid` adds it.
 * A build phase keeps a release from going without it unnoticed.
 */
module.exports = function withTimeSensitive(config) {
  const account = ["paid", "free"].find((one) => one === process.env.APPLE_ACCOUNT) ?? "unknown";

  const entitled = withEntitlementsPlist(config, (modded) => {
    if (account === "paid") modded.modResults[ENTITLEMENT] = true;
    else delete modded.modResults[ENTITLEMENT];
    return modded;
  });

  return withXcodeProject(entitled, (modded) => {
    const project = modded.modResults;
    project.addToBuildSettings("APPLE_ACCOUNT", account);
    if (!project.pbxItemByComment(PHASE, "PBXShellScriptBuildPhase")) {
      project.addBuildPhase([], "PBXShellScriptBuildPhase", PHASE, project.getFirstTarget().uuid, {
        shellPath: "/bin/sh",
        shellScript: CHECK,
      });
    }
    return modded;
  });
};
