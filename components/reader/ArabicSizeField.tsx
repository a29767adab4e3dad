import { StyleSheet, View } from "react-native";

import { LoneWord } from "@/components/quran/LoneWord";
import { SliderField } from "@/components/SliderField";
import { ARABIC_SIZE_RANGE } from "@/constants/limits";
import { readerStrings } from "@/constants/strings/reader";
import { useArabicSize } from "@/hooks/quran/useArabicSize";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { SAMPLE_WORD } from "@/utils/quran/words";

/** Sets the size of running Arabic. The sample's room is that of the largest, so the slider stays under the finger. */
export function ArabicSizeField() {
  const t = useStrings(readerStrings);
  const [value, setValue] = usePreference("arabicSize");
  const size = useArabicSize();
  const largest = useArabicSize(ARABIC_SIZE_RANGE.max);
  const { text } = useTextLoad();
  return (
    <View>
      <SliderField
        label={t.arabicSize}
        value={value}
        valueText={String(value)}
        {...ARABIC_SIZE_RANGE}
        onChange={setValue}
      />
      <View aria-hidden style={[styles.sample, { height: largest * 2 }]}>
        {text && (
          <LoneWord
            word={text.word(SAMPLE_WORD)}
            size={size}
            style={[styles.word, { bottom: largest * 0.55 - size }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { pointerEvents: "none" },
  word: { position: "absolute", left: 0, right: 0 },
});
