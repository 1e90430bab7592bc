export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Images {
  /** Encodes a capture as it is stored, and discards the capture. */
  toJpeg(capture: Picture): Promise<{ bytes: Uint8Array; width: number; height: number }>;
}
