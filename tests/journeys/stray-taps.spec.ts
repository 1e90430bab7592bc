import { button, confirm, field, openTab, standAt, tap } from "@/scripts/drive";
import { HELSINKI, shifted } from "@/scripts/sample/points";

import { addAnotherVehicle, expect, launch, park, test, text } from "../support/browser";

/** Taps a control, and with the clock stopped, whatever then comes under the finger. */
async function doubleTap(page, first, second) {
  await page.clock.pauseAt((await page.evaluate("Date.now()")) + 2000);
  await first.click();
  await expect(async () => {
    await page.clock.runFor(1);
    await expect(second).toBeDisabled({ timeout: 50 });
  }).toPass({ intervals: [20] });
  await second.click({ force: true });
  await page.clock.resume();
}

test("a double tap answers no question, and parks nothing after ending", async ({ page }) => {
  await page.clock.install();
  await launch(page);
  await park(page);
  await openTab(page, "settings");
  await doubleTap(page, button(page, "Delete all data"), page.getByTestId("confirm"));
  await tap(page, "Cancel");
  await openTab(page, "home");
  await doubleTap(page, button(page, "End parking"), button(page, "Park here"));
  await tap(page, "Undo");
  await expect(page.getByTestId("active-card")).toBeVisible();
  await openTab(page, "history");
  await expect(text(page, "No visits yet")).toBeVisible();
});

test("a save that is waiting outlasts another vehicle's ending, and does not interrupt a form", async ({ page }) => {
  await launch(page);
  await park(page);
  await addAnotherVehicle(page, "Van");
  await standAt(page, HELSINKI, 300);
  await page.reload();
  await tap(page, "Park here");
  await openTab(page, "nearby");
  await page.getByTestId("nearby-row").click();
  await tap(page, "End parking");
  await openTab(page, "vehicles");
  await tap(page, "Add vehicle");
  await standAt(page, HELSINKI, 5);
  await expect(text(page, "Your spot is saved.")).toBeVisible();
  await expect(page.getByRole("heading", { name: "New vehicle" })).toBeVisible();

  await openTab(page, "history");
  await page.getByTestId("history-row").click();
  await tap(page, /^Resume/);
  await expect(page.getByTestId("active-card")).toContainText("My car");
});

test("End parking waits for a bad cost to be put right, and undoing a replacement drops it quietly", async ({
  page,
}) => {
  await launch(page);
  await park(page, { note: "First" });
  await standAt(page, shifted(HELSINKI, 300));
  await expect(page.getByTestId("active-distance")).toHaveText("300 m");
  await tap(page, "Park here");
  await confirm(page);
  await button(page, "Undo").click({ trial: true });
  await field(page, "Cost").fill("4");
  await tap(page, "Undo");
  await expect(page.getByTestId("active-distance")).toHaveText("300 m");
  await page.getByTestId("active-card").click();
  await expect(field(page, "Note")).toHaveValue("First");
  await expect(text(page, /has been deleted/)).toBeHidden();
  await field(page, "Cost").fill("0.125");
  await tap(page, "End parking");
  await expect(text(page, "Not saved: Use at most two decimals.")).toBeVisible();
  await expect(field(page, "Cost")).toHaveValue("0.125");
});

test("a search does not outlive Delete all data", async ({ page }) => {
  await launch(page);
  await park(page);
  await tap(page, "End parking");
  await openTab(page, "history");
  await field(page, "Search").fill("clinic");
  await openTab(page, "settings");
  await tap(page, "Delete all data");
  await confirm(page);
  await button(page, "Add vehicle").waitFor();
  await openTab(page, "history");
  await expect(text(page, "No visits yet")).toBeVisible();
});
