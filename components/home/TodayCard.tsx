import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Rail } from "@/components/Rail";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { todayStrings } from "@/constants/strings/today";
import { useTodayPractice } from "@/hooks/routine/useTodayPractice";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { practiceBegun } from "@/store/routine";
import { namePassage } from "@/utils/routine/passages";
import { practiceMsLeft, roughMinutes, shareOfStep, stepsOf } from "@/utils/routine/steps";

/** Home's one hero: what today holds, and the tap that starts it. */
export function TodayCard() {
  const t = useStrings(todayStrings);
  const dispatch = useAppDispatch();
  const { practice, isUnderWay, isDone } = useTodayPractice();
  const { first, last } = practice.passage;
  const passage = namePassage(practice.passage);
  const minutes = roughMinutes(practiceMsLeft(practice));

  function open() {
    // The route itself begins the day's first practice, and would show a finished one's Summary.
    if (isDone) dispatch(practiceBegun(practice));
    router.navigate("/today");
  }

  return (
    <Surface kind="hero" style={styles.card}>
      <View style={styles.top}>
        <Copy kind="eyebrow" role="heading" aria-level={2}>
          {t.title}
        </Copy>
        {!isDone && <Copy kind="caption">{isUnderWay ? t.left(minutes) : t.about(minutes)}</Copy>}
      </View>
      <Copy kind={isDone || first.surah === last.surah ? "headline" : "section"} testID="today-passage">
        {isDone ? t.doneToday : passage}
      </Copy>
      {isDone ? (
        <Copy kind="detail">{t.next(passage)}</Copy>
      ) : (
        <View style={styles.steps}>
          {stepsOf(practice).map((step) => (
            <View key={step} style={styles.step}>
              <Rail share={shareOfStep(practice, step)} trackTone="page" />
              <Copy kind="caption">{t.steps[step]}</Copy>
            </View>
          ))}
        </View>
      )}
      <Button
        testID="today"
        kind={isDone ? "paper" : "ink"}
        icon={isDone ? "plus" : "play"}
        label={isDone ? t.more : isUnderWay ? t.resume : t.start}
        onPress={open}
        style={styles.button}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 18 },
  top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
  steps: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 2 },
  step: { flexGrow: 1, minWidth: "30%", gap: 6 },
  button: { minHeight: 52, marginTop: space.xs },
});
