import { router } from "expo-router";

import { Copy } from "@/components/Copy";
import { Figures } from "@/components/progress/Figures";
import { LineChart } from "@/components/progress/LineChart";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { progressStrings } from "@/constants/strings/progress";
import { sessionStrings } from "@/constants/strings/session";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import {
  selectActiveDays,
  selectAveragePace,
  selectLatestPace,
  selectPaceByDay,
  selectSessionCount,
} from "@/store/activity";
import { paceSeries } from "@/utils/paceSeries";

export function PaceSection() {
  const t = useStrings(progressStrings);
  const { paceNote, wpmUnit } = useStrings(sessionStrings);
  const sessions = useAppSelector(selectSessionCount);
  const days = useAppSelector(selectActiveDays).size;
  const average = useAppSelector(selectAveragePace);
  const latest = useAppSelector(selectLatestPace);
  const { period, points } = paceSeries(useAppSelector(selectPaceByDay));
  const pace = (wpm?: number) => (wpm ? { value: String(wpm), unit: wpmUnit } : { value: "–" });
  return (
    <Section title={t.training} note={paceNote}>
      <RowGroup>
        <ControlRow>
          <Figures
            kind="headline"
            figures={[
              { value: String(sessions), label: t.sessions, testID: "session-count" },
              { value: String(days), label: t.daysPractised },
              { ...pace(average), label: t.averagePace },
              { ...pace(latest), label: t.latestPace },
            ]}
          />
          {points.length > 0 ? (
            <LineChart title={t.paceBy[period]} points={points} period={period} unit={wpmUnit} />
          ) : (
            <Copy kind="detail" tone="quiet">
              {t.paceHint}
            </Copy>
          )}
        </ControlRow>
        <LinkRow label={t.history} onPress={() => router.navigate("/progress/sessions")} />
      </RowGroup>
    </Section>
  );
}
