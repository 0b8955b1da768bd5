const expo = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

// A folder imports only from the rows below its own.
const ROWS = [["screens"], ["components"], ["state"], ["storage", "imaging", "device"], ["geometry", "i18n", "utils"]];

const layerZones = ROWS.flatMap((row, index) =>
  row.map((folder) => ({
    target: `./src/${folder}`,
    from: ROWS.slice(0, index + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `./src/${other}`),
  })),
);
const storageOnlyThroughState = { target: ["./src/screens", "./src/components"], from: "./src/storage" };

const TESTS = ["**/*.test.js", "test/**"];

module.exports = [
  { ignores: ["android", "build", "dist", "ios", ".expo"] },
  ...expo,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }], "import/no-named-as-default-member": "off" } },
  {
    files: ["App.js", "src/**"],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, storageOnlyThroughState] }],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: ["aria-label", "label", "title", "message", "text", "placeholder"] },
        },
      ],
    },
  },
  {
    files: ["*.config.js", "e2e/**", "plugins/**", "scripts/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
];
