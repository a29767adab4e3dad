import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Guidance } from "@/components/Guidance";
import { TextGate } from "@/components/quran/TextGate";
import { ScrollColumn } from "@/components/ScrollColumn";
import { GUTTER, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { useSearch } from "@/hooks/browse/useSearch";
import { openFinding } from "@/hooks/reader/openReader";
import { useMissingPlace } from "@/hooks/reader/useMissingPlace";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import { surahAt } from "@/utils/quran/surahs";
import { surahFinding } from "@/utils/search/places";

import { FindingRows } from "./FindingRows";

/** What a search found, or why it found nothing. */
export function FindingList({ query }: { query: string }) {
  const t = useStrings(browseStrings);
  const format = useFormat();
  const explain = useMissingPlace();
  const { found, missing } = useSearch()(query);

  if (found.length > 0) {
    const count = (
      <Copy kind="eyebrow" tone="second" role="status" aria-live="polite" style={styles.count}>
        {t.results(found.length, format.number(found.length))}
      </Copy>
    );
    return <FindingRows rows={found} heading={count} />;
  }
  return (
    <ScrollColumn aria-live="polite" contentContainerStyle={styles.aboveKeyboard}>
      {missing ? (
        <Guidance icon="compass" title={explain(missing)} detail={t.checkNumber}>
          {missing.kind === "ayah" && (
            <Button
              compact
              kind="sand"
              label={t.openSurah(surahAt(missing.surah).nameTranslit)}
              onPress={() => openFinding(surahFinding(missing.surah))}
            />
          )}
        </Guidance>
      ) : (
        <TextGate>
          <Guidance icon="search" title={t.nothingFound} detail={t.searchTips} />
        </TextGate>
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
  aboveKeyboard: { flexGrow: 0, paddingVertical: 0 },
});
