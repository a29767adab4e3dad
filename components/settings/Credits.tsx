import { BelowFold } from "@/components/BelowFold";
import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { reciters } from "@/constants/reciters";
import { aboutStrings } from "@/constants/strings/about";
import { useStrings } from "@/hooks/useStrings";
import { buildFacts } from "@/services/buildFacts";

function Notes({ title, notes }: { title: string; notes: { name: string; text: string }[] }) {
  return (
    <Section title={title}>
      <RowGroup>
        {notes.map(({ name, text }) => (
          <ControlRow key={name} label={name} detail={text} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function Credits() {
  const t = useStrings(aboutStrings);
  const { audioSite } = buildFacts();
  const voices = Object.values(reciters).map(({ name }) => name);
  const recitations = { name: t.recitations, text: t.recitedBy(voices.join(", "), audioSite) };
  return (
    <>
      <Notes title={t.sources} notes={[...Object.values(t.credits), recitations]} />
      <BelowFold>
        <Notes title={t.privacy} notes={t.privacyNotes(audioSite)} />
      </BelowFold>
    </>
  );
}
