export function lightTap(): void {
  // Chromium logs an error for a vibration before the first tap.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(10);
}
