import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Segments } from "@/components/Choices";
import { GUTTER, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { useStrings } from "@/hooks/useStrings";
import { JUZ_NUMBERS } from "@/utils/quran/juz";
import { SURAHS } from "@/utils/quran/surahs";
import { juzFinding, surahFinding } from "@/utils/search/places";

import { FindingRows } from "./FindingRows";
import { LastPlaces } from "./LastPlaces";

const ROWS = { surahs: SURAHS.map(({ number }) => surahFinding(number)), juz: JUZ_NUMBERS.map(juzFinding) };
const DIVISIONS = ["surahs", "juz"] as const;

export function Contents() {
  const t = useStrings(browseStrings);
  const [division, setDivision] = useState<keyof typeof ROWS>("surahs");
  // The tab or the thumb answers a tap first, and the rows follow.
  const rows = useDeferredValue(ROWS[division], []);
  const options = DIVISIONS.map((value) => ({ value, label: t[value] }));
  const heading = (
    <View style={styles.heading}>
      <LastPlaces />
      <Segments label={t.browseBy} options={options} value={division} onChange={setDivision} />
    </View>
  );
  return <FindingRows rows={rows} heading={heading} />;
}

const styles = StyleSheet.create({
  heading: { gap: space.lg, paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
