const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// Imports run one way: a folder may not import those listed for it. Types pass freely from actions and below.
const ABOVE_HOOKS = ["app", "components"];
const ABOVE_ACTIONS = [...ABOVE_HOOKS, "hooks"];
const ABOVE_STORAGE = [...ABOVE_ACTIONS, "lib/actions"];
const BELOW_HOOKS = ["lib/actions", "lib/db", "lib/device"];
const FORBIDDEN = {
  app: [],
  components: ["app"],
  hooks: ABOVE_HOOKS,
  "lib/actions": ABOVE_ACTIONS,
  "lib/db": ABOVE_STORAGE,
  "lib/device": [...ABOVE_STORAGE, "lib/db"],
  "lib/{rules,strings}": [...ABOVE_ACTIONS, ...BELOW_HOOKS],
};
const paths = (folders) => folders.flatMap((folder) => [`@/${folder}`, `@/${folder}/*`]);
const layerRules = Object.entries(FORBIDDEN).map(([folder, forbidden]) => {
  const patterns = [{ group: [...paths([...forbidden, "scripts", "tests"]), "../*"], message: "Imports run one way." }];
  if (ABOVE_HOOKS.includes(folder)) {
    patterns.push({ group: paths(BELOW_HOOKS), allowTypeImports: true, message: "Screens reach these through hooks." });
  }
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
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
