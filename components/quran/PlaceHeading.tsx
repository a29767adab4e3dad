import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";
import type { AyahPlace } from "@/types/quran";
import { surahAt } from "@/utils/quran/surahs";

import { PlaceBadge } from "./PlaceBadge";

/** An ayah's badge and its surah's name, for a row of a list. */
export function PlaceHeading({ place }: { place: AyahPlace }) {
  return (
    <View style={styles.heading}>
      <PlaceBadge place={place} />
      <Copy kind="label">{surahAt(place.surah).nameTranslit}</Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
