import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Surface } from "@/components/Surface";
import { radius, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { openReader } from "@/hooks/reader/openReader";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectReaderPositions } from "@/store/positions";
import { formatPlace } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";

/** The Reader's place in each of the last surahs opened, the latest first. */
export function LastPlaces() {
  const t = useStrings(browseStrings);
  const places = useAppSelector(selectReaderPositions);
  if (places.length === 0) return null;
  return (
    <Section title={t.lastRead}>
      <View style={styles.places}>
        {places.map((place, rank) => (
          <Surface
            key={place.surah}
            kind={rank === 0 ? "hero" : "card"}
            onPress={() => openReader(place)}
            style={styles.place}
          >
            <View style={styles.wording}>
              <Copy kind="tag">{surahAt(place.surah).nameTranslit}</Copy>
              <Copy kind="section">{formatPlace(place)}</Copy>
            </View>
            {places.length < 3 && <Icon name="arrow-right" size={18} />}
          </Surface>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  wording: { flexGrow: 1, flexShrink: 1 },
  place: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    borderRadius: radius.control,
  },
});
