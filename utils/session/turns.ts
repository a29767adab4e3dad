import { sameAyah } from "@/utils/quran/places";

import { turnMs } from "./pace";
import { ayahStartIndex, isLed, nextAyahIndex, type Pass, type Run, type RunSettings } from "./run";
import { stopStopwatch } from "./stopwatch";
import { tallyWord } from "./tally";

// What follows what in a session. `at` is the active time at which the next turn begins.

/** Turns that add up to the limit must reach it, whatever floating point makes of their sum. */
const ROUNDING_MS = 1;

export const leadingVoice = ({ listen }: RunSettings): Pass["voice"] => (listen ? "reciter" : "pace");

export const renewTurn = (run: Run, at: number): Run => ({ ...run, deadline: at + turnMs(run.settings.wpm) });

export const lightWord = (run: Run, index: number, at: number): Run => ({
  ...renewTurn(run, at),
  index,
  place: run.track.at(index),
  lit: true,
  tally: tallyWord(run.tally, index, run.settings.wpm, isLed(run)),
});

export function openPass(
  run: Run,
  index: number,
  at: number,
  round = 1,
  voice = leadingVoice(run.settings),
): Run {
  const from = run.track.at(index);
  const opened = {
    ...run,
    index,
    place: from,
    lit: false,
    pass: { id: run.pass.id + 1, round, voice, from },
  };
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
  const { pass, settings } = run;
  const top = ayahStartIndex(run);
  if (isLed(run) && settings.yourTurn) return openPass(run, top, at, pass.round, "learner");
  if (pass.round < settings.repeats && !isTimeUp(run, at)) return openPass(run, top, at, pass.round + 1);
  return moveOn(run, at, now);
}

/** A drill can end after any word. Guided Reading decides only at the end of an ayah. */
export function afterTurn(run: Run, at: number, now: number): Run {
  if (run.mode === "recognition") return moveOn(run, at, now);
  const next = run.index + 1;
  return next < nextAyahIndex(run) ? lightWord(run, next, at) : afterPass(withAyahRead(run), at, now);
}
