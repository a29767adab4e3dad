import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IndexRow } from "@/components/browse/IndexRow";
import { SearchField } from "@/components/browse/SearchField";
import { Guidance } from "@/components/Guidance";
import { PickList } from "@/components/PickList";
import { Sheet } from "@/components/Sheet";
import { GUTTER, space } from "@/constants/layout";
import { setupStrings } from "@/constants/strings/setup";
import { useStrings } from "@/hooks/useStrings";
import { matchSurahs } from "@/utils/search/places";

/** A sheet of the surahs, to search and pick from. Picking also closes it. */
export function SurahPicker({ onPick, onClose }: { onPick: (surah: number) => void; onClose: () => void }) {
  const t = useStrings(setupStrings);
  const [typed, setTyped] = useState("");
  const surahs = matchSurahs(typed);

  function pick({ number }: { number: number }) {
    onPick(number);
    onClose();
  }

  return (
    <Sheet title={t.chooseSurah} onClose={onClose} scroll={false}>
      <View style={styles.search}>
        <SearchField
          label={t.findSurah}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed.trim() && surahs.length > 0 && pick(surahs[0])}
        />
      </View>
      <PickList
        items={surahs}
        keyOf={({ number }) => String(number)}
        empty={<Guidance icon="search" title={t.noSurah} detail={t.noSurahDetail} />}
        renderRow={(surah) => <IndexRow kind="surah" number={surah.number} onPress={() => pick(surah)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: space.md } });
