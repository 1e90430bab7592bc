export const mark = {
  "mark.title": "Mark the spot",
  "mark.hint": "Move the map to put the crosshair on the car",
  "mark.unread": "Coordinates look like 60.1699, 24.9384",
  "mark.fromYou": "{distance} from you",
  "mark.fromLast": "{distance} from your last position",
  "mark.wide": "Only good to ±{accuracy} from this far out. Zoom in.",
  "mark.roughPosition": "Your position is only good to ±{accuracy}. Move the crosshair to the car.",
  "mark.roughText": "This position is only good to ±{accuracy}.",
  "mark.text": "Coordinates or link",
  "mark.confirm": "Confirm spot",
} as const;
