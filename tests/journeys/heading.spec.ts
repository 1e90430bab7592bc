import { standAt, tap } from "@/scripts/drive";
import { HELSINKI, shifted } from "@/scripts/sample/points";

import { expect, launch, park, test, text } from "../support/browser";

/** As Safari reports a heading, with its error in degrees. */
const sendHeading = (page, webkitCompassHeading, webkitCompassAccuracy) =>
  page.evaluate((reading) => dispatchEvent(Object.assign(new Event("deviceorientation"), reading)), {
    webkitCompassHeading,
    webkitCompassAccuracy,
  });

test("the dial and a hint show an unsure compass, until it is sure again", async ({ page }) => {
  await launch(page);
  await park(page);
  await standAt(page, shifted(HELSINKI, -80));
  await tap(page, "Guide me");
  await expect(text(page, /No compass reading/)).toBeVisible();

  await sendHeading(page, 300, 60);
  await expect(page.getByTestId("guide-dial")).toHaveAccessibleName("Arrow to the car, unsure");
  await expect(text(page, /compass is unsure/)).toBeVisible();
  await expect(page.getByTestId("guide-arrow")).toHaveAttribute("style", /rotate\(60deg\)/);

  await sendHeading(page, 300, 10);
  await expect(page.getByTestId("guide-dial")).toHaveAccessibleName("Arrow to the car");
  await expect(text(page, /compass/)).toBeHidden();
});
