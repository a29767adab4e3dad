import { Redirect } from "expo-router";

import { TextGate } from "@/components/quran/TextGate";
import { PracticeStep } from "@/components/today/PracticeStep";
import { PracticeSummary } from "@/components/today/PracticeSummary";
import { useOpenPractice } from "@/hooks/routine/useOpenPractice";

export default function TodayRoute() {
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
