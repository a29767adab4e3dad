import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { Copy } from "@/components/Copy";
import { GUTTER, space, TOUCH_TARGET } from "@/constants/layout";
import { quranStrings } from "@/constants/strings/quran";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import { juzSpan } from "@/utils/quran/juz";
import { formatPlace, sameAyah } from "@/utils/quran/places";

import { AyahMeaning } from "./AyahMeaning";
import { AyahWords, type AyahWordsProps } from "./AyahWords";
import { PlaceBadge } from "./PlaceBadge";

interface Props extends AyahWordsProps {
  /** Being recited or read along: a sand wash and a bronze bar. */
  active?: boolean;
  /** Round buttons, opposite the badge. */
  actions?: ReactNode;
}

/** An ayah in a passage: its badge, words and meaning, over a hairline. It brings its own gutters. */
export function AyahBlock({ active, actions, onLitLayout, ...words }: Props) {
  const t = useStrings(quranStrings);
  const palette = usePalette();
  const ayah = useQuranText().ayah(words.place);
  const wordsRef = useRef<View>(null);

  const opensJuz = sameAyah(ayah, juzSpan(ayah.juz).first);
  const division = opensJuz ? t.juz(ayah.juz) : ayah.hizb && t.hizb;
  const signs = [division, ayah.sajdah && t.sajdah].filter(Boolean).join(" · ");
  const reportLit = (box: LayoutRectangle) =>
    wordsRef.current?.measure((x, y) => onLitLayout?.({ ...box, x: x + box.x, y: y + box.y }));

  return (
    <View
      testID={`ayah-${formatPlace(ayah)}`}
      style={[styles.block, { borderColor: palette.border }, active && { backgroundColor: palette.sand }]}
    >
      {active && <View style={[styles.bar, { backgroundColor: palette.bronze }]} />}
      <View style={styles.heading}>
        <PlaceBadge place={ayah} onSand={active} />
        <Copy kind="caption" tone="bronze" style={styles.signs}>
          {signs}
        </Copy>
        {actions}
      </View>
      <View ref={wordsRef} collapsable={false}>
        <AyahWords {...words} onLitLayout={onLitLayout && reportLit} />
      </View>
      <AyahMeaning place={ayah} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  bar: { position: "absolute", left: 0, top: 0, bottom: 0, width: 3 },
  heading: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", marginRight: -space.md },
  signs: { flex: 1, paddingHorizontal: space.sm },
});
