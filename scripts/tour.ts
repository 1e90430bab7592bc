import type { Page } from "@playwright/test";

import type { TileSource } from "@/lib/rules/tile-source";

import { button, face, field, openTab, restoreFrom, setMapSource, standAt, tap } from "./drive";
import { HELSINKI, shifted } from "./sample/points";

/** Goes from a fresh install through every screen, and calls `visit` on each. The backup holds a sample history. */
export async function tourScreens(
  page: Page,
  source: TileSource,
  backup: string,
  visit: (screen: string) => Promise<void>,
): Promise<void> {
  await standAt(page, HELSINKI);
  await button(page, "Add vehicle").waitFor();
  await visit("welcome");
  await openTab(page, "history");
  await visit("history-empty");
  await setMapSource(page, source.url, source.credit);
  await restoreFrom(page, backup);
  await visit("home-suggestions");

  await tap(page, "Park here");
  await field(page, "Note").fill("Level 2, bay 41, by the lift");
  await visit("parking");
  await tap(page, "Garage", "Add photo");
  await button(page, "Take photo").click({ trial: true });
  await visit("camera");
  await tap(page, "Take photo");
  await page.getByTestId("photo").waitFor();
  await field(page, "Cost").fill("3,50");
  await tap(page, /^Timer/);
  await visit("timer");
  await tap(page, "Start timer");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await visit("parking-details");
  await tap(page, "Adjust pin");
  await visit("mark");
  await tap(page, "Back", "Save");
  await standAt(page, shifted(HELSINKI, -95, -80));
  await visit("home");
  await tap(page, "Guide me");
  await page.getByTestId("guide-distance").waitFor();
  await face(page, 10);
  await visit("guide");
  await standAt(page, shifted(HELSINKI, -6, -5));
  await visit("arrived");
  await openTab(page, "nearby");
  await visit("nearby");

  await openTab(page, "history");
  await visit("history");
  await page.getByTestId("history-row").first().click();
  await visit("visit");
  await tap(page, "Edit");
  await visit("edit-visit");
  await openTab(page, "history");
  await tap(page, /^My car/, "Dates");
  await visit("dates");
  await button(page, /^Mar /).last().click();
  await visit("march");
  await tap(page, "Places");
  await visit("places");
  await tap(page, "Map");
  await visit("places-map");
  await tap(page, "Cheapest in this area");
  await visit("cheapest");
  await page.getByTestId("place-row").first().click();
  await visit("place");

  await openTab(page, "vehicles");
  await visit("vehicles");
  await tap(page, "Van");
  await visit("vehicle");
  await openTab(page, "settings");
  await visit("settings");
  await tap(page, /^Offline maps/, "Add area");
  await page.getByTestId("area-estimate").getByText(/\d/).waitFor();
  await visit("add-area");
  await tap(page, "Download");
  await button(page, /^Delete: /).waitFor();
  await visit("areas");
  await tap(page, "Back", /^Map source/);
  await visit("map-source");
  await tap(page, "Back", "Delete all data");
  await visit("erase");
}
