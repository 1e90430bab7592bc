// Makes a backup with a made-up history, to restore into the app.
import { parseArgs } from "node:util";

import { saveAsBackup } from "./backup-file";
import { sampleHistory } from "./history";
import { readSpots } from "./spots";

const { values } = parseArgs({
  options: {
    visits: { type: "string", default: "2000" },
    years: { type: "string", default: "5" },
    seed: { type: "string", default: "1" },
    places: { type: "string" },
    out: { type: "string", default: "dist/sample-backup.zip" },
  },
});
const history = sampleHistory({
  seed: Number(values.seed),
  visits: Number(values.visits),
  years: Number(values.years),
  spots: values.places ? readSpots(values.places) : [],
});
void saveAsBackup(history, values.out).then((file) => console.log(`Wrote ${file}`));
