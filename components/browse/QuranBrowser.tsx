import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { useOpenFirst } from "@/hooks/browse/useOpenFirst";
import { useSearch } from "@/hooks/browse/useSearch";
import { useStrings } from "@/hooks/useStrings";
import { surahAt } from "@/utils/quran/surahs";

import { Contents } from "./Contents";
import { FindingList } from "./FindingList";
import { SearchField } from "./SearchField";

/** The search field, over what it finds or else the table of contents. */
export function QuranBrowser() {
  const t = useStrings(browseStrings);
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const openFirst = useOpenFirst(typed);
  const search = useSearch();
  // The first Arabic search joins every ayah's words. This one does it while the keyboard rises.
  const prepare = () => search(surahAt(1).nameAr);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="search"
          label={t.search}
          placeholder={t.searchHint}
          value={typed}
          onChangeText={setTyped}
          onFocus={prepare}
          onSubmitEditing={openFirst}
        />
      </View>
      {query ? <FindingList key={query} query={query} /> : <Contents />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: space.sm } });
