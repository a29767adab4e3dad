import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { space } from "@/constants/layout";
import { homeStrings } from "@/constants/strings/home";
import { openReader } from "@/hooks/reader/openReader";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectLatestPosition } from "@/store/positions";
import { formatNamedPlace, fromAyahIndex, sameAyah } from "@/utils/quran/places";

export function ContinueRow() {
  const t = useStrings(homeStrings);
  const place = useAppSelector((state) => selectLatestPosition(state) ?? fromAyahIndex(0), sameAyah);
  return (
    <Tappable testID="continue" onPress={() => openReader(place)} style={styles.row}>
      <View style={styles.wording}>
        <Copy kind="eyebrow" tone="quiet">
          {t.continue}
        </Copy>
        <Copy kind="section">{formatNamedPlace(place)}</Copy>
      </View>
      <Icon name="arrow-right" tone="second" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.lg, paddingVertical: space.md },
  wording: { flex: 1 },
});
