import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { Platform, View } from "react-native";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { Notice } from "@/components/Notice";
import { Hairline } from "@/components/progress/Hairline";
import { SessionRow } from "@/components/progress/SessionRow";
import { ScrollColumn } from "@/components/ScrollColumn";
import { GUTTER } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { progressStrings } from "@/constants/strings/progress";
import { useSessionHistory } from "@/hooks/data/useSessionHistory";
import { useStrings } from "@/hooks/useStrings";

export function SessionHistory() {
  const t = useStrings(progressStrings);
  const { tryAgain } = useStrings(commonStrings);
  const { sessions, hasMore, failed, loadMore } = useSessionHistory();

  if (sessions.length === 0 && !hasMore) {
    return (
      <ScrollColumn>
        <Guidance icon="clock" title={t.noSessions} detail={t.noSessionsDetail}>
          <Button label={t.startSession} onPress={() => router.navigate("/session/setup?mode=recognition")} />
        </Guidance>
      </ScrollColumn>
    );
  }
  return (
    <FlashList
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionRow session={item} />}
      ItemSeparatorComponent={Hairline}
      onEndReached={loadMore}
      // No row takes the focus, so a keyboard needs the list to.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      ListFooterComponent={
        failed ? (
          <View style={{ padding: GUTTER }}>
            <Notice kind="error" text={t.olderFailed}>
              <Button compact kind="paper" label={tryAgain} onPress={loadMore} />
            </Notice>
          </View>
        ) : null
      }
    />
  );
}
