import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { IndexRow } from "@/components/browse/IndexRow";
import { Copy } from "@/components/Copy";
import { FinishedKhatams } from "@/components/progress/FinishedKhatams";
import { Ring } from "@/components/Ring";
import { Section } from "@/components/Section";
import { GUTTER, space } from "@/constants/layout";
import { khatamStrings } from "@/constants/strings/khatam";
import { useCoverage } from "@/hooks/progress/useCoverage";
import { openReader } from "@/hooks/reader/openReader";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";

export function SurahShares() {
  const t = useStrings(khatamStrings);
  const format = useFormat();
  const { whole, surahs } = useCoverage();
  return (
    <FlashList
      data={surahs}
      renderItem={({ item: { percent, resumeAt } }) => (
        <IndexRow
          kind="surah"
          number={resumeAt.surah}
          percent={percent}
          onPress={() => openReader(resumeAt)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <Ring share={whole.percent / 100}>
            <Copy kind="title">{format.percent(whole.percent)}</Copy>
            <Copy kind="caption" tone="second">
              {t.read}
            </Copy>
          </Ring>
          <Copy tone="second" centered>
            {whole.read} {t.ofAyahs(whole)}
          </Copy>
          <FinishedKhatams />
          <Section title={t.bySurah} note={t.listHint} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.xl, padding: GUTTER, paddingTop: space.xxl } });
