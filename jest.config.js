const { readdirSync } = require("node:fs");

// A file in test/doubles stands in for the native library of the same name.
const doubles = Object.fromEntries(
  readdirSync("test/doubles")
    .filter((file) => file.endsWith(".js"))
    .map((file) => [`^${file.slice(0, -3)}$`, `<rootDir>/test/doubles/${file}`]),
);

const project = (displayName, platform, testMatch, ignored = []) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: ["/node_modules/", ...ignored],
  modulePathIgnorePatterns: ["<rootDir>/(build|dist)/"],
  testEnvironment: "@shopify/react-native-skia/jestEnv.js",
  resolver: "<rootDir>/test/resolver.js",
  setupFilesAfterEnv: ["@shopify/react-native-skia/jestSetup.js"],
  moduleNameMapper: doubles,
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/react-native-skia|uuid|p-limit|p-timeout|yocto-queue))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project("shared", "ios", ["**/*.test.js"], ["\\.phone\\.test\\.js$"]),
    project("ios", "ios", ["**/*.phone.test.js"]),
    project("android", "android", ["**/*.phone.test.js"]),
  ],
};
