// Fits the weights of "by word length" timing and writes them: npx tsx scripts/timing/fit.ts FILE
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { clamp } from "@/utils/clamp";
import { SOUND_KINDS, soundsOf } from "@/utils/timing/sounds";
import { sharesByLength, type TimingWeights } from "@/utils/timing/wordLengths";

import { asPercentage, readWordTimes, shareLitRight } from "./wordTimes";

const FOLDS = 3;
const LEAST_SQUARES_ROUNDS = 60;
/** A word that holds a breath is seconds too long, and must pull no harder than one that is a little off. */
const PULL_MS = { min: -150, max: 150 };
/** As shares of the weight being nudged. */
const CLIMBING_STEPS = [0.12, 0.04];
/** Smaller gains are noise, and following them would only overfit. */
const LEAST_GAIN = 0.0002;
const FIRST_GUESS_AT_BREATHS = { leastBreath: 2000, breath: 5000, leastBreathless: 14_000, breathAt: 600 };

const ayahs = readWordTimes().map((ayah) => ({ ...ayah, sounds: soundsOf(ayah.words) }));
type Sample = typeof ayahs;

/** A starting point that predicts each word's own length, found one weight at a time. */
function leastSquares(sample: Sample): TimingWeights {
  const weights = {
    ...Object.fromEntries(SOUND_KINDS.map((kind) => [kind, 0])),
    ...FIRST_GUESS_AT_BREATHS,
  } as TimingWeights;
  const words = sample.flatMap(({ sounds, times }) =>
    times.map(([, end], word) => ({
      counts: SOUND_KINDS.map((kind) => sounds[word].filter((sound) => sound === kind).length),
      unexplained: end - (times[word - 1]?.[1] ?? 0),
    })),
  );
  for (let round = 0; round < LEAST_SQUARES_ROUNDS; round++) {
    SOUND_KINDS.forEach((kind, column) => {
      const pull = words.reduce(
        (sum, word) => sum + word.counts[column] * clamp(word.unexplained, PULL_MS),
        0,
      );
      const spread = words.reduce((sum, word) => sum + word.counts[column] ** 2, 0);
      const change = spread && Math.round(pull / spread);
      weights[kind] += change;
      for (const word of words) word.unexplained -= change * word.counts[column];
    });
  }
  return weights;
}

/** Nudges each weight for as long as that lights the right word for more of the time. */
function fit(sample: Sample): TimingWeights {
  const score = (weights: TimingWeights) =>
    shareLitRight(sample, ({ sounds, durationMs }) => sharesByLength(sounds, durationMs, weights));
  let weights = leastSquares(sample);
  let best = score(weights);
  const names = Object.keys(weights) as (keyof TimingWeights)[];

  function nudge(name: keyof TimingWeights, step: number): boolean {
    const nudged = { ...weights, [name]: Math.round(weights[name] * (1 + step)) };
    const reached = score(nudged);
    if (reached < best + LEAST_GAIN) return false;
    [weights, best] = [nudged, reached];
    return true;
  }

  for (const step of CLIMBING_STEPS) {
    let moved = names;
    while (moved.length > 0) moved = names.filter((name) => nudge(name, step) || nudge(name, -step));
  }
  return weights;
}

const surahs = [...new Set(ayahs.map(({ surah }) => surah))].sort((a, b) => a - b);
const foldOf = ({ surah }: { surah: number }) => surahs.indexOf(surah) % FOLDS;
const fittedWithout = Array.from({ length: FOLDS }, (_, fold) =>
  fit(ayahs.filter((ayah) => foldOf(ayah) !== fold)),
);
const heldOut = (sample: Sample) =>
  asPercentage(
    shareLitRight(sample, (ayah) =>
      sharesByLength(ayah.sounds, ayah.durationMs, fittedWithout[foldOf(ayah)]),
    ),
  );

const weights = fit(ayahs);
writeFileSync(join(__dirname, "../../constants/timingWeights.json"), `${JSON.stringify(weights, null, 2)}\n`);

console.table(weights);
for (let fold = 0; fold < FOLDS; fold++) {
  console.log(`Held out, fold ${fold + 1}: ${heldOut(ayahs.filter((ayah) => foldOf(ayah) === fold))}`);
}
console.log(`Held out, all surahs: ${heldOut(ayahs)}`);
