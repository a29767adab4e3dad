import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { useCoverage } from "@/hooks/progress/useCoverage";
import { openFinding } from "@/hooks/reader/openReader";
import type { Finding } from "@/types/search";
import { juzOf } from "@/utils/quran/juz";

import { AyahFindingRow } from "./AyahFindingRow";
import { JuzRow } from "./JuzRow";
import { SurahRow } from "./SurahRow";

function FindingRow({ finding }: { finding: Finding }) {
  const coverage = useCoverage();
  const { surah } = finding.place;
  const juz = juzOf(finding.place);
  const open = () => openFinding(finding);
  switch (finding.kind) {
    case "surah":
      return <SurahRow surah={surah} percent={coverage.surahs[surah - 1].percent} onPress={open} />;
    case "juz":
      return <JuzRow juz={juz} percent={coverage.juz[juz - 1].percent} onPress={open} />;
    default:
      return <AyahFindingRow finding={finding} onPress={open} />;
  }
}

/** Places to open, under a heading that scrolls with them. */
export function FindingRows({ rows, heading }: { rows: readonly Finding[]; heading: ReactElement }) {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <FindingRow finding={item} />}
      ListHeaderComponent={heading}
      initialNumToRender={rows[0]?.kind === "passage" ? 3 : 9}
      maxToRenderPerBatch={5}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
