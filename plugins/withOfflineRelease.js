const { withAndroidXml } = require("./withAndroidXml");

// The development client needs these to reach Metro and to show its overlays, so only the release build loses them.
const DEVELOPMENT_PERMISSIONS = ["INTERNET", "ACCESS_NETWORK_STATE", "SYSTEM_ALERT_WINDOW"];

module.exports = (config) =>
  withAndroidXml(config, "release/AndroidManifest.xml", {
    manifest: {
      $: {
        "xmlns:android": "http://schemas.android.com/apk/res/android",
        "xmlns:tools": "http://schemas.android.com/tools",
      },
      "uses-permission": DEVELOPMENT_PERMISSIONS.map((name) => ({
        $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
      })),
    },
  });
