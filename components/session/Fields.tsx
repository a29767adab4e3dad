import { StyleSheet, View } from "react-native";

import { Segments } from "@/components/Choices";
import { Copy } from "@/components/Copy";
import { LoneWord } from "@/components/quran/LoneWord";
import { SliderField } from "@/components/SliderField";
import { space } from "@/constants/layout";
import { MINUTES_RANGE, PACE_RANGE } from "@/constants/limits";
import { sessionStrings } from "@/constants/strings/session";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { useStrings } from "@/hooks/useStrings";
import type { TashkeelLevel } from "@/types/quran";
import { TASHKEEL_LEVELS } from "@/utils/quran/tashkeel";
import { SAMPLE_WORD } from "@/utils/quran/words";

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function PaceField(props: Props<number>) {
  const t = useStrings(sessionStrings);
  return <SliderField label={t.pace} valueText={t.wpm(props.value)} {...PACE_RANGE} {...props} />;
}

export function DurationField(props: Props<number>) {
  const t = useStrings(sessionStrings);
  return <SliderField label={t.duration} valueText={t.minutes(props.value)} {...MINUTES_RANGE} {...props} />;
}

export function TashkeelSegments(props: Props<TashkeelLevel>) {
  const t = useStrings(sessionStrings);
  const options = TASHKEEL_LEVELS.map((level) => ({
    value: level,
    label: String(level),
    spokenLabel: t.level(level, t.levels[level].name),
  }));
  return <Segments label={t.tashkeel} options={options} {...props} />;
}

export function TashkeelField({ value, onChange }: Props<TashkeelLevel>) {
  const t = useStrings(sessionStrings);
  const word = useTextLoad().text?.word(SAMPLE_WORD) ?? "";
  return (
    <View style={styles.field}>
      <Copy kind="label">{t.tashkeel}</Copy>
      <TashkeelSegments value={value} onChange={onChange} />
      <View style={styles.preview}>
        <View style={styles.wording}>
          <Copy kind="tag">{t.levels[value].name}</Copy>
          <Copy kind="detail" tone="quiet">
            {t.levels[value].detail}
          </Copy>
        </View>
        <LoneWord word={word} level={value} size={30} testID="tashkeel-preview" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  // The word's box has room for marks that this word lacks.
  preview: { flexDirection: "row", alignItems: "center", marginTop: -space.sm, marginBottom: -space.md },
  wording: { flex: 1 },
});
