// Gathers drizzle-kit's SQL files into one JSON file, which Metro, Node and both test runners can all import.
import fs from "node:fs";

const files = fs.readdirSync("drizzle").filter((name) => name.endsWith(".sql"));
const scripts = files.sort().map((name) => fs.readFileSync(`drizzle/${name}`, "utf8"));
fs.writeFileSync("drizzle/migrations.json", `${JSON.stringify(scripts, null, 2)}\n`);
