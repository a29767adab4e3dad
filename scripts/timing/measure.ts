// How often each highlight timing lights the word being spoken: npm run timing -- FILE
import type { HighlightTiming } from "@/constants/guidedOptions";
import { MEASURED_RECITER, wordTimer } from "@/utils/timing/wordShares";

import { asPercentage, readWordTimes, shareLitRight } from "./wordTimes";

const ayahs = readWordTimes();
const measure = (timing: HighlightTiming) =>
  asPercentage(
    shareLitRight(ayahs, ({ words, durationMs }) => wordTimer(words, timing, MEASURED_RECITER)(durationMs)),
  );

console.log(`Spoken time with the right word lit, over ${ayahs.length} ayahs`);
console.log(`Even spread: ${measure("even")}`);
console.log(`By word length: ${measure("wordLength")}`);
