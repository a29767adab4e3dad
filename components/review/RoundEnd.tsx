import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Ledger } from "@/components/Ledger";
import { RATING_HEIGHT } from "@/components/review/RatingBar";
import { Ring } from "@/components/Ring";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { reviewStrings } from "@/constants/strings/review";
import { goBack } from "@/hooks/navigation";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { ReviewEvent } from "@/types/learner";
import { RATINGS } from "@/utils/schedule";

export function RoundEnd({ events }: { events: ReviewEvent[] }) {
  const t = useStrings(reviewStrings);
  const format = useFormat();
  const latestRatings = [...new Map(events.map(({ savedWordId, rating }) => [savedWordId, rating])).values()];
  return (
    <View style={styles.end}>
      <Ring share={1}>
        <Copy kind="figure">{format.number(latestRatings.length)}</Copy>
        <Copy kind="caption" tone="second" centered>
          {t.wordsReviewed(latestRatings.length)}
        </Copy>
      </Ring>
      <Copy kind="headline" centered role="heading" aria-level={2}>
        {t.roundOver}
      </Copy>
      <Ledger
        rows={RATINGS.map((rating) => ({
          label: t.ratings[rating],
          value: format.number(latestRatings.filter((given) => given === rating).length),
        }))}
      />
      <Copy kind="detail" tone="quiet" centered>
        {t.ownView}
      </Copy>
    </View>
  );
}

/** The note takes the place where the ratings were, so that a double tap on the last one misses Done. */
export function RoundEndFooter({ nextDueAt }: { nextDueAt?: number }) {
  const t = useStrings(reviewStrings);
  const { done } = useStrings(commonStrings);
  const format = useFormat();
  return (
    <>
      <Button label={done} onPress={goBack} />
      <View style={styles.note}>
        <Copy kind="detail" tone="second" centered>
          {nextDueAt && t.nothingDue(format.date(nextDueAt, `d MMMM yyyy, ${t.timePattern}`))}
        </Copy>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  end: { flexGrow: 1, justifyContent: "center", gap: space.xl },
  note: { minHeight: RATING_HEIGHT - space.sm, justifyContent: "center" },
});
