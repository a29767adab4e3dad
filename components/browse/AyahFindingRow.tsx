import { StyleSheet } from "react-native";

import { Copy } from "@/components/Copy";
import { Excerpt } from "@/components/quran/Excerpt";
import { PlaceHeading } from "@/components/quran/PlaceHeading";
import { spokenIn } from "@/components/quran/spokenIn";
import { Tappable } from "@/components/Tappable";
import { GUTTER, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import type { Finding, PassageFinding } from "@/types/search";
import { excerptOf } from "@/utils/search/excerpt";

function Match({ finding }: { finding: PassageFinding }) {
  const backgroundColor = usePalette().lit;
  const { shown, marked } = excerptOf(finding);
  if (finding.source === "ar") return <Excerpt place={finding.place} shown={shown} marked={marked} />;

  const words = finding.line.split(" ");
  const before = [...(shown[0] > 0 ? ["…"] : []), ...words.slice(shown[0], marked[0]), ""];
  const after = ["", ...words.slice(marked[1], shown[1]), ...(shown[1] < words.length ? ["…"] : [])];
  return (
    <Copy tone="second" {...spokenIn(finding.source)} style={styles.translation}>
      {before.join(" ")}
      <Copy style={{ backgroundColor }}>{words.slice(...marked).join(" ")}</Copy>
      {after.join(" ")}
    </Copy>
  );
}

/** An ayah found by its place, with its first words, or by its words, with those marked. */
export function AyahFindingRow({ finding, onPress }: { finding: Finding; onPress: () => void }) {
  const borderColor = usePalette().border;
  return (
    <Tappable onPress={onPress} style={[styles.row, { borderColor }]}>
      <PlaceHeading place={finding.place} />
      {finding.kind === "passage" ? <Match finding={finding} /> : <Excerpt place={finding.place} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: GUTTER, paddingVertical: space.md, borderBottomWidth: StyleSheet.hairlineWidth },
  translation: { marginTop: space.sm },
});
