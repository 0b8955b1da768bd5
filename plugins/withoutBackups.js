const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate } = require("expo/config-plugins");
const { withAndroidXml } = require("./withAndroidXml");

const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// From Android 12, allowBackup="false" no longer stops a transfer to another device.
function withoutAndroidTransfers(config) {
  const everything = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const withRules = withAndroidXml(config, "main/res/xml/data_extraction_rules.xml", {
    "data-extraction-rules": { "cloud-backup": everything, "device-transfer": everything },
  });
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
}

// async-storage excludes its own folder in Application Support, and iOS never backs up Caches.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documents.setResourceValues(backupValues)`;

const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "without-backups",
      comment: "//",
    }).contents;
    return mod;
  });

module.exports = (config) => withoutIosBackup(withoutAndroidTransfers(config));
