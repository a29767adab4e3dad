import type { AyahPlace, AyahSpan, TashkeelLevel } from "@/types/quran";
import type { DailyPractice, KhatamPlan } from "@/types/routine";
import { type LocalDate, MINUTE_MS } from "@/utils/localDate";
import { spanHolds } from "@/utils/quran/places";
import { wordCountIn } from "@/utils/quran/words";
import { turnMs } from "@/utils/session/pace";
import { SHORTEST_SESSION_MS } from "@/utils/session/result";

import { type KhatamStanding, portionLeft, takeUnread } from "./khatamPlan";
import { passageNear, passageReaching } from "./passages";
import { REVIEW_WORD_MS } from "./steps";

/** Keeps a backlog of due words to about a quarter of the practice. */
const REVIEWS_PER_MINUTE = 2;

/** A portion, or the Quran's end, only this much too long is taken whole: it spares a practice of a few ayahs. */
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
function passageOfPlan(
  plan: KhatamPlan,
  standing: KhatamStanding,
  room: number,
  wpm: number,
): AyahSpan | undefined {
  const portion = portionLeft(plan, standing);
  const { ayahs } = portion.words > 0 ? portion : takeUnread(standing, room);
  if (ayahs.length === 0) return undefined;
  const nearlyFits = portion.words > room && fitsPractice(portion.words, room);
  const reach = passageNear(ayahs[0], nearlyFits ? portion.words : room);
  const inReach = ayahs.filter((place) => spanHolds(reach, place));
  const last = inReach[inReach.length - 1];
  // A lone unread ayah could be over too soon to be recorded, and so leave the day out of the streak.
  const shortest = passageReaching(reach.first, SHORTEST_SESSION_MS / turnMs(wpm) + 1);
  return spanHolds(shortest, last) ? shortest : { first: reach.first, last };
}

function passageFrom(first: AyahPlace, room: number): AyahSpan {
  const rest = passageReaching(first, Infinity);
  return fitsPractice(wordCountIn(rest), room) ? rest : passageNear(first, room);
}

/** The due words take their share of the time. The rest is one passage, drilled and then read. */
export function planPractice(input: PlannerInput): DailyPractice {
  const { date, dailyMinutes, wpm, tashkeel, dueCount, nextPlace, khatam } = input;
  const wordsToReview = Math.min(dueCount, dailyMinutes * REVIEWS_PER_MINUTE);
  const passageMinutes = dailyMinutes - (wordsToReview * REVIEW_WORD_MS) / MINUTE_MS;
  const room = wordsThatFit(passageMinutes, wpm);
  const passage =
    (khatam && passageOfPlan(khatam.plan, khatam.standing, room, wpm)) ?? passageFrom(nextPlace, room);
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
    audioLed: false,
  };
}
