import { Chips } from "@/components/Choices";
import { Section } from "@/components/Section";
import { ayahRepeatChoices } from "@/constants/guidedOptions";
import { guidedStrings } from "@/constants/strings/guided";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";

export function RepeatChoice() {
  const t = useStrings(guidedStrings);
  const [repeats, setRepeats] = usePreference("ayahRepeats");
  const options = ayahRepeatChoices.map((value) => ({
    value,
    label: value === "untilTimeUp" ? t.untilTimeUp : t.times(value),
  }));
  return (
    <Section title={t.repeats}>
      <Chips label={t.repeats} options={options} value={repeats} onChange={setRepeats} />
    </Section>
  );
}
