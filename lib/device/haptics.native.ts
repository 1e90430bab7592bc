import * as Haptics from "expo-haptics";

// A phone without a motor rejects, and there is nothing to do about it.
const ignore = (): void => undefined;

export const lightTap = (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
