import { MINUTES_RANGE, PACE_RANGE } from "@/constants/limits";
import type { Position } from "@/types/learner";
import type { PracticeMode, SessionPlan } from "@/types/practice";
import type { Preferences } from "@/types/preferences";
import type { WordPlace } from "@/types/quran";
import { clamp } from "@/utils/clamp";
import { formatPlace, spanHolds } from "@/utils/quran/places";
import { TASHKEEL_LEVELS } from "@/utils/quran/tashkeel";
import { formatWordPlace, wordCountOf } from "@/utils/quran/words";

import { startFromPosition } from "./position";
import { isTextSource, sourceSpan, startInSurah } from "./sources";
import { formatSource, isLinkProblem, parseSource, placeProblem, type LinkProblem } from "./sourceText";

export type LinkParams = Record<string, string | string[] | undefined>;

/** What to read, and from where. */
export type SourceChoice = Pick<SessionPlan, "source" | "from">;

const textOf = (value: LinkParams[string]) => [value].flat()[0]?.trim() || undefined;

function wholeNumber(value: LinkParams[string], range: { min: number; max: number }, fallback: number) {
  const number = Number(textOf(value));
  return Number.isNaN(number) ? fallback : clamp(Math.round(number), range);
}

function parseFrom(text: string): WordPlace | LinkProblem {
  const match = /^(\d{1,6})\s*:\s*(\d{1,6})(?::(\d+))?$/.exec(text);
  if (!match) return { cause: "unreadable" };
  const place = { surah: Number(match[1]), ayah: Number(match[2]) };
  return (
    placeProblem(place) ?? { ...place, wordIndex: Math.min(Number(match[3] ?? 0), wordCountOf(place) - 1) }
  );
}

/** Undefined when the link names neither a source nor a place. */
export function parseSourceChoice(
  mode: PracticeMode,
  params: LinkParams,
): SourceChoice | LinkProblem | undefined {
  const [sourceText, fromText] = [textOf(params.source), textOf(params.from)];
  const source = sourceText === undefined ? undefined : parseSource(sourceText);
  const from = fromText === undefined ? undefined : parseFrom(fromText);
  if (source && isLinkProblem(source)) return source;
  if (from && isLinkProblem(from)) return from;
  if (!source) return from && startInSurah(from);
  if (!isTextSource(source)) return mode === "guided" ? { cause: "wordSetNotGuided" } : { source };
  return from && !spanHolds(sourceSpan(source), from)
    ? { cause: "outsideSource", place: from }
    : { source, from };
}

const stampOf = (position: Position | undefined) => String(position ? Date.parse(position.updatedAt) : 0);

/** Numbers are clamped, and what is left out comes from the preferences and the mode's Position. */
export function parseSessionLink(
  mode: PracticeMode,
  params: LinkParams,
  preferences: Preferences,
  position: Position | undefined,
): SessionPlan | LinkProblem {
  const isSpent = params.once !== undefined && textOf(params.once) !== stampOf(position);
  const choice = parseSourceChoice(mode, isSpent ? {} : params) ?? startFromPosition(position);
  if (isLinkProblem(choice)) return choice;

  const level = wholeNumber(params.tashkeel, { min: 1, max: TASHKEEL_LEVELS.length }, preferences.tashkeel);
  const audio = wholeNumber(params.audio, { min: 0, max: 1 }, Number(preferences.listenAlong));
  return {
    mode,
    ...choice,
    wpm: wholeNumber(params.wpm, PACE_RANGE, preferences.defaultWpm),
    minutes: wholeNumber(params.minutes, MINUTES_RANGE, preferences.defaultDurationMin),
    tashkeel: TASHKEEL_LEVELS[level - 1],
    listen: mode === "guided" && audio === 1,
  };
}

/** The link that starts a mode on a source, with the learner's preferences for the rest. */
export function sessionLink(mode: PracticeMode, { source, from }: SourceChoice) {
  const start = from ? `&from=${from.wordIndex > 0 ? formatWordPlace(from) : formatPlace(from)}` : "";
  return `/session/${mode}?source=${formatSource(source)}${start}` as const;
}

/** The same, until the Position moves. After that it resumes, so that a reload or Forward loses no place. */
export const oneTimeSessionLink = (
  mode: PracticeMode,
  choice: SourceChoice,
  position: Position | undefined,
) => `${sessionLink(mode, choice)}&once=${stampOf(position)}` as const;
