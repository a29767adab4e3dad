import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { KhatamPlanRow } from "@/components/plan/KhatamPlanRow";
import { KhatamComplete } from "@/components/progress/KhatamComplete";
import { KhatamGrid } from "@/components/progress/KhatamGrid";
import { Rail } from "@/components/Rail";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { space } from "@/constants/layout";
import { khatamStrings } from "@/constants/strings/khatam";
import { useCoverage } from "@/hooks/progress/useCoverage";
import { openReader } from "@/hooks/reader/openReader";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectKhatams } from "@/store/khatams";

const openKhatam = () => router.navigate("/progress/khatam");

export function KhatamSection() {
  const t = useStrings(khatamStrings);
  const format = useFormat();
  const { whole, juz } = useCoverage();
  const finished = useAppSelector(selectKhatams).length;
  return (
    <Section title={t.title}>
      <RowGroup>
        <ControlRow>
          <View style={styles.figures}>
            <Copy kind="headline" testID="read-count" style={styles.count}>
              {whole.read}
              <Copy kind="detail" tone="second">
                {` ${t.ofAyahs(whole)}`}
              </Copy>
            </Copy>
            <Copy kind="label">{format.percent(whole.percent)}</Copy>
          </View>
          <Rail share={whole.percent / 100} />
          {whole.read === whole.total && <KhatamComplete />}
          <KhatamGrid juz={juz} onOpen={openReader} />
          {whole.read < whole.total && (
            <Copy kind="detail" tone="quiet">
              {t.gridHint}
            </Copy>
          )}
        </ControlRow>
        <LinkRow label={t.bySurah} onPress={openKhatam} />
        {finished > 0 && <LinkRow label={t.finished} value={format.number(finished)} onPress={openKhatam} />}
        <KhatamPlanRow />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  count: { flex: 1 },
});
