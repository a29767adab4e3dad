import { useState } from "react";
import { View, type LayoutRectangle } from "react-native";
import { shallowEqual } from "react-redux";

import { quranStrings } from "@/constants/strings/quran";
import { useArabicSize } from "@/hooks/quran/useArabicSize";
import { useLitBox } from "@/hooks/quran/useLitBox";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useWordLooks } from "@/hooks/quran/useWordLooks";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectSavedIndexes } from "@/store/savedWords";
import type { AyahPlace, TashkeelLevel, WordPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

import { LitWord, WordBox } from "./WordBox";
import { WordButtons } from "./WordButtons";
import { WordLight } from "./WordLight";
import { WordRows } from "./WordRows";

export interface AyahWordsProps {
  place: AyahPlace;
  level?: TashkeelLevel;
  /** The learner's Arabic size unless given. */
  size?: number;
  litIndex?: number;
  markedIndexes?: readonly number[];
  onWordPress?: (place: WordPlace) => void;
  /** On phones only: in a browser the press reaches whatever is around the words. */
  onLongPress?: () => void;
  /** Where the lit word is, from this component's top left, each time it changes or moves. */
  onLitLayout?: (box: LayoutRectangle) => void;
}

const HIZB_SIGN = "\u06DE";
const SAJDAH_SIGN = "\u06E9";

/** An ayah as a box for each word, which can be tapped, lit and scrolled to. */
export function AyahWords(props: AyahWordsProps) {
  const { place, level = 1, litIndex, markedIndexes, onWordPress, onLongPress, onLitLayout } = props;
  const t = useStrings(quranStrings);
  const ayah = useQuranText().ayah(place);
  const name = formatPlace(ayah);
  const size = useArabicSize(props.size);
  const looks = useWordLooks(size);
  const savedIndexes = useAppSelector((state) => selectSavedIndexes(state, ayah), shallowEqual);
  const isLit = litIndex !== undefined;
  const { rowsRef, litRef, litBox, measureLit } = useLitBox(
    isLit ? `${name}:${litIndex} at ${level}, ${size}` : undefined,
    onLitLayout,
  );
  // By name, because a list hands this component from one ayah to another.
  const [listed, setListed] = useState<string>();

  const toggleList = () => setListed(listed === name ? undefined : name);
  const press = (wordIndex: number) => onWordPress?.({ surah: ayah.surah, ayah: ayah.ayah, wordIndex });
  const lookOf = (index: number) =>
    markedIndexes?.includes(index) ? looks.marked : savedIndexes.includes(index) ? looks.saved : looks.plain;

  return (
    <View>
      {litBox && <WordLight box={litBox} />}
      <LitWord value={isLit ? { index: litIndex, measured: litRef } : undefined}>
        <WordRows
          ref={rowsRef}
          sentence={ayah.textFull}
          size={size}
          onLayout={measureLit}
          accessibilityActions={onWordPress && [{ name: "listWords", label: t.listWords }]}
          onAccessibilityAction={toggleList}
        >
          {ayah.hizb && <WordBox word={HIZB_SIGN} look={looks.sign} />}
          {ayah.words.map((word, index) => (
            <WordBox
              key={index}
              testID={`word-${name}:${index}`}
              word={word}
              level={level}
              index={index}
              layer={ayah.words.length + 1 - index}
              look={lookOf(index)}
              onPress={onWordPress && press}
              onLongPress={onLongPress}
            />
          ))}
          {ayah.sajdah && <WordBox word={SAJDAH_SIGN} look={looks.sign} />}
        </WordRows>
      </LitWord>
      {onWordPress && (
        <WordButtons ayah={ayah} isOpen={listed === name} onToggle={toggleList} onPress={press} />
      )}
    </View>
  );
}
