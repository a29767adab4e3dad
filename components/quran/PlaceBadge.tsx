import { StyleSheet } from "react-native";

import { Copy } from "@/components/Copy";
import { radius, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import type { AyahPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

export function PlaceBadge({ place, onSand }: { place: AyahPlace; onSand?: boolean }) {
  const backgroundColor = usePalette()[onSand ? "page" : "sand"];
  return (
    <Copy kind="tag" tone="second" style={[styles.badge, { backgroundColor }]}>
      {formatPlace(place)}
    </Copy>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.small, overflow: "hidden" },
});
