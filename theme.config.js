// Every colour and type size of the app. Tailwind's classes and the few raw styles both read them here.
const palettes = {
  light: {
    page: "#FAFAFA",
    card: "#FFFFFF",
    raised: "#F3F4F6",
    ink: "#1A1A1A",
    quiet: "#6A707E",
    line: "#E5E7EB",
    fill: "#FF6A00",
    onfill: "#111315",
    brand: "#B34B00",
    good: "#167D3C",
    caution: "#986207",
    danger: "#BF3636",
    info: "#2F67C4",
    paper: "#FFFFFF",
  },
  dark: {
    page: "#111315",
    card: "#1C1F22",
    raised: "#24272A",
    ink: "#E5E7EB",
    quiet: "#B4B9C1",
    line: "#303338",
    fill: "#FF6A00",
    onfill: "#111315",
    brand: "#FF8533",
    good: "#22C55E",
    caution: "#F59E0B",
    danger: "#F26C6C",
    info: "#5D98F8",
    paper: "#FFFFFF",
  },
};

const vehiclePaints = {
  orange: "#FF6A00",
  red: "#DC2626",
  yellow: "#FACC15",
  green: "#15803D",
  blue: "#2563EB",
  purple: "#7C3AED",
  white: "#F9FAFB",
  silver: "#9CA3AF",
  black: "#1F2937",
};

/** Font size and line height, in points. */
const typeScale = {
  huge: [48, 56],
  title: [28, 34],
  heading: [17, 23],
  body: [15, 21],
  // With a line height iOS sets a field's text too low, and under 16 Safari zooms in on it.
  field: [16],
  secondary: [13, 18],
  caption: [12, 16],
};

module.exports = { palettes, vehiclePaints, typeScale };
