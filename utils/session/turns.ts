import { sameAyah } from "@/utils/quran/places";

import { turnMs } from "./pace";
import { ayahStartIndex, isLed, nextAyahIndex, type Pass, type Run, type RunSettings } from "./run";
import { stopStopwatch } from "./stopwatch";
import { tallyWord } from "./tally";

// What follows what in a session. `at` is the active time at which the next turn begins.

/** Turns that add up to the limit must reach it, whatever floating point makes of their sum. */
const ROUNDING_MS = 1;

export const leadingVoice = ({ listen }: RunSettings): Pass["voice"] => (listen ? "reciter" : "pace");

export const renewTurn = (run: Run, at: number): Run => ({
  ...run,
  deadline: at + (run.pass.turnsMs?.[run.place.wordIndex] ?? turnMs(run.settings.wpm)),
});

export function lightWord(run: Run, index: number, at: number): Run {
  const tally = tallyWord(run.tally, index, run.settings.wpm, run.pass.voice !== "pace");
  return renewTurn({ ...run, index, place: run.track.at(index), lit: true, tally }, at);
}

export function openPass(run: Run, index: number, at: number, given?: Partial<Pass>): Run {
  const from = run.track.at(index);
  const pass = { id: run.pass.id + 1, round: 1, voice: leadingVoice(run.settings), from, ...given };
  const opened = { ...run, index, place: from, lit: false, pass };
  return isLed(opened) ? opened : lightWord(opened, index, at);
}

export const closeRun = (run: Run, ending: NonNullable<Run["ending"]>, now: number): Run => ({
  ...run,
  status: "ended",
  ending,
  watch: stopStopwatch(run.watch, now),
});

const isTimeUp = (run: Run, at: number) => at >= run.limitMs - ROUNDING_MS;

function moveOn(run: Run, at: number, now: number): Run {
  const next = run.index + 1;
  if (next === run.track.length) return closeRun(run, "source", now);
  if (isTimeUp(run, at)) return closeRun(run, "time", now);
  return run.mode === "guided" ? openPass(run, next, at) : lightWord(run, next, at);
}

function withAyahRead(run: Run): Run {
  const { surah, ayah } = run.place;
  const known = run.ayahsRead.some((place) => sameAyah(place, run.place));
  return known ? run : { ...run, ayahsRead: [...run.ayahsRead, { surah, ayah }] };
}

function afterPass(run: Run, at: number, now: number): Run {
  const { round, turnsMs } = run.pass;
  const { yourTurn, repeats } = run.settings;
  const top = ayahStartIndex(run);
  if (isLed(run) && yourTurn) return openPass(run, top, at, { round, turnsMs, voice: "learner" });
  if (round < repeats && !isTimeUp(run, at)) return openPass(run, top, at, { round: round + 1 });
  return moveOn(run, at, now);
}

/** A drill can end after any word. Guided Reading decides only at the end of an ayah. */
export function afterTurn(run: Run, at: number, now: number): Run {
  if (run.mode === "recognition") return moveOn(run, at, now);
  const next = run.index + 1;
  return next < nextAyahIndex(run) ? lightWord(run, next, at) : afterPass(withAyahRead(run), at, now);
}
