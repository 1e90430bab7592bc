const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// From the top down, as docs/architecture.md lists them. A layer imports only those below it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "components/ui",
  "lib/actions",
  "lib/db",
  "lib/device",
  "lib/format",
  "lib/rules",
  "lib/strings",
  "constants",
];
const BEHIND_HOOKS = ["lib/actions", "lib/db", "lib/device"];
const ALSO_FORBIDDEN = { hooks: ["components/ui"], "components/ui": [...BEHIND_HOOKS, "lib/rules", "constants"] };

const within = (folders) => `^@/(${folders.join("|")})(/|$)`;
const layerRules = LAYERS.map((layer, depth) => {
  const forbidden = [...LAYERS.slice(0, depth), ...(ALSO_FORBIDDEN[layer] ?? []), "scripts", "tests"];
  const patterns = [{ regex: `${within(forbidden)}|^\\.\\./`, message: "Imports run one way." }];
  if (depth < LAYERS.indexOf("hooks")) {
    patterns.push({
      regex: within(BEHIND_HOOKS),
      allowTypeImports: true,
      message: "Screens reach these through hooks.",
    });
  }
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
});

const LACKING = "Hermes lacks this, or gets it wrong on iOS, though Node and Chromium do not.";
const hermesRules = {
  files: ["{app,components,constants,hooks,lib}/**/*.{ts,tsx}"],
  rules: {
    "no-restricted-syntax": [
      "error",
      ...[
        "MemberExpression[object.name='Intl'][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]",
        "Property[key.name='style'][value.value='unit']",
        "Property[key.name=/^(notation|signDisplay)$/]",
        "MemberExpression[property.name=/^(formatToParts|formatRange|toSorted)$/]",
      ].map((selector) => ({ selector, message: LACKING })),
      { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Colours come from theme.config.js." },
    ],
  },
};

const readonly = (names) => Object.fromEntries(names.split(" ").map((name) => [name, "readonly"]));

module.exports = defineConfig([
  globalIgnores(["dist", "android", "ios", "test-results", ".expo"]),
  expo,
  {
    settings: {
      "import/internal-regex": "^@/",
      "import/resolver": {
        typescript: { extensions: [".ts", ".tsx", ".native.ts", ".native.tsx", ".d.ts", ".js", ".json"] },
      },
    },
    rules: {
      "import/namespace": ["error", { allowComputed: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", ["index", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  ...layerRules,
  hermesRules,
  { files: ["*.js"], languageOptions: { globals: readonly("__dirname") } },
  // Jest's mocks load modules late, on purpose.
  { files: ["tests/phone/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
