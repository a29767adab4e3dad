import { LineChart } from "@/components/progress/LineChart";
import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { sessionStrings } from "@/constants/strings/session";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { weeklyRates } from "@/utils/routine/selfTimed";

import { RereadRow } from "./RereadRow";

const WEEKS_CHARTED = 36;

export function SelfTimedSection() {
  const t = useStrings(selfTimedStrings);
  const { wpmUnit } = useStrings(sessionStrings);
  const points = weeklyRates(useAppSelector((state) => state.readingWeeks)).slice(-WEEKS_CHARTED);
  return (
    <Section title={t.chart} note={points.length > 0 ? t.chartNote : t.chartEmpty}>
      <RowGroup>
        {points.length > 0 && (
          <ControlRow>
            <LineChart title={t.chartName} points={points} period="week" unit={wpmUnit} />
          </ControlRow>
        )}
        <RereadRow />
      </RowGroup>
    </Section>
  );
}
