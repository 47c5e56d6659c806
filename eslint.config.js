const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "store", "commands", "db", "lib"];
const LEAF_DIRECTORIES = ["constants", "locales"];
const APP_DIRECTORIES = [...LAYERS, ...LEAF_DIRECTORIES];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(" > ")}.`,
  })),
  { target: LEAF_DIRECTORIES, from: LAYERS, message: "constants/ and locales/ import no layer." },
  {
    target: "services",
    from: ["app", "store"],
    message: "Services do not depend on screens or stores.",
  },
  {
    target: APP_DIRECTORIES,
    from: ["services/device", "modules"],
    message: "Only entry points import device services.",
  },
];

const productionZone = {
  target: [...APP_DIRECTORIES, "services", "modules", "index.ts"],
  from: ["dev", "test", "e2e", "scripts"],
  message: "Production code does not import development code.",
};

module.exports = defineConfig([
  globalIgnores(["android", "ios", "**/dist", "**/.expo", "db/migrations", "test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "import/no-restricted-paths": ["error", { zones: [...importZones, productionZone] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, and the rules parse every dependency to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{lib,db,commands}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|react-.*|@react-.*|expo|expo-.*)$",
              message: "lib/, db/ and commands/ also run in Node.",
            },
          ],
        },
      ],
    },
  },
  {
    // Android stops JavaScript timers with the screen off, so the protocol runs on native ticks.
    files: ["lib/intercom/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...[
          "setTimeout",
          "setInterval",
          "setImmediate",
          "requestAnimationFrame",
          "Date",
          "performance",
        ].map((name) => ({ name, message: "Use handleTick and SessionContext.getNowMs." })),
      ],
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random", message: "Use IntercomDevice.generateRandomBytes." },
      ],
    },
  },
  { files: ["**/*.test.{ts,tsx}"], rules: { "import/no-restricted-paths": "off" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
