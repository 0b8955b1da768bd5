const { join } = require("node:path");
const { withDangerousMod, XML } = require("expo/config-plugins");

/** Writes an XML file of the app's own under android/app/src. */
exports.withAndroidXml = (config, file, xml) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, "app/src", file), xml });
      return mod;
    },
  ]);
