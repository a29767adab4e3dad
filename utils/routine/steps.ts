import { PRACTICE_STEPS } from "@/constants/routine";
import type { SessionPlan, SessionResult } from "@/types/practice";
import type { DailyPractice } from "@/types/routine";
import { type LocalDate, MINUTE_MS } from "@/utils/localDate";
import { toWordOffset, wordCountIn } from "@/utils/quran/words";
import { SHORTEST_SESSION_MS } from "@/utils/session/result";

/** Reading a due word, a glance at its ayah now and then, and a rating. */
export const REVIEW_WORD_MS = 8000;

export type StepName = Exclude<DailyPractice["step"], "done">;

export interface StepReport extends Pick<
  SessionResult,
  "startAt" | "finished" | "place" | "wordsShown" | "elapsedMs" | "last" | "audioLed"
> {
  date: LocalDate;
  step: "drill" | "guided";
}

export const stepsOf = ({ wordsToReview }: DailyPractice): StepName[] =>
  PRACTICE_STEPS.filter((step) => step !== "review" || wordsToReview > 0);

export const reviewsLeft = ({ step, wordsToReview, wordsReviewed }: DailyPractice) =>
  step === "review" ? Math.max(0, wordsToReview - wordsReviewed) : 0;

/** From 0 to 1. */
export function shareOfStep(practice: DailyPractice, step: StepName): number {
  const { passage, place, wordsToReview } = practice;
  if (practice.step === "done") return 1;
  if (practice.step !== step) {
    const steps = stepsOf(practice);
    return Number(steps.indexOf(step) < steps.indexOf(practice.step));
  }
  if (step === "review") return 1 - reviewsLeft(practice) / wordsToReview;
  return (toWordOffset(place) - toWordOffset({ ...passage.first, wordIndex: 0 })) / wordCountIn(passage);
}

export function practiceMsLeft(practice: DailyPractice): number {
  const passesLeft = 2 - shareOfStep(practice, "drill") - shareOfStep(practice, "guided");
  const passMs = (wordCountIn(practice.passage) * MINUTE_MS) / practice.wpm;
  return reviewsLeft(practice) * REVIEW_WORD_MS + passesLeft * passMs;
}

/** Takes in a session's checkpoint. A finished passage hands over to the next step, at its first word. */
export function advancePractice(practice: DailyPractice, report: StepReport): DailyPractice {
  const { startAt, wordsShown, finished } = report;
  const elapsedMs = Math.round(report.elapsedMs);
  const { counted } = practice;
  // A resumed step opens on the word at which it was left, which counts once.
  const overlap = { wordsShown: counted?.wordsShown ? 1 : 0, elapsedMs: 0 };
  const earlier = counted?.startAt === startAt ? counted : overlap;
  const nextStep = report.step === "drill" ? "guided" : "done";
  return {
    ...practice,
    step: finished ? nextStep : report.step,
    place: finished ? { ...practice.passage.first, wordIndex: 0 } : report.place,
    wpm: report.last.wpm,
    tashkeel: report.last.tashkeel,
    startAt: practice.startAt ?? startAt,
    wordsShown: practice.wordsShown - earlier.wordsShown + wordsShown,
    elapsedMs: practice.elapsedMs - earlier.elapsedMs + elapsedMs,
    counted: finished ? null : { startAt, wordsShown, elapsedMs },
    audioLed: report.audioLed,
  };
}

export const sessionPlanOf = ({ step, passage, place, wpm, tashkeel }: DailyPractice): SessionPlan => ({
  mode: step === "drill" ? "recognition" : "guided",
  source: { type: "passage", span: passage },
  from: place,
  wpm,
  tashkeel,
  minutes: null,
  isDaily: true,
});

/** A finished practice as if it had been one session, for its Summary. */
export function asOneSession(practice: DailyPractice): SessionResult {
  const { passage, place, wordsShown, elapsedMs, wpm, tashkeel, audioLed } = practice;
  return {
    plan: sessionPlanOf(practice),
    startAt: practice.startAt ?? practice.date,
    recorded: elapsedMs / 2 >= SHORTEST_SESSION_MS,
    finished: true,
    share: 1,
    place,
    shown: [{ start: 0, end: wordCountIn(passage) }],
    wordsShown,
    elapsedMs,
    wpm,
    last: { wpm, tashkeel, listen: audioLed },
    audioLed,
  };
}

export const roughMinutes = (ms: number) => Math.max(1, Math.round(ms / MINUTE_MS));
