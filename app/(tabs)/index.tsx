import { router } from "expo-router";

import { BelowFold } from "@/components/BelowFold";
import { ContinueRow } from "@/components/home/ContinueRow";
import { Invitation } from "@/components/home/Invitation";
import { StreakRow } from "@/components/home/StreakRow";
import { TodayCard } from "@/components/home/TodayCard";
import { WaysIn } from "@/components/home/WaysIn";
import { KhatamPlanRow } from "@/components/plan/KhatamPlanRow";
import { RoundButton } from "@/components/RoundButton";
import { RereadRow } from "@/components/routine/RereadRow";
import { RowGroup } from "@/components/Rows";
import { StillWhileHidden } from "@/components/StillWhileHidden";
import { TabPage } from "@/components/TabPage";
import { commonStrings } from "@/constants/strings/common";
import { homeStrings } from "@/constants/strings/home";
import { useStrings } from "@/hooks/useStrings";

export default function HomeTab() {
  const t = useStrings(homeStrings);
  const { appName } = useStrings(commonStrings);
  const settings = (
    <RoundButton
      kind="sand"
      icon="settings"
      label={t.settings}
      onPress={() => router.navigate("/settings")}
    />
  );
  return (
    <StillWhileHidden>
      <TabPage title={appName} action={settings}>
        <TodayCard />
        <Invitation />
        <RowGroup>
          <StreakRow />
          <ContinueRow />
        </RowGroup>
        <WaysIn />
        <BelowFold>
          <RowGroup>
            <RereadRow />
            <KhatamPlanRow />
          </RowGroup>
        </BelowFold>
      </TabPage>
    </StillWhileHidden>
  );
}
