export interface Loaded {
  /** Missing while it is on its way, or has failed to come. */
  code?: typeof import("./beyond-home");
  error?: unknown;
}
