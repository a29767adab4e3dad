import { View } from "react-native";

import { BelowFold } from "@/components/BelowFold";
import { KhatamSection } from "@/components/progress/KhatamSection";
import { PaceSection } from "@/components/progress/PaceSection";
import { StreakHero } from "@/components/progress/StreakHero";
import { WordsSection } from "@/components/progress/WordsSection";
import { SelfTimedSection } from "@/components/routine/SelfTimedSection";
import { StillWhileHidden } from "@/components/StillWhileHidden";
import { TabPage } from "@/components/TabPage";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

export default function ProgressTab() {
  return (
    <TabPage title={useStrings(commonStrings).progress}>
      <StillWhileHidden>
        <View style={{ gap: space.xl }}>
          <StreakHero />
          <WordsSection />
          <BelowFold>
            <KhatamSection />
            <PaceSection />
            <SelfTimedSection />
          </BelowFold>
        </View>
      </StillWhileHidden>
    </TabPage>
  );
}
