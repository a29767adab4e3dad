import { Ledger } from "@/components/Ledger";
import { Section } from "@/components/Section";
import { khatamStrings } from "@/constants/strings/khatam";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectKhatams } from "@/store/khatams";

export function FinishedKhatams() {
  const t = useStrings(khatamStrings);
  const format = useFormat();
  const khatams = useAppSelector(selectKhatams);
  if (khatams.length === 0) return null;
  const rows = khatams.map(({ startedAt, finishedAt }, index) => ({
    label: t.numbered(index + 1),
    value: [startedAt, finishedAt].map((time) => format.date(Date.parse(time), "d MMM yyyy")).join(" – "),
  }));
  return (
    <Section title={t.finished}>
      <Ledger rows={rows.reverse()} />
    </Section>
  );
}
