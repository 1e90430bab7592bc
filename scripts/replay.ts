// Runs recordings through the app's own rules: node --import tsx scripts/replay.ts KIND FILE...
import fs from "node:fs";

import Papa from "papaparse";

import { geodesy } from "./replays/geodesy";
import { compass, motion } from "./replays/heading";
import type { Row } from "./replays/row";
import { save } from "./replays/save";
import { walk } from "./replays/walk";

const replays: Record<string, (rows: Row[]) => unknown> = { geodesy, save, walk, compass, motion };

async function main([kind = "", ...files]: string[]): Promise<void> {
  const replay = replays[kind];
  if (!replay || files.length === 0) {
    console.error(`Usage: replay.ts ${Object.keys(replays).join("|")} FILE...`);
    process.exit(2);
  }
  for (const file of files) {
    const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
    console.log(JSON.stringify(await replay(Papa.parse<Row>(fs.readFileSync(file, "utf8"), options).data)));
  }
}

void main(process.argv.slice(2));
