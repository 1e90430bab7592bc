/** The browser's fields and map take taps without the pressable, so the spot is covered until the moment has passed. */
export function coverSpot({ x, y }: { x: number; y: number }, radius: number, ms: number): void {
  const cover = document.body.appendChild(document.createElement("div"));
  cover.style.cssText = `position: fixed; z-index: 99999; border-radius: 50%; left: ${x - radius}px; top: ${y - radius}px; width: ${2 * radius}px; height: ${2 * radius}px`;
  cover.onmousedown = (event) => event.preventDefault();
  cover.animate(null, ms).onfinish = () => cover.remove();
}
