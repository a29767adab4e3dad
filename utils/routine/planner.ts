import type { AyahPlace, AyahSpan, TashkeelLevel } from "@/types/quran";
import type { DailyPractice, KhatamPlan } from "@/types/routine";
import { type LocalDate, MINUTE_MS } from "@/utils/localDate";

import { type KhatamStanding, portionLeft, takeUnread } from "./khatamPlan";
import { passageNear, spanHolds } from "./passages";
import { REVIEW_WORD_MS } from "./steps";

/** Keeps a backlog of due words to about a quarter of the practice. */
const REVIEWS_PER_MINUTE = 2;

/** A portion only this much too long is taken whole, which spares a second practice for a few ayahs. */
const PORTION_STRETCH = 1.15;

interface PlannerInput {
  date: LocalDate;
  dailyMinutes: number;
  wpm: number;
  tashkeel: TashkeelLevel;
  dueCount: number;
  nextPlace: AyahPlace;
  khatam: { plan: KhatamPlan; standing: KhatamStanding } | null;
}

/** The passage is gone through twice. */
export const wordsThatFit = (minutes: number, wpm: number) => (minutes * wpm) / 2;

export const fitsPractice = (portionWords: number, room: number) => portionWords <= room * PORTION_STRETCH;

/** As much of today's portion as fits. Once that is read, what the khatam holds next. */
function passageOfPlan(plan: KhatamPlan, standing: KhatamStanding, room: number): AyahSpan | undefined {
  const portion = portionLeft(plan, standing);
  const { ayahs } = portion.words > 0 ? portion : takeUnread(standing, room);
  if (ayahs.length === 0) return undefined;
  const nearlyFits = portion.words > room && fitsPractice(portion.words, room);
  const reach = passageNear(ayahs[0], nearlyFits ? portion.words : room);
  const inReach = ayahs.filter((place) => spanHolds(reach, place));
  return { first: inReach[0], last: inReach[inReach.length - 1] };
}

/** The due words take their share of the time. The rest is one passage, drilled and then read. */
export function planPractice(input: PlannerInput): DailyPractice {
  const { date, dailyMinutes, wpm, tashkeel, dueCount, nextPlace, khatam } = input;
  const wordsToReview = Math.min(dueCount, dailyMinutes * REVIEWS_PER_MINUTE);
  const passageMinutes = dailyMinutes - (wordsToReview * REVIEW_WORD_MS) / MINUTE_MS;
  const room = wordsThatFit(passageMinutes, wpm);
  const passage =
    (khatam && passageOfPlan(khatam.plan, khatam.standing, room)) ?? passageNear(nextPlace, room);
  return {
    date,
    passage,
    wordsToReview,
    wordsReviewed: 0,
    step: wordsToReview > 0 ? "review" : "drill",
    place: { ...passage.first, wordIndex: 0 },
    wpm,
    tashkeel,
    startAt: null,
    wordsShown: 0,
    elapsedMs: 0,
    counted: null,
  };
}
