/** A list draws one screenful at once and the rest in small steps, so that no frame waits for rows out of sight. */
export const LIST_PACE = {
  initialNumToRender: 7,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 16,
  windowSize: 4,
};
