import { parseArgs } from "node:util";

import { encodeBackup } from "@/store/persistence/backupFile";
import { bundledText } from "@/test/support/bundledText";
import { heavyLearner } from "./heavyLearner";

/** Beyond this, the file would be larger than the app restores. */
const MOST_YEARS = 20;

const { values } = parseArgs({ options: { years: { type: "string", default: "10" } }, strict: false });
const years = Number(String(values.years));

if (years > 0 && years <= MOST_YEARS) {
  const now = Date.now();
  console.log(encodeBackup(heavyLearner(bundledText, years, now), now));
} else {
  console.error(`--years takes a number above 0 and up to ${MOST_YEARS}, such as 10 or 0.5.`);
  process.exitCode = 1;
}
