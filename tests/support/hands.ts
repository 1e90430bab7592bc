import { expect } from "@playwright/test";

const TYPING_PAUSE_MS = 700;

/** Two taps on one spot, 200 ms apart by their own time stamps however busy the machine is. */
export async function doubleTap(page, target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const input = await page.context().newCDPSession(page);
  const startedAt = Date.now() / 1000;
  for (const timestamp of [startedAt, startedAt + 0.2]) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await input.send("Input.dispatchMouseEvent", {
        type,
        timestamp,
        x: x + width / 2,
        y: y + height / 2,
        button: "left",
        clickCount: 1,
      });
    }
    await page.waitForTimeout(200);
  }
  await input.detach();
}

/** Stops to think before the last character, for longer than a form waits before it stores. */
export async function typeSlowly(page, box, words) {
  await box.fill(words.slice(0, -1));
  await page.waitForTimeout(TYPING_PAUSE_MS);
  await box.pressSequentially(words.slice(-1));
}

/** Taps each control where it stands: one that needs scrolling to fails the test. */
export async function tapInView(...targets) {
  for (const target of targets) {
    await expect(target).toBeInViewport({ ratio: 0.98 });
    await target.click();
  }
}
