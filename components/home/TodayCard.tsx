import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { todayStrings } from "@/constants/strings/today";
import { useTodayPractice } from "@/hooks/routine/useTodayPractice";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { practiceBegun } from "@/store/routine";
import { namePassage } from "@/utils/quran/places";
import { practiceMsLeft, roughMinutes } from "@/utils/routine/steps";

import { PracticeOutline } from "./PracticeOutline";

/** Home's one hero: what today holds, and the tap that starts it. */
export function TodayCard() {
  const t = useStrings(todayStrings);
  const dispatch = useAppDispatch();
  const { practice, isUnderWay, isDone } = useTodayPractice();
  const minutes = roughMinutes(practiceMsLeft(practice));

  function open() {
    // The route itself begins the day's first practice, and would show a finished one's Summary.
    if (isDone) dispatch(practiceBegun(practice));
    router.navigate("/today");
  }

  return (
    <Surface kind="hero" testID="today-card" style={styles.card}>
      <View style={styles.top}>
        <Copy kind="eyebrow" role="heading" aria-level={2}>
          {t.title}
        </Copy>
        {isDone ? (
          <Icon name="check-circle" size={16} />
        ) : (
          <Copy kind="caption">{isUnderWay ? t.left(minutes) : t.about(minutes)}</Copy>
        )}
      </View>
      {isDone ? (
        <View style={styles.done}>
          <Copy kind="headline">{t.doneToday}</Copy>
          <Copy kind="detail">{t.next(namePassage(practice.passage))}</Copy>
        </View>
      ) : (
        <PracticeOutline practice={practice} />
      )}
      <Button
        testID="today"
        kind={isDone ? "paper" : "ink"}
        icon={isDone ? "plus" : "play"}
        label={isDone ? t.more : isUnderWay ? t.resume : t.start}
        onPress={open}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
  done: { gap: space.xs, marginBottom: space.xs },
});
