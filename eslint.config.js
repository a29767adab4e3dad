const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A folder may import only from those after it.
const layers = ["routing", "app", "components", "hooks", "contexts", "store", "services", "utils"];
const tooling = ["dev", "test", "scripts"];
const zone = (target, above) => ({ target, from: [...tooling, ...above] });

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/dist-*/", "**/.expo/", "**/expo-env.d.ts", "test-results/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules", "\\.json$"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            zone(["index.ts", "launch.tsx"], []),
            ...layers.map((layer, depth) => zone(layer, layers.slice(0, depth))),
            zone(["types", "constants"], layers),
          ],
        },
      ],
    },
  },
  {
    // Only a require can be left out of one platform's export.
    files: ["components/Keyboard.tsx"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
