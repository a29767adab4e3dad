import { router } from "expo-router";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Figures } from "@/components/progress/Figures";
import { WeekAhead } from "@/components/progress/WeekAhead";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { progressStrings } from "@/constants/strings/progress";
import { reviewStrings } from "@/constants/strings/review";
import { useSavedWords } from "@/hooks/review/useSavedWords";
import { useStrings } from "@/hooks/useStrings";
import { dueOverWeek } from "@/utils/due";

export function WordsSection() {
  const t = useStrings(progressStrings);
  const review = useStrings(reviewStrings);
  const { words, now, dueCount } = useSavedWords();
  return (
    <Section title={t.words}>
      <RowGroup>
        <ControlRow>
          <Figures
            figures={[
              { value: String(words.length), label: t.saved, testID: "saved-count" },
              { value: String(dueCount), label: t.dueNow, testID: "due-count" },
            ]}
          />
          {words.length > 0 ? (
            <WeekAhead days={dueOverWeek(words, now)} />
          ) : (
            <Copy kind="detail" tone="quiet">
              {t.saveHint}
            </Copy>
          )}
          {dueCount > 0 && (
            <Button compact icon="repeat" label={review.title} onPress={() => router.navigate("/review")} />
          )}
        </ControlRow>
        <LinkRow label={t.savedWords} onPress={() => router.navigate("/progress/words")} />
        <LinkRow label={t.recentReviews} onPress={() => router.navigate("/progress/reviews")} />
      </RowGroup>
    </Section>
  );
}
