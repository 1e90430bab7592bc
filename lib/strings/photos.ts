export const photos = {
  "photo.title": "Photos",
  "photo.add": "Add photo",
  "photo.open": "Photo {number}",
  "photo.alt": "The parking spot",
  "photo.missing": "Photo missing",
  "photo.remove": "Remove photo",
  "photo.removed": "Photo removed.",
  "photo.limit": "A parking can have {max} photos at most.",
  "photo.denied": "Camera permission is denied, so no photo can be taken. Your parking is saved.",

  "camera.title": "Camera",
  "camera.shutter": "Take photo",
  "camera.unavailable": "The camera would not start. Another app may be using it.",
} as const;
