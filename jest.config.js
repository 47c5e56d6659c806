const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify",
  "@gorhom",
  "@noble",
  "victory-native",
  "sonner-native",
  "standard-navigation",
  "d3-",
  "internmap",
  "supercluster",
  "kdbush",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: { "\\.m?[jt]sx?$": ["babel-jest", { caller: { platform: "ios" } }] },
      setupFilesAfterEnv: ["<rootDir>/test/setup/runtime.ts"],
    },
    {
      ...sharedOptions,
      displayName: "screens",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: { "\\.mjs$": "babel-jest" },
      testEnvironment: "<rootDir>/test/setup/canvasKitEnvironment.js",
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/react-native-skia/jestSetup",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/setup/runtime.ts", "<rootDir>/test/setup/screens.ts"],
    },
  ],
};
