const resolveReactNative = require("@react-native/jest-preset/jest/resolver");

// These two run their JavaScript implementation under Jest, which is in the files without `.native`.
const RUN_WITHOUT_NATIVE_CODE = /react-native-(skia|worklets)/;

module.exports = (request, options) => {
  const keepsNative = !RUN_WITHOUT_NATIVE_CODE.test(options.basedir + request);
  const extensions = options.extensions?.filter((extension) => keepsNative || !/native|ios|android/.test(extension));
  return resolveReactNative(request, { ...options, extensions });
};
