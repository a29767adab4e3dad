import { StyleSheet } from "react-native";

import type { TashkeelLevel } from "@/types/quran";
import { padded } from "@/utils/quran/metrics";
import { atTashkeel, wordAlone } from "@/utils/quran/tashkeel";

import { ArabicLine, type ArabicLineProps } from "./ArabicLine";

interface Props extends ArabicLineProps {
  /** As the bundled text has it. */
  word: string;
  level?: TashkeelLevel;
}

/** A word outside its ayah. Its box and baseline depend only on the size. */
export function LoneWord({ word, level = 1, style, ...line }: Props) {
  return (
    <ArabicLine {...line} style={[styles.centered, style]}>
      {padded(atTashkeel(wordAlone(word), level))}
    </ArabicLine>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
