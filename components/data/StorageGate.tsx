import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { commonStrings } from "@/constants/strings/common";
import { storageStrings } from "@/constants/strings/storage";
import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { useDailySnapshot } from "@/hooks/data/useDailySnapshot";
import { useStorageStatus } from "@/hooks/data/useStorageStatus";
import { useStrings } from "@/hooks/useStrings";
import type { BlockingFault } from "@/store/persistence/status";
import { DamagePrompt } from "./DamagePrompt";
import { FaultPage } from "./FaultPage";
import { RewritingVeil } from "./RewritingVeil";
import { UnsavedBanner } from "./UnsavedBanner";

const FAULTS: Record<BlockingFault, { icon: IconName; canRetry: boolean }> = {
  otherTab: { icon: "copy", canRetry: false },
  newer: { icon: "download", canRetry: false },
  unreadable: { icon: "alert-circle", canRetry: true },
  noRoomToRepair: { icon: "hard-drive", canRetry: true },
  resetUnfinished: { icon: "trash-2", canRetry: true },
};

function Blocked({ fault }: { fault: BlockingFault }) {
  const t = useStrings(storageStrings);
  const common = useStrings(commonStrings);
  const { open } = useLearnerData();
  const [hasRetried, setHasRetried] = useState(false);
  const retry = () => open().then(() => setHasRetried(true));
  return (
    <FaultPage
      icon={FAULTS[fault].icon}
      {...(hasRetried && fault === "unreadable" ? t.stillUnreadable : t.faults[fault])}
    >
      {FAULTS[fault].canRetry && <Button label={common.tryAgain} onPress={retry} />}
    </FaultPage>
  );
}

/** A component of its own, because it follows the route and would redraw the gate at each move. */
function SnapshotTaker() {
  useDailySnapshot();
  return null;
}

/** Lets the app be drawn only on data that was really read, and shows whatever is wrong with storage. */
export function StorageGate({ children }: PropsWithChildren) {
  const { phase, unsaved, isRewriting, damage } = useStorageStatus();
  const insets = useSafeAreaInsets();
  if (phase === "loading") return null;
  if (phase !== "ready") return <Blocked fault={phase} />;
  return (
    <>
      {unsaved && <UnsavedBanner />}
      {/* Under the banner, screens are already clear of the status bar. */}
      <SafeAreaInsetsContext value={unsaved ? { ...insets, top: 0 } : insets}>
        <View aria-hidden={isRewriting} collapsable={false} style={styles.app}>
          {children}
        </View>
      </SafeAreaInsetsContext>
      {isRewriting && <RewritingVeil />}
      {damage && <DamagePrompt {...damage} />}
      <SnapshotTaker />
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
