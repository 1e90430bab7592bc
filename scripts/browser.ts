import fs from "node:fs";

import { chromium, type LaunchOptions } from "@playwright/test";

import { canUseApt, ensureProgram, findProgram } from "./programs";
import { run } from "./run";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const USUAL_PLACES = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

const findBrowser = (): string | undefined =>
  [process.env.CHROME_PATH, ...NAMES.map(findProgram), ...USUAL_PLACES, chromium.executablePath()].find(
    (file) => file && fs.existsSync(file),
  );

/** Installs a browser if there is none: Debian's own package, and elsewhere Playwright's. Ubuntu's is only a snap. */
export function ensureBrowser(): void {
  if (findBrowser()) return;
  if (canUseApt() && /^ID=debian$/m.test(fs.readFileSync("/etc/os-release", "utf8"))) ensureProgram("chromium");
  else run("playwright install --with-deps chromium");
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findBrowser(),
  args: ["--disable-quic", "--use-fake-device-for-media-stream"],
});
