import { Segments } from "@/components/Choices";
import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { settingsStrings } from "@/constants/strings/settings";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";

const THEMES = ["system", "light", "dark"] as const;

// Each in its own words, so that it can be found from the other.
const LANGUAGES = [
  { value: "en", label: "English" },
  { value: "fr", label: "Français" },
] as const;

export function AppearanceSection() {
  const t = useStrings(settingsStrings);
  const [theme, setTheme] = usePreference("theme");
  const [language, setLanguage] = usePreference("language");
  const themes = THEMES.map((value) => ({ value, label: t.themes[value] }));
  return (
    <Section title={t.appearance}>
      <RowGroup>
        <ControlRow label={t.theme}>
          <Segments label={t.theme} options={themes} value={theme} onChange={setTheme} />
        </ControlRow>
        <ControlRow label={t.language}>
          <Segments label={t.language} options={LANGUAGES} value={language} onChange={setLanguage} />
        </ControlRow>
      </RowGroup>
    </Section>
  );
}
