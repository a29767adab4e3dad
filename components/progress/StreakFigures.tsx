import { Figures } from "@/components/progress/Figures";
import { streakStrings } from "@/constants/strings/streak";
import { useStreak } from "@/hooks/progress/useStreak";
import { useStrings } from "@/hooks/useStrings";

export function StreakFigures() {
  const t = useStrings(streakStrings);
  const { current, longest } = useStreak();
  const days = (count: number) => ({ value: String(count), unit: t.dayUnit(count) });
  return (
    <Figures
      figures={[
        { ...days(current), label: t.current, testID: "streak-count" },
        { ...days(longest), label: t.longest },
      ]}
    />
  );
}
