import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { SurahName } from "@/components/quran/SurahName";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { setupStrings } from "@/constants/strings/setup";
import { useSourceName } from "@/hooks/session/useSourceName";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector, usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectSavedWords } from "@/store/savedWords";
import { formatPlace } from "@/utils/quran/places";
import type { SourceChoice } from "@/utils/session/link";
import { outlookOf } from "@/utils/session/outlook";
import { turnMs } from "@/utils/session/pace";
import { isTextSource } from "@/utils/session/sources";

interface Props {
  choice: SourceChoice;
  /** It is where the mode last stopped. */
  resumes: boolean;
  /** The recitation will lead, so the pace cannot tell how long it takes. */
  listens: boolean;
  /** How many times each ayah is read. Infinity stays on the first. */
  repeats: number;
}

/** The chosen source, with how many words it has and how long they take. */
export function SourceCard({ choice: { source, from }, resumes, listens, repeats }: Props) {
  const t = useStrings(setupStrings);
  const format = useFormat();
  const nameOf = useSourceName();
  const [wpm] = usePreference("defaultWpm");
  const [minutes] = usePreference("defaultDurationMin");
  const saved = useAppSelector(selectSavedWords).length;

  const outlook = isTextSource(source) ? outlookOf(source, from, wpm / repeats, minutes) : undefined;
  const words = outlook?.words ?? (source.type === "common" ? source.size : saved);
  const opening = resumes ? t.continueFrom : t.startsAt;
  const staysPut = repeats === Infinity;
  const size = repeats > 1 && !staysPut ? t.repeated(format.words(words), repeats) : format.words(words);

  function forecast() {
    if (!outlook) return t.shuffled;
    if (staysPut) return t.repeatsFirst(formatPlace(outlook.span.first));
    if (listens) return t.reciterSetsPace;
    return outlook.endsEarly ? t.fits(minutes) : t.reach(minutes, formatPlace(outlook.span.last));
  }

  return (
    <Surface kind="hero" testID="source" style={styles.card}>
      <Copy kind="eyebrow">{outlook ? opening(formatPlace(outlook.span.first)) : t.wordSet}</Copy>
      <View style={styles.names}>
        <Copy kind="headline" role="heading" aria-level={2} style={styles.name}>
          {nameOf(source)}
        </Copy>
        {source.type === "surah" && <SurahName surah={source.surah} size={26} />}
      </View>
      <Copy kind="detail">
        {listens || staysPut ? size : t.timed(size, format.duration(words * repeats * turnMs(wpm)))}
      </Copy>
      {/* Always a line, so that the sliders below do not move under the finger. */}
      <Copy kind="detail">{forecast()}</Copy>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  names: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
