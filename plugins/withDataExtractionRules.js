const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_PATH = require.resolve("./data_extraction_rules.xml");

/** On Android 12 and later, keeps the user's data out of cloud backups and includes it in a phone-to-phone transfer. */
module.exports = function withDataExtractionRules(config) {
  const configWithResource = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      await cp(RULES_PATH, path.join(resourceDirectory, "xml", path.basename(RULES_PATH)));
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
