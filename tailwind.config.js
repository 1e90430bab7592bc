const { palettes, typeScale } = require("./theme.config");

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // On a phone these need Reanimated, which metro.config.js leaves out.
  corePlugins: { animation: false, transitionProperty: false, transitionDuration: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(palettes.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    // Text follows the reader's size (rem) while spacing stays put (px), as on a phone.
    fontSize: mapValues(typeScale, (sizes) => sizes.map((size) => `${size / 16}rem`)),
    spacing: Object.fromEntries(Array.from({ length: 129 }, (_, half) => [half / 2, `${half * 2}px`])),
    borderRadius: { DEFAULT: "4px", chip: "12px", button: "15px", card: "20px", full: "9999px" },
    extend: {
      fontFamily: {
        regular: ["InterRegular", "sans-serif"],
        strong: ["InterBold", "sans-serif"],
        heavy: ["InterExtraBold", "sans-serif"],
      },
      opacity: { 12: "0.12" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
  ],
};
