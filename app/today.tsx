import { Redirect, useLocalSearchParams } from "expo-router";

import { TextGate } from "@/components/quran/TextGate";
import { PracticeStep } from "@/components/today/PracticeStep";
import { PracticeSummary } from "@/components/today/PracticeSummary";
import { useOpenPractice } from "@/hooks/routine/useOpenPractice";

function OpenPractice() {
  const practice = useOpenPractice();
  if (!practice) return <Redirect href="/" />;
  return (
    <TextGate>
      {practice.step === "done" ? (
        <PracticeSummary practice={practice} />
      ) : (
        <PracticeStep key={practice.step} step={practice.step} practice={practice} />
      )}
    </TextGate>
  );
}

export default function TodayRoute() {
  // A reminder names the day of its tap, so that a screen left open since yesterday starts afresh.
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <OpenPractice key={day} />;
}
