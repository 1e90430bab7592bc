export const photos = {
  "photo.add": "Add photo",
  "photo.pick": "Choose photo",
  "photo.unreadable": "That file is not a picture that this device can read. Choose another, such as a JPEG or PNG.",
  "photo.pickerLost": "The photo picker did not open. Swipe this app away from the recent apps, and open it again.",
  "photo.saving": "Saving the photo…",
  "photo.open": "Photo {number}",
  "photo.alt": "The parking spot or its receipt",
  "photo.missing": "Photo missing",
  "photo.remove": "Remove photo",
  "photo.removed": "Photo removed.",
  "photo.limit": "A parking can have {max} photos at most.",
  "photo.denied":
    "Camera permission is denied, so no photo can be taken. Your parking is saved, and you can still choose a photo.",

  "camera.title": "Camera",
  "camera.shutter": "Take photo",
  "camera.unavailable": "The camera would not start. Another app may be using it.",
} as const;
