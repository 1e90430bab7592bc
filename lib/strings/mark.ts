export const mark = {
  "mark.title": "Mark the spot",
  "mark.hint": "Drag or tap the map, or use the arrows, to put the crosshair on the car.",
  "mark.confirm": "Confirm spot",
} as const;
