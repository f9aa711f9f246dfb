const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "msw",
  "@mswjs",
  "@open-draft",
  "rettime",
  "until-async",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev/services"],
  setupFiles: ["<rootDir>/test/nativeMocks.ts", "<rootDir>/test/hermes.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
