const { AndroidConfig, withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const KEEP_ORIENTATION = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

// Android 16 ignores the portrait setting on tablets unless asked.
const withPortraitAndroid = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.property ?? []).filter(({ $ }) => $["android:name"] !== KEEP_ORIENTATION);
    application.property = [...others, { $: { "android:name": KEEP_ORIENTATION, "android:value": "true" } }];
    return mod;
  });

// Expo's portrait includes upside down, to which an iPad turns when it leans towards its top edge.
const withPortraitIpad = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults["UISupportedInterfaceOrientations~ipad"] = ["UIInterfaceOrientationPortrait"];
    return mod;
  });

/** A turn of the interface would move the picture off the drawing. */
module.exports = (config) => withPortraitIpad(withPortraitAndroid(config));
