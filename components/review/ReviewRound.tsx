import { Page } from "@/components/Page";
import { NoSavedWords } from "@/components/review/NoSavedWords";
import { NothingDue } from "@/components/review/NothingDue";
import { RatingBar } from "@/components/review/RatingBar";
import { ReviewCard } from "@/components/review/ReviewCard";
import { RoundEnd, RoundEndFooter } from "@/components/review/RoundEnd";
import { RoundButton } from "@/components/RoundButton";
import { commonStrings } from "@/constants/strings/common";
import { reviewStrings } from "@/constants/strings/review";
import { type RoundOptions, useReviewRound } from "@/hooks/review/useReviewRound";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";

export function ReviewRound({ title, limit, onFinish }: RoundOptions & { title?: string }) {
  const t = useStrings(reviewStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { word, position, total, events, nextDueAt, rate, undo } = useReviewRound({ limit, onFinish });
  const header = {
    title: title ?? t.title,
    action: undo && <RoundButton icon="rotate-ccw" label={common.undo} onPress={undo} />,
  };

  if (word) {
    return (
      <Page
        {...header}
        subtitle={t.position(format.number(position), format.number(total))}
        scroll={false}
        footer={<RatingBar word={word} onRate={rate} />}
      >
        <ReviewCard word={word} share={events.length / total} onSkip={onFinish} />
      </Page>
    );
  }
  if (onFinish) return <Page {...header} />;
  if (events.length > 0) {
    return (
      <Page {...header} footer={<RoundEndFooter nextDueAt={nextDueAt} />}>
        <RoundEnd events={events} />
      </Page>
    );
  }
  return <Page {...header}>{nextDueAt ? <NothingDue nextDueAt={nextDueAt} /> : <NoSavedWords />}</Page>;
}
