import type { MotionDevice } from "./motion.types";

/** Browsers keep the magnetometer to themselves. */
export const motion: MotionDevice = { watch: async () => () => undefined };
