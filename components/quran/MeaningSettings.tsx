import { Segments } from "@/components/Choices";
import { ControlRow, RowGroup, ToggleRow } from "@/components/Rows";
import { setupStrings } from "@/constants/strings/setup";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";

/** Whether an ayah comes with its translation, in which language, and with its transliteration. */
export function MeaningSettings() {
  const t = useStrings(setupStrings);
  const [translates, setTranslates] = usePreference("showTranslation");
  const [language, setLanguage] = usePreference("transLang");
  const [transliterates, setTransliterates] = usePreference("showTranslit");
  const languages = (["en", "fr"] as const).map((value) => ({
    value,
    label: t.languages[value],
    spokenLabel: t.translationIn(t.languages[value]),
  }));
  return (
    <RowGroup>
      <ToggleRow label={t.translation} value={translates} onChange={setTranslates} />
      {translates && (
        <ControlRow label={t.translationLanguage}>
          <Segments
            label={t.translationLanguage}
            options={languages}
            value={language}
            onChange={setLanguage}
          />
        </ControlRow>
      )}
      <ToggleRow label={t.transliteration} value={transliterates} onChange={setTransliterates} />
    </RowGroup>
  );
}
