import fs from "node:fs";

import { expect, test } from "vitest";

// NativeWind runs these through Reanimated, so on a phone one would crash the screen that has it.
const ANIMATED =
  /^([\w-]+:)*(animate-|transition(-|$)|duration-\d|delay-\d|ease-(in|out|linear)|\[(animation|transition))/;

function animatedClasses(source) {
  const strings = source.replace(/\/\*[^]*?\*\/|(^|\s)\/\/.*/g, "").match(/"[^"\n]*"|`[^`]*`/g) ?? [];
  return strings.flatMap((text) => text.slice(1, -1).split(/\s+/)).filter((name) => ANIMATED.test(name));
}

test("no class animates while Metro leaves Reanimated out", () => {
  expect(fs.readFileSync("metro.config.js", "utf8")).toContain("react-native-reanimated");
  expect(animatedClasses('<View className="p-2 animate-spin active:transition-colors" />')).toHaveLength(2);
  const files = ["app", "components"].flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  );
  const sources = files.filter((file) => /\.tsx?$/.test(file));
  expect(
    sources.flatMap((file) => animatedClasses(fs.readFileSync(file, "utf8")).map((name) => `${file}: ${name}`)),
  ).toEqual([]);
});
