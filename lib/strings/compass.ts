export const compass = {
  "compass.missing": "No compass reading. Follow the map, or walk on to get an arrow.",
  "compass.course": "No compass reading. The arrow goes by the way you walk.",
  "compass.unsure": "The compass is unsure. Step away from metal and turn around once.",
  "compass.arrow": "Arrow to the car",
  "compass.unsureArrow": "Arrow to the car, unsure",
} as const;
