import { button, confirm, face, field, openTab, restoreFrom, setMapSource, standAt, tap } from "@/scripts/drive";
import { HELSINKI, shifted } from "@/scripts/sample/points";

import {
  addAnotherVehicle,
  addPhotos,
  arrowAngle,
  expect,
  launch,
  loadedImages,
  longPress,
  notified,
  park,
  recordNotifications,
  shown,
  startTimer,
  test,
  text,
} from "../support/browser";
import { startTileServer } from "../support/tile-server";

test("check 1: Park here puts a pin at the position, and the card shows 0 m", async ({ page }) => {
  await launch(page);
  await tap(page, "Park here");
  await expect(page.getByTestId("coordinates")).toHaveText("60.17050, 24.94450");
  await tap(page, "Save");
  await expect(shown(page, "map-pin")).toHaveCount(1);
  await expect(page.getByTestId("active-distance")).toHaveText("0 m");
});

test("check 2: with location denied, a long press saves a spot by hand", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await launch(page, null);
  await expect(text(page, /Location permission is denied/)).toBeVisible();
  await expect(button(page, "Open settings")).toBeVisible();
  await longPress(page, page.getByTestId("map"));
  await confirm(page);
  await expect(text(page, /Marked by hand/)).toBeVisible();
  await page.reload();
  await expect(page.getByTestId("active-card")).toBeVisible();
});

test("check 3: walking back, the distance falls and the arrow points at the car", async ({ page }) => {
  await launch(page);
  await park(page);
  await tap(page, "Guide me");
  // From the south-west the car bears 36.9 degrees.
  for (const [metres, heading] of [
    [200, 0],
    [150, 350],
    [80, 120],
    [30, 37],
  ]) {
    await standAt(page, shifted(HELSINKI, -0.8 * metres, -0.6 * metres));
    await expect(page.getByTestId("guide-distance")).toHaveText(`${metres} m`);
    await expect(text(page, "Head north-east")).toBeVisible();
    await face(page, heading);
    await expect
      .poll(async () => Math.abs((((await arrowAngle(page)) - (36.9 - heading) + 540) % 360) - 180))
      .toBeLessThan(2);
  }
  await expect(page.locator(".map-line")).toBeVisible();
  await standAt(page, shifted(HELSINKI, -14));
  await expect(text(page, "You're at your car")).toBeVisible();
});

test("check 4: Open in map app asks for walking directions to the car", async ({ page }) => {
  await page.addInitScript("window.open = (url) => ((window.opened = url), {})");
  await launch(page);
  await park(page);
  await tap(page, "Guide me", "Open in map app");
  expect(await page.evaluate("window.opened")).toBe(
    "https://www.google.com/maps/dir/?api=1&destination=60.170500%2C24.944500&travelmode=walking",
  );
});

async function withTimer(page) {
  await recordNotifications(page);
  await page.clock.install();
  await launch(page);
  await tap(page, "Park here");
  await startTimer(page, 20, 10);
}

test("check 5: after a restart, the warning comes at 10 min and the expiry at 20", async ({ page }) => {
  await withTimer(page);
  await page.reload();
  await expect(page.getByTestId("active-card")).toContainText(/(19:\d\d|20:00) left/);
  await page.clock.fastForward("09:00");
  expect(await notified(page)).toEqual([]);
  await page.clock.fastForward("01:00");
  await expect.poll(() => notified(page)).toEqual(["My car: 10 min of parking left"]);
  await page.clock.fastForward("09:00");
  expect(await notified(page)).toHaveLength(1);
  await page.clock.fastForward("01:00");
  await expect.poll(() => notified(page)).toEqual(["My car: 10 min of parking left", "My car: parking time is up"]);
  await page.evaluate("window.notified[1].onclick()");
  await expect(page.getByTestId("guide-distance")).toBeVisible();
});

test("check 6: after ending the parking no reminder arrives", async ({ page }) => {
  await withTimer(page);
  await tap(page, "End parking");
  await expect(text(page, "Parking ended.")).toBeVisible();
  await page.clock.fastForward("12:00");
  expect(await notified(page)).toEqual([]);
  await page.reload();
  await expect(button(page, "Park here")).toBeVisible();
  await page.clock.fastForward("30:00");
  expect(await notified(page)).toEqual([]);
});

test("check 7: photos and details survive a restart, and a sixth photo is blocked", async ({ page }) => {
  await launch(page);
  await tap(page, "Park here");
  await addPhotos(page, 2);
  await field(page, "Cost").fill("3.50");
  await field(page, "Note").fill("Level 2, bay 41");
  await tap(page, "Garage", "Save");
  await page.getByTestId("active-card").waitFor();
  await page.reload();

  await page.getByTestId("active-card").click();
  await expect(button(page, "Garage")).toHaveAttribute("aria-pressed", "true");
  await expect(field(page, "Cost")).toHaveValue("3.50");
  await expect(field(page, "Note")).toHaveValue("Level 2, bay 41");
  await expect.poll(() => loadedImages(shown(page, "photo").locator("img"))).toBe(2);
  await addPhotos(page, 3);
  await tap(page, "Add photo");
  await expect(text(page, "A parking can have 5 photos at most.")).toBeVisible();
  await expect(button(page, "Take photo")).toBeHidden();
});

