// @ts-check
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// Without a device-transfer element, moving to a new phone by cable still copies the records.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
</data-extraction-rules>
`;

/**
 * Excludes all app data from cloud backup on Android 12 and later.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutAndroidBackup(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RULES_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
};
