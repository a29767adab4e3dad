import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { DayDisc } from "@/components/progress/DayDisc";
import { RoundButton } from "@/components/RoundButton";
import { space } from "@/constants/layout";
import { streakStrings } from "@/constants/strings/streak";
import { useStreak } from "@/hooks/progress/useStreak";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import { firstOf, monthAfter, monthBefore, monthOf, weeksOf } from "@/utils/calendar";
import { type LocalDate, noonOf } from "@/utils/localDate";

export function MonthCalendar() {
  const t = useStrings(streakStrings);
  const format = useFormat();
  const { activeDays, today } = useStreak();
  const [month, setMonth] = useState(monthOf(today));
  const days = [today, ...activeDays];
  const weeks = weeksOf(month);
  const [start, nextStart] = [firstOf(month), firstOf(monthAfter(month))];
  const practised = weeks.flat().filter((date) => monthOf(date) === month && activeDays.has(date));
  const title = format.date(noonOf(firstOf(month)), "MMMM yyyy");
  const spoken = (date: LocalDate) =>
    [format.date(noonOf(date), "EEEE d MMMM"), date === today && t.today, activeDays.has(date) && t.practised]
      .filter(Boolean)
      .join(", ");

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <RoundButton
          kind="sand"
          icon="chevron-left"
          label={t.previousMonth}
          disabled={days.every((date) => date >= start)}
          onPress={() => setMonth(monthBefore(month))}
        />
        <View aria-live="polite" style={styles.cell}>
          <Copy kind="section" centered role="heading" aria-level={2}>
            {title[0].toUpperCase() + title.slice(1)}
          </Copy>
          <Copy kind="detail" tone="second" centered>
            {t.daysPractised(practised.length)}
          </Copy>
        </View>
        <RoundButton
          kind="sand"
          icon="chevron-right"
          label={t.nextMonth}
          disabled={days.every((date) => date < nextStart)}
          onPress={() => setMonth(monthAfter(month))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.apart]}>
        {t.weekdays.map((weekday) => (
          <Copy key={weekday} kind="eyebrow" tone="quiet" centered style={styles.cell}>
            {weekday[0]}
          </Copy>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.row}>
          {week.map((date, day) =>
            monthOf(date) === month ? (
              <View key={day} accessible role="img" aria-label={spoken(date)} style={styles.cell}>
                <DayDisc
                  size={36}
                  text={String(Number(date.slice(8)))}
                  isPractised={activeDays.has(date)}
                  isToday={date === today}
                  isAhead={date > today}
                />
              </View>
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={[styles.legend, styles.apart]}>
        {(["practised", "today"] as const).map((kind) => (
          <View key={kind} style={styles.key}>
            <DayDisc size={14} isPractised={kind === "practised"} isToday={kind === "today"} />
            <Copy kind="detail" tone="second">
              {t[kind]}
            </Copy>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1, alignItems: "center" },
  apart: { marginTop: space.sm },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.xl },
  key: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
