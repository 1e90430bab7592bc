export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Images {
  /** Encodes a capture or the picker's copy as it is stored, upright, and discards that file. */
  toJpeg(capture: Picture): Promise<{ bytes: Uint8Array; width: number; height: number }>;
}
