export interface CompassReading {
  /** Clockwise from true north, or from magnetic north where the device knows no better. */
  degrees: number;
  isPoor: boolean;
}

export interface CompassDevice {
  /** Resolves to a function that stops the watch. A device with no compass may reject, or stay silent. */
  watch(onReading: (reading: CompassReading) => void): Promise<() => void>;
}
