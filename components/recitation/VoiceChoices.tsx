import { Chips, Segments } from "@/components/Choices";
import { Section } from "@/components/Section";
import { recitationSpeeds } from "@/constants/guidedOptions";
import { reciterIds, reciters } from "@/constants/reciters";
import { recitationStrings } from "@/constants/strings/recitation";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";

const RECITER_CHOICES = reciterIds.map((value) => ({ value, label: reciters[value].name }));

export function ReciterChips() {
  const t = useStrings(recitationStrings);
  const [reciter, setReciter] = usePreference("reciter");
  return <Chips label={t.reciter} options={RECITER_CHOICES} value={reciter} onChange={setReciter} />;
}

/** The reciter and the speed, as sections of a sheet. */
export function VoiceChoices() {
  const t = useStrings(recitationStrings);
  const [speed, setSpeed] = usePreference("recitationSpeed");
  const speeds = recitationSpeeds.map((value) => ({ value, label: t.speedValue(value) }));
  return (
    <>
      <Section title={t.reciter} note={t.reciterNote}>
        <ReciterChips />
      </Section>
      <Section title={t.speed}>
        <Segments label={t.speed} options={speeds} value={speed} onChange={setSpeed} />
      </Section>
    </>
  );
}
