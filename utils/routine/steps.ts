import type { SessionResult } from "@/types/practice";
import type { DailyPractice } from "@/types/routine";
import { MINUTE_MS } from "@/utils/localDate";
import { toWordOffset, wordCountIn } from "@/utils/quran/words";

/** Reading a due word, a glance at its ayah now and then, and a rating. */
export const REVIEW_WORD_MS = 8000;

export type PracticeStep = Exclude<DailyPractice["step"], "done">;

export interface StepReport extends Pick<
  SessionResult,
  "startAt" | "finished" | "place" | "wordsShown" | "elapsedMs" | "last"
> {
  step: "drill" | "guided";
}

export const stepsOf = ({ wordsToReview }: DailyPractice): PracticeStep[] =>
  wordsToReview > 0 ? ["review", "drill", "guided"] : ["drill", "guided"];

export const reviewsLeft = ({ step, wordsToReview, wordsReviewed }: DailyPractice) =>
  step === "review" ? Math.max(0, wordsToReview - wordsReviewed) : 0;

/** From 0 to 1. */
export function shareOfStep(practice: DailyPractice, step: PracticeStep): number {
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
  const earlier = practice.counted?.startAt === startAt ? practice.counted : { wordsShown: 0, elapsedMs: 0 };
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
  };
}
