import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { useCoverage } from "@/hooks/progress/useCoverage";
import { openFinding } from "@/hooks/reader/openReader";
import type { Finding } from "@/types/search";
import { juzOf } from "@/utils/quran/juz";

import { AyahFindingRow } from "./AyahFindingRow";
import { IndexRow } from "./IndexRow";

function FindingRow({ finding }: { finding: Finding }) {
  const coverage = useCoverage();
  const { kind, place } = finding;
  const open = () => openFinding(finding);
  if (kind === "ayah" || kind === "passage") return <AyahFindingRow finding={finding} onPress={open} />;
  const number = kind === "juz" ? juzOf(place) : place.surah;
  const { percent } = (kind === "juz" ? coverage.juz : coverage.surahs)[number - 1];
  return <IndexRow kind={kind} number={number} percent={percent} onPress={open} />;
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
