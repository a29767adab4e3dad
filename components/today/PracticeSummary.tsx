import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { KhatamPlanRow } from "@/components/plan/KhatamPlanRow";
import { RereadRow } from "@/components/routine/RereadRow";
import { RowGroup } from "@/components/Rows";
import { PaceLadder } from "@/components/session/PaceLadder";
import { SavedSince } from "@/components/session/SavedSince";
import { SummaryFigures } from "@/components/session/SummaryFigures";
import { commonStrings } from "@/constants/strings/common";
import { summaryStrings } from "@/constants/strings/summary";
import { todayStrings } from "@/constants/strings/today";
import { goHome } from "@/hooks/navigation";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { DailyPractice } from "@/types/routine";
import { asOneSession } from "@/utils/routine/steps";

/** One Summary for all the steps of today's practice. */
export function PracticeSummary({ practice }: { practice: DailyPractice }) {
  const t = useStrings(todayStrings);
  const { title, tooShort } = useStrings(summaryStrings);
  const { done } = useStrings(commonStrings);
  const hasPlan = useAppSelector((state) => state.routine.plan !== null);
  const result = asOneSession(practice);
  const reviewed = {
    label: t.wordsReviewed,
    value: String(practice.wordsReviewed),
    testID: "words-reviewed",
  };
  return (
    <Page title={title} subtitle={t.title} footer={<Button label={done} onPress={goHome} />}>
      {!result.recorded && <Notice text={tooShort} />}
      <SummaryFigures result={result} moreRows={practice.wordsToReview > 0 ? [reviewed] : []} />
      {!result.audioLed && <PaceLadder wpm={practice.wpm} />}
      <SavedSince startAt={result.startAt} />
      <RowGroup>
        {hasPlan && <KhatamPlanRow />}
        <RereadRow />
      </RowGroup>
    </Page>
  );
}
