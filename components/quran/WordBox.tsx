import { createContext, memo, use, type Ref } from "react";
import { StyleSheet, Text, View } from "react-native";

import { unlessStray } from "@/components/strayTap";
import type { WordLook } from "@/hooks/quran/useWordLooks";
import type { TashkeelLevel } from "@/types/quran";
import { padded } from "@/utils/quran/metrics";
import { atTashkeel } from "@/utils/quran/tashkeel";

import { arabicFace } from "./ArabicLine";

/** 2:282 has 128 words; the layers under them are for its signs. */
const LAYERS = StyleSheet.create(
  Object.fromEntries(Array.from({ length: 130 }, (_, zIndex) => [zIndex, { zIndex }])),
);

interface Props {
  word: string;
  level?: TashkeelLevel;
  index?: number;
  /**
   * Earlier words lie over later ones. The part of a box that the row above hides is then the empty part over
   * its vowels, so a tap reaches the word whose letters it is on.
   */
  layer?: number;
  look: WordLook;
  testID?: string;
  onPress?: (index: number) => void;
  onLongPress?: () => void;
}

/** Reaches the boxes past their rows: in a browser, redrawing a view that has a language redraws every text in it. */
export const LitWord = createContext<{ index: number; measured: Ref<Text> } | undefined>(undefined);

/** One Text and no state: a screen of ayahs holds hundreds of these. */
export const WordBox = memo(function WordBox(props: Props) {
  const { word, level = 1, index = 0, layer = 1, look, onPress, onLongPress } = props;
  const lit = use(LitWord);
  const isLit = lit !== undefined && lit.index === props.index;
  const testID = isLit ? "lit-word" : props.testID;
  const box = (
    <Text
      ref={isLit ? lit.measured : undefined}
      testID={testID}
      accessible={false}
      importantForAccessibility="no"
      allowFontScaling={false}
      suppressHighlighting
      onPress={onPress && unlessStray(() => onPress(index))}
      onLongPress={onLongPress}
      style={[arabicFace, look.text, LAYERS[layer]]}
    >
      {padded(atTashkeel(word, level))}
    </Text>
  );
  if (!look.underline) return box;
  // A text's own underline runs through the marks below the letters.
  return (
    <View style={LAYERS[layer]}>
      <View testID={testID && `underline-${testID}`} style={look.underline} />
      {box}
    </View>
  );
});
