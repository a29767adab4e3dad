import { router } from "expo-router";

import { KhatamPlanRow } from "@/components/plan/KhatamPlanRow";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { routineStrings } from "@/constants/strings/routine";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { useServices } from "@/contexts/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { formatNamedPlace } from "@/utils/quran/places";

import { DailyLength } from "./DailyLength";
import { ReminderRows } from "./ReminderRows";

export function RoutineSettings() {
  const t = useStrings(routineStrings);
  const { findPace, paceHeadline } = useStrings(selfTimedStrings);
  const { reminders } = useServices();
  const nextPlace = useAppSelector((state) => state.routine.nextPlace);
  return (
    <Section title={t.section}>
      <RowGroup>
        <ControlRow>
          <DailyLength />
        </ControlRow>
        <LinkRow
          label={t.place}
          detail={formatNamedPlace(nextPlace)}
          onPress={() => router.navigate("/routine/place")}
        />
        <LinkRow label={findPace} detail={paceHeadline} onPress={() => router.navigate("/routine/pace")} />
        <KhatamPlanRow />
      </RowGroup>
      {reminders && <ReminderRows reminders={reminders} />}
    </Section>
  );
}
