import { memo, type Ref } from "react";
import { Text, type TextStyle } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import type { TashkeelLevel } from "@/types/quran";
import { padded, ROW_PITCH, WORD_BOX_HEIGHT } from "@/utils/quran/metrics";
import { atTashkeel } from "@/utils/quran/tashkeel";

import { arabicFace } from "./ArabicLine";

const UNDERLINE = 2;
/** In ems. Two no-break spaces lie between words, which is more than a gap needs. */
const SIDE_OVERLAP = 0.1;

/** The styles of an ayah's words. Negative margins bring the tall boxes back to the pitch of the rows. */
export function useWordLooks(size: number) {
  const palette = usePalette();
  const lineHeight = Math.ceil(size * WORD_BOX_HEIGHT);
  const plain: TextStyle = {
    color: palette.text,
    fontSize: size,
    lineHeight,
    marginTop: Math.round(size * ROW_PITCH) - lineHeight,
    marginHorizontal: -Math.round(size * SIDE_OVERLAP),
  };
  const saved = {
    ...plain,
    borderBottomWidth: UNDERLINE,
    marginBottom: -UNDERLINE,
    borderColor: palette.gold,
  };
  const marked = { ...saved, color: palette.bronze, borderColor: palette.bronze };
  return { plain, saved, marked, sign: { ...plain, color: palette.bronze } };
}

interface Props {
  word: string;
  level?: TashkeelLevel;
  index?: number;
  /**
   * Earlier words lie over later ones. The part of a box that the row above hides is then the empty part over
   * its vowels, so a tap reaches the word whose letters it is on.
   */
  layer?: number;
  look: TextStyle;
  testID?: string;
  onPress?: (index: number) => void;
  onLongPress?: () => void;
  ref?: Ref<Text>;
}

/** One Text and no hooks: a screen of ayahs holds hundreds of these. */
export const WordBox = memo(function WordBox(props: Props) {
  const { word, level = 1, index = 0, layer = 1, look, onPress, ...text } = props;
  return (
    <Text
      {...text}
      accessible={false}
      importantForAccessibility="no"
      allowFontScaling={false}
      suppressHighlighting
      onPress={onPress && (() => onPress(index))}
      style={[arabicFace, { ...look, zIndex: layer }]}
    >
      {padded(atTashkeel(word, level))}
    </Text>
  );
});
