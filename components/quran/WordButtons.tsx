import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Tappable } from "@/components/Tappable";
import { radius, space } from "@/constants/layout";
import { quranStrings } from "@/constants/strings/quran";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import type { Ayah } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

import { LoneWord } from "./LoneWord";

interface Props {
  ayah: Ayah;
  isOpen: boolean;
  onToggle: () => void;
  onPress: (wordIndex: number) => void;
}

/**
 * An ayah's words as buttons, for those who cannot tap one in the text. A phone's screen reader opens them by
 * an action on the ayah. A browser has no such actions, so there the button shows once it has the focus.
 */
export function WordButtons({ ayah, isOpen, onToggle, onPress }: Props) {
  const t = useStrings(quranStrings);
  const borderColor = usePalette().outline;
  const [hasFocus, setHasFocus] = useState(false);
  if (!isOpen && Platform.OS !== "web") return null;

  return (
    <>
      <Button
        compact
        kind="sand"
        label={isOpen ? t.hideWords : t.listWords}
        aria-expanded={isOpen}
        onPress={onToggle}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={isOpen ? styles.shown : [styles.afloat, !hasFocus && styles.unseen]}
      />
      {isOpen && (
        <View role="group" aria-label={t.wordsOf(formatPlace(ayah))} style={styles.words}>
          {ayah.words.map((word, index) => (
            <Tappable key={index} onPress={() => onPress(index)} style={[styles.word, { borderColor }]}>
              <LoneWord word={word} size={20} />
            </Tappable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { alignSelf: "flex-start", marginVertical: space.sm },
  afloat: { position: "absolute", left: 0, bottom: 0 },
  unseen: { opacity: 0, pointerEvents: "none" },
  words: { flexDirection: "row-reverse", flexWrap: "wrap", gap: space.sm, marginBottom: space.sm },
  word: { paddingHorizontal: space.xs, borderWidth: 1, borderRadius: radius.small },
});
