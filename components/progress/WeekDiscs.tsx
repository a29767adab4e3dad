import { StyleSheet, View } from "react-native";

import { DayDisc, type DayDiscProps } from "@/components/progress/DayDisc";
import { streakStrings } from "@/constants/strings/streak";
import { useStreak } from "@/hooks/progress/useStreak";
import { useStrings } from "@/hooks/useStrings";
import { weekOf } from "@/utils/calendar";

/** This week from Monday, spread over the width that it is given. */
export function WeekDiscs({ size = 26, idleTone }: Partial<Pick<DayDiscProps, "size" | "idleTone">>) {
  const t = useStrings(streakStrings);
  const { activeDays, today } = useStreak();
  const week = weekOf(today);
  const practised = t.weekdays.filter((_, day) => activeDays.has(week[day]));
  return (
    <View accessible role="img" aria-label={t.thisWeek(practised)} style={styles.week}>
      {week.map((date, day) => (
        <DayDisc
          key={date}
          size={size}
          idleTone={idleTone}
          text={t.weekdays[day][0].toUpperCase()}
          isPractised={activeDays.has(date)}
          isToday={date === today}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: "row", justifyContent: "space-between", gap: 3 } });
