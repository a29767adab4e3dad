import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Guidance } from "@/components/Guidance";
import { WordLine } from "@/components/progress/WordLine";
import { RowGroup } from "@/components/Rows";
import { space } from "@/constants/layout";
import { progressStrings } from "@/constants/strings/progress";
import { reviewStrings } from "@/constants/strings/review";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectRecentReviews } from "@/store/activity";

export function RecentReviews() {
  const t = useStrings(progressStrings);
  const review = useStrings(reviewStrings);
  const format = useFormat();
  const events = useAppSelector(selectRecentReviews);

  if (events.length === 0) {
    return (
      <Guidance icon="repeat" title={t.noReviews} detail={t.noReviewsDetail}>
        <Button label={review.title} onPress={() => router.navigate("/review")} />
      </Guidance>
    );
  }
  return (
    <>
      <RowGroup>
        {events.map(({ id, wordText, rating, reviewedAt }) => (
          <View key={id} accessible style={styles.row}>
            <WordLine
              word={wordText}
              title={review.ratings[rating]}
              detail={format.date(Date.parse(reviewedAt), t.momentPattern)}
            />
          </View>
        ))}
      </RowGroup>
      <Copy kind="detail" tone="quiet">
        {review.ownView}
      </Copy>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: space.lg, paddingRight: space.sm } });
