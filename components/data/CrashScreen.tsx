import type { ErrorBoundaryProps } from "expo-router";

import { Button } from "@/components/Button";
import { commonStrings } from "@/constants/strings/common";
import { storageStrings } from "@/constants/strings/storage";
import { goHome } from "@/hooks/navigation";
import { useStrings } from "@/hooks/useStrings";
import { FaultPage } from "./FaultPage";

/** Stands in for a screen that threw while it was drawn. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useStrings(storageStrings);
  const common = useStrings(commonStrings);

  function leave() {
    goHome();
    // The screen may be Home itself, or a tab, which stays mounted.
    void retry();
  }

  return (
    <FaultPage icon="alert-circle" {...t.crash}>
      <Button label={common.tryAgain} onPress={retry} />
      <Button kind="sand" label={common.goHome} onPress={leave} />
    </FaultPage>
  );
}