test("check 8: Park here again makes an active parking with the same spot, type and note", async ({ page }) => {
  await launch(page);
  await park(page, { type: "Garage", cost: "4", note: "Level 2" });
  await tap(page, "End parking");
  await standAt(page, shifted(HELSINKI, 120));
  await openTab(page, "history");
  await page.getByTestId("history-row").click();
  await tap(page, "Park here again");
  await expect(field(page, "Note")).toHaveValue("Level 2");
  await expect(page.getByTestId("coordinates")).toHaveText("60.17050, 24.94450");
  await expect(button(page, "Garage")).toHaveAttribute("aria-pressed", "true");
  await expect(field(page, "Cost")).toHaveValue("");
  await tap(page, "Save");
  await expect(page.getByTestId("active-distance")).toHaveText("120 m");
});

test("check 9: Nearby lists the vehicle at 100 m before the one at 1 km", async ({ page }) => {
  await launch(page, shifted(HELSINKI, 100));
  await park(page);
  await standAt(page, shifted(HELSINKI, -1000));
  await expect(page.getByTestId("active-distance")).toHaveText("1.1 km");
  await addAnotherVehicle(page, "Van");
  await park(page);
  await standAt(page, HELSINKI);
  await openTab(page, "nearby");
  await expect(page.getByTestId("nearby-row")).toHaveText([/My car.*Parked.*100 m/, /Van.*Parked.*1 km/]);
  await page.getByTestId("nearby-row").last().click();
  await expect(page.getByTestId("guide-distance")).toHaveText("1 km");
});

test("check 10: a downloaded area draws with the network cut, under the pin", async ({
  page,
  context,
  allowedErrors,
}) => {
  allowedErrors.push(/net::ERR_(CONNECTION|INTERNET|EMPTY)/);
  const server = await startTileServer();
  await launch(page);
  await park(page);
  await setMapSource(page, server.source.url, server.source.credit);
  await tap(page, /^Offline maps/, "Add area", "Zoom in");
  await field(page, "Name").fill("Centre");
  await expect(page.getByTestId("area-estimate")).toHaveText(/\d+ kB/);
  await tap(page, "Download");
  await expect(page.getByTestId("area-row")).toContainText(/Centre\d+ kB/);

  await server.close();
  await page.reload();
  await page.getByTestId("active-card").waitFor();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await tap(page, "Guide me");
  // Guide is a level above the area's top zoom, so these are enlarged.
  await expect
    .poll(() => loadedImages(shown(page, "map").locator(".map-region img.leaflet-tile-loaded")))
    .toBeGreaterThan(0);
  await expect(shown(page, "map-pin")).toBeVisible();
  await expect(text(page, "© Test maps")).toBeVisible();
});

test("check 11: a backup brings back the vehicles, parkings, photos and timer after Delete all data", async ({
  page,
}) => {
  await withTimer(page);
  await addPhotos(page, 1);
  await field(page, "Note").fill("Level 2");
  await addAnotherVehicle(page, "Van");
  await openTab(page, "settings");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Back up now")]);
  const file = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(file);
  await expect(text(page, /Last backup file made/)).toBeVisible();

  await tap(page, "Delete all data");
  await expect(page.getByRole("dialog")).toContainText("open your drive's app");
  await confirm(page);
  await expect(field(page, "Name")).toHaveValue("My car");
  await page.clock.fastForward("11:00");
  expect(await notified(page)).toEqual([]);

  await restoreFrom(page, file);
  await tap(page, "Vehicle: Van");
  await page.getByRole("dialog").getByText("My car").click();
  await page.getByTestId("active-card").click();
  await expect(field(page, "Note")).toHaveValue("Level 2");
  await expect.poll(() => loadedImages(shown(page, "photo").locator("img"))).toBe(1);
  await page.clock.fastForward("09:00");
  await expect.poll(() => notified(page)).toEqual(["My car: parking time is up"]);
});

test("check 12: saved offline it shows coordinates, and the address fills in on reconnecting", async ({
  page,
  context,
}) => {
  await page.addInitScript("window.parkingGeocoder = { lookup: async () => 'Kaivokatu 1, Helsinki' }");
  await launch(page);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await park(page);
  await expect(page.getByTestId("active-card")).toContainText("60.17050, 24.94450");
  await context.setOffline(false);
  await expect(page.getByTestId("active-card")).toContainText("Kaivokatu 1, Helsinki");
});
