import { Figures } from "@/components/progress/Figures";
import { streakStrings } from "@/constants/strings/streak";
import { useStreak } from "@/hooks/progress/useStreak";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";

export function StreakFigures() {
  const t = useStrings(streakStrings);
  const format = useFormat();
  const { current, longest } = useStreak();
  const days = (count: number) => ({ value: format.number(count), unit: t.dayUnit(count) });
  return (
    <Figures
      figures={[
        { ...days(current), label: t.current, testID: "streak-count" },
        { ...days(longest), label: t.longest },
      ]}
    />
  );
}
