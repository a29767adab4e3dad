import { router } from "expo-router";

import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { aboutStrings } from "@/constants/strings/about";
import { useStrings } from "@/hooks/useStrings";
import { buildFacts } from "@/services/buildFacts";

export function AboutSection() {
  const t = useStrings(aboutStrings);
  return (
    <Section title={t.title} note={t.version(buildFacts().version)}>
      <RowGroup>
        <ControlRow label={t.limits} detail={t.disclaimer} />
        <LinkRow label={t.more} onPress={() => router.navigate("/about")} />
      </RowGroup>
    </Section>
  );
}
