import { StyleSheet } from "react-native";

import { GUTTER, space } from "@/constants/layout";
import { useArabicSize } from "@/hooks/quran/useArabicSize";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useWordLooks } from "@/hooks/quran/useWordLooks";
import type { TashkeelLevel } from "@/types/quran";
import { BASMALA, hasBasmalaHeading } from "@/utils/quran/surahs";

import { WordBox } from "./WordBox";
import { WordRows } from "./WordRows";

/** The basmala above a surah that has one. It is a heading: no word of it can be lit, tapped or saved. */
export function BasmalaHeading({ surah, level }: { surah: number; level?: TashkeelLevel }) {
  const { words, textFull } = useQuranText().ayah(BASMALA);
  const size = useArabicSize();
  const { plain } = useWordLooks(size);
  if (!hasBasmalaHeading(surah)) return null;
  return (
    <WordRows testID="basmala" sentence={textFull} size={size} style={styles.heading}>
      {words.map((word) => (
        <WordBox key={word} word={word} level={level} look={plain} />
      ))}
    </WordRows>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "center", paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
