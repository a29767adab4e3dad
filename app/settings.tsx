import { BelowFold } from "@/components/BelowFold";
import { BackupSection } from "@/components/data/BackupSection";
import { Page } from "@/components/Page";
import { MeaningSettings } from "@/components/quran/MeaningSettings";
import { ArabicSizeField } from "@/components/reader/ArabicSizeField";
import { RecitationSettings } from "@/components/recitation/RecitationSettings";
import { RestyledLast } from "@/components/RestyledLast";
import { RoutineSettings } from "@/components/routine/RoutineSettings";
import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { AboutSection } from "@/components/settings/AboutSection";
import { AppearanceSection } from "@/components/settings/AppearanceSection";
import { ResetSection } from "@/components/settings/ResetSection";
import { PracticeDefaults } from "@/components/setup/PracticeDefaults";
import { settingsStrings } from "@/constants/strings/settings";
import { useStrings } from "@/hooks/useStrings";

export default function SettingsRoute() {
  const t = useStrings(settingsStrings);
  return (
    <Page title={t.title}>
      <AppearanceSection />
      <Section title={t.reading}>
        <MeaningSettings />
        <BelowFold>
          <RowGroup>
            <ControlRow>
              <ArabicSizeField />
            </ControlRow>
          </RowGroup>
        </BelowFold>
      </Section>
      <BelowFold>
        <RestyledLast>
          <Section title={t.sessions}>
            <PracticeDefaults />
          </Section>
          <RoutineSettings />
          <RecitationSettings />
          <BackupSection />
          <ResetSection />
          <AboutSection />
        </RestyledLast>
      </BelowFold>
    </Page>
  );
}
