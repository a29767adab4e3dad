import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { usePreference } from "@/hooks/useStore";
import type { AyahPlace } from "@/types/quran";

import { spokenIn } from "./spokenIn";

/** An ayah's transliteration and translation, as far as the learner wants them. */
export function AyahMeaning({ place }: { place: AyahPlace }) {
  const text = useQuranText();
  const [showTranslit] = usePreference("showTranslit");
  const [showTranslation] = usePreference("showTranslation");
  const [language] = usePreference("transLang");
  if (!showTranslit && !showTranslation) return null;
  return (
    <View style={styles.meaning}>
      {showTranslit && <Copy tone="bronze">{text.transliteration(place)}</Copy>}
      {showTranslation && (
        <Copy tone="second" {...spokenIn(language)}>
          {text.translation(place, language)}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ meaning: { gap: space.sm } });
