import fs from "node:fs";

import Papa from "papaparse";

import { distanceM } from "@/lib/rules/geometry";
import { standAt, tap } from "@/scripts/drive";

import { expect, launch, park, test, text } from "../support/browser";

const recording = process.env.RECORDED_WALK;

test("a recorded walk counts down to arrival", async ({ page }) => {
  test.skip(
    !recording,
    "Set RECORDED_WALK to a GPS recording that ends at the car. docs/figures.md gives its columns.",
  );
  const fixes = Papa.parse(fs.readFileSync(recording, "utf8"), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
  const car = fixes.at(-1);
  const metres = fixes.map((fix) => distanceM(fix, car));
  const farthest = metres.indexOf(Math.max(...metres));
  await launch(page, car);
  await park(page);
  await tap(page, "Guide me");
  for (let index = farthest; index < fixes.length; index += 1) {
    await standAt(page, fixes[index], Math.max(5, fixes[index].accuracy_m));
    await expect(page.getByTestId("guide-distance")).toHaveText(`${Math.round(metres[index])} m`);
    if (metres[index] > 20) await expect(text(page, "You're at your car")).toBeHidden();
  }
  await expect(text(page, "You're at your car")).toBeVisible();
});
