// Pictures every screen of the browser build, light and dark, on a real map with five years of history.
import { parseArgs } from "node:util";

import { chromium, type Page } from "@playwright/test";

import { launchOptions } from "./browser";
import { button, face, field, openTab, restoreFrom, setMapSource, standAt, tap } from "./drive";
import { saveAsBackup } from "./sample/backup-file";
import { sampleHistory } from "./sample/history";
import { HELSINKI, shifted } from "./sample/points";
import { readSpots } from "./sample/spots";
import { serveFolder } from "./static-server";

const { values } = parseArgs({
  options: {
    tiles: { type: "string" },
    places: { type: "string" },
    credit: { type: "string", default: "© OpenStreetMap contributors" },
    out: { type: "string", default: "dist/screens" },
    width: { type: "string", default: "360" },
    height: { type: "string", default: "740" },
    text: { type: "string", default: "100%" },
  },
});
const SETTLE_MS = 700;

async function tour(
  page: Page,
  tileUrl: string,
  backup: string,
  shoot: (name: string) => Promise<void>,
): Promise<void> {
  await button(page, "Add vehicle").waitFor();
  await shoot("welcome");
  await openTab(page, "history");
  await shoot("history-empty");
  await setMapSource(page, tileUrl, values.credit);
  await restoreFrom(page, backup);
  await shoot("home-suggestions");

  await tap(page, "Park here");
  await field(page, "Note").fill("Level 2, bay 41, by the lift");
  await shoot("parking");
  await tap(page, "Garage", "Add photo");
  await shoot("camera");
  await tap(page, "Take photo");
  await field(page, "Cost").fill("3,50");
  await tap(page, "Timer");
  await shoot("timer");
  await tap(page, "Start timer");
  await shoot("parking-details");
  await tap(page, "Adjust pin");
  await shoot("mark");
  await tap(page, "Back", "Save");
  await standAt(page, shifted(HELSINKI, -95, -80));
  await shoot("home");
  await tap(page, "Guide me");
  await page.getByTestId("guide-distance").waitFor();
  await face(page, 10);
  await shoot("guide");
  await standAt(page, shifted(HELSINKI, -6, -5));
  await shoot("arrived");
  await openTab(page, "nearby");
  await shoot("nearby");

  await openTab(page, "history");
  await shoot("history");
  await page.getByTestId("history-row").first().click();
  await shoot("visit");
  await tap(page, "Edit");
  await shoot("edit-visit");
  await openTab(page, "history");
  await tap(page, /^My car/, "Dates");
  await shoot("dates");
  await tap(page, /^Mar /);
  await shoot("march");
  await tap(page, "Places");
  await shoot("places");
  await tap(page, "Map");
  await shoot("places-map");
  await tap(page, "Cheapest in this area");
  await shoot("cheapest");
  await page.getByTestId("place-row").first().click();
  await shoot("place");

  await openTab(page, "vehicles");
  await shoot("vehicles");
  await tap(page, "Van");
  await shoot("vehicle");
  await openTab(page, "settings");
  await shoot("settings");
  await tap(page, "Offline maps", "Add area");
  await page.getByText(/Estimated size: \d/).waitFor();
  await shoot("add-area");
  await tap(page, "Download");
  await button(page, /^Delete: /).waitFor();
  await shoot("areas");
  await tap(page, "Back", "Map source");
  await shoot("map-source");
  await tap(page, "Back", "Delete all data");
  await shoot("erase");
}

async function main(): Promise<void> {
  if (!values.tiles || !values.places)
    throw new Error("Give --tiles FOLDER and --places CSV, both of central Helsinki.");
  const [app, tiles] = [await serveFolder("dist/web"), await serveFolder(values.tiles)];
  const history = sampleHistory({ seed: 5, visits: 2000, years: 5, spots: readSpots(values.places) });
  const backup = await saveAsBackup(history, "dist/screenshot-history.zip");
  const browser = await chromium.launch(launchOptions());
  const tours = (["light", "dark"] as const).map(async (colorScheme) => {
    const page = await browser.newPage({
      ...{ colorScheme, locale: "en-IE", timezoneId: "Europe/Helsinki", deviceScaleFactor: 2 },
      viewport: { width: Number(values.width), height: Number(values.height) },
      permissions: ["geolocation", "camera", "notifications"],
    });
    page.on("pageerror", console.error);
    await standAt(page, HELSINKI);
    await page.goto(app.url);
    await page.addStyleTag({ content: `html { font-size: ${values.text} }` });
    await tour(page, `${tiles.url}/{z}/{x}/{y}.png`, backup, async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${values.out}/${name}-${colorScheme}.png` });
    });
  });
  await Promise.all(tours).finally(() => Promise.all([browser.close(), app.close(), tiles.close()]));
}

void main();
