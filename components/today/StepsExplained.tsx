import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { PRACTICE_STEPS } from "@/constants/routine";
import { todayStrings } from "@/constants/strings/today";
import { useStrings } from "@/hooks/useStrings";

export function StepsExplained() {
  const t = useStrings(todayStrings);
  return (
    <Section title={t.eachDay}>
      <RowGroup>
        {PRACTICE_STEPS.map((step) => (
          <ControlRow key={step} label={t.steps[step]} detail={t.stepDetails[step]} />
        ))}
      </RowGroup>
    </Section>
  );
}
