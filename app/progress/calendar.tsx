import { BelowFold } from "@/components/BelowFold";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { MonthCalendar } from "@/components/progress/MonthCalendar";
import { StreakFigures } from "@/components/progress/StreakFigures";
import { Surface } from "@/components/Surface";
import { streakStrings } from "@/constants/strings/streak";
import { useStrings } from "@/hooks/useStrings";

export default function CalendarRoute() {
  const t = useStrings(streakStrings);
  return (
    <Page title={t.calendar}>
      <Surface>
        <StreakFigures />
      </Surface>
      <BelowFold>
        <MonthCalendar />
        <Notice text={t.rule} />
      </BelowFold>
    </Page>
  );
}
