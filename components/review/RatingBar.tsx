import { StyleSheet, View } from "react-native";

import { BarText } from "@/components/BarText";
import { Copy } from "@/components/Copy";
import { Tappable } from "@/components/Tappable";
import { radius, space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { useFormat } from "@/hooks/useFormat";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import type { SavedWord } from "@/types/learner";
import { type Rating, RATINGS, waitAfter } from "@/utils/schedule";

export const RATING_HEIGHT = 60;

/** The three ratings look alike, since none is the better answer. */
export function RatingBar({ word, onRate }: { word: SavedWord; onRate: (rating: Rating) => void }) {
  const t = useStrings(reviewStrings);
  const format = useFormat();
  const backgroundColor = usePalette().sand;
  const isLow = useIsLowWindow();
  return (
    <BarText>
      {!isLow && (
        <Copy kind="detail" tone="second" centered>
          {t.question}
        </Copy>
      )}
      <View style={styles.bar}>
        {RATINGS.map((rating) => {
          const { amount, unit } = waitAfter(word, rating);
          const wait = `${format.number(amount, 1)}\u00a0${t.units(amount)[unit]}`;
          return (
            <Tappable
              key={rating}
              aria-label={t.ratings[rating]}
              accessibilityHint={t.comesBack(wait)}
              onPress={() => onRate(rating)}
              style={[styles.rating, { backgroundColor }]}
            >
              <Copy kind="tag">{t.ratings[rating]}</Copy>
              <Copy kind="caption" tone="second">
                {wait}
              </Copy>
            </Tappable>
          );
        })}
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  rating: {
    flexGrow: 1,
    minWidth: "31%",
    minHeight: RATING_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: space.xs,
    borderRadius: radius.control,
  },
});
