export const spotText = {
  "spotText.none": "No coordinates or map link found. Enter them like 60.1699, 24.9384.",
  "spotText.tooLong": "This text is over {max} characters. Paste only the coordinates or the link.",
  "spotText.several": "This text names more than one spot. Paste only the one that you want.",
  "spotText.noPosition": "This shared parking has no position.",
  "spotText.shortLink":
    "A short link holds no coordinates. Open it, press and hold the spot, and paste the coordinates that the map shows.",
  "spotText.nameOnly":
    "This link holds no coordinates of the spot. Open it, press and hold the spot, and paste the coordinates that the map shows.",
  "spotText.otherLink":
    "Only links of Google Maps, Apple Maps and OpenStreetMap can be read. Paste the spot's coordinates instead.",
  "spotText.range": "Latitude comes first and goes up to 90. Longitude goes up to 180.",
  "spotText.minutes": "Minutes and seconds must be below 60.",
  "spotText.hemispheres": "Give N or S for one number and E or W for the other, or use minus signs alone.",
  "spotText.commas": "These commas could be read two ways. Use points for decimals, like 60.1699, 24.9384.",
} as const;
