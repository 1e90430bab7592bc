import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { Images } from "./images.types";
import { discardTemporary, readTemporary } from "./temporary-image";

// Keeps a level sign legible from across a garage, at a few hundred kilobytes.
const LONGEST_SIDE_PX = 1920;
const JPEG_QUALITY = 0.7;

export const images: Images = {
  // Encoding from the pixels also drops all metadata, the location included.
  async toJpeg({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONGEST_SIDE_PX) {
      context.resize(width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
    }
    try {
      const image = await context.renderAsync();
      const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      const saved = await saving.finally(() => image.release());
      const bytes = await readTemporary(saved.uri);
      discardTemporary(saved.uri);
      return { bytes, width: saved.width, height: saved.height };
    } finally {
      context.release();
      discardTemporary(uri);
    }
  },
};
