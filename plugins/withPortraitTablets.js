const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const KEEP_ORIENTATION = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

// Android 16 ignores the portrait setting on tablets unless asked, and a turn would move the picture off the drawing.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.property ?? []).filter(({ $ }) => $["android:name"] !== KEEP_ORIENTATION);
    application.property = [...others, { $: { "android:name": KEEP_ORIENTATION, "android:value": "true" } }];
    return mod;
  });
