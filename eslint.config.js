const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const forbidImports = (target, from) => ({
  target: target.map((directory) => `./src/${directory}`),
  from: from.map((directory) => `./src/${directory}`),
});

module.exports = defineConfig([
  { ignores: ["server", "src/api/generated", "**/dist", "**/.expo", "test-results"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/order": ["error", { groups: ["builtin", "external", "parent", "sibling"] }],
      // These parse every imported package, and tsc reports the same mistakes.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e"] },
            forbidImports(["components", "hooks"], ["screens"]),
            forbidImports(["api", "stores"], ["screens", "components"]),
            forbidImports(["services", "utils"], ["screens", "components", "stores"]),
          ],
        },
      ],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "__DEV__"],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/constants/theme.ts", "**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colors from constants/theme.ts.",
        },
      ],
    },
  },
]);
