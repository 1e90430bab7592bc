export const compass = {
  "guide.noCompass": "No compass reading, so there is no arrow. Follow the map.",
  "guide.calibrate": "The compass is unsure. Hold the phone flat, away from metal, and move it in a figure of eight.",
  "guide.arrow": "Arrow to the car",
} as const;
