import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Dock } from "@/components/recitation/Dock";
import { OfflineNotice } from "@/components/recitation/OfflineNotice";
import { PlayPause } from "@/components/recitation/PlayPause";
import { RoundButton } from "@/components/RoundButton";
import { SessionClock } from "@/components/session/SessionClock";
import { space } from "@/constants/layout";
import { guidedStrings } from "@/constants/strings/guided";
import { setupStrings } from "@/constants/strings/setup";
import { useListenAlong } from "@/hooks/guided/useListenAlong";
import { useRun } from "@/hooks/session/useSession";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";
import type { AyahPlace } from "@/types/quran";
import { stepTarget } from "@/utils/session/run";

import { GuidedOptions } from "./GuidedOptions";
import { GuidedStatus } from "./GuidedStatus";

interface Props {
  runner: SessionRunner;
  last: AyahPlace;
  onToggle: () => void;
  onStep: (direction: -1 | 1) => void;
}

export function GuidedDock({ runner, last, onToggle, onStep }: Props) {
  const t = useStrings(guidedStrings);
  const { listen } = useStrings(setupStrings);
  const listening = useListenAlong(runner, last);
  const isPaused = useRun(runner, (run) => run.status === "paused");
  const isFirst = useRun(runner, (run) => stepTarget(run, -1) === null);
  const isLast = useRun(runner, (run) => stepTarget(run, 1) === null);
  const [isChoosing, setChoosing] = useState(false);

  function openOptions() {
    runner.send({ type: "pause" });
    setChoosing(true);
  }

  const status = (
    <View style={styles.status}>
      <SessionClock runner={runner}>
        <GuidedStatus runner={runner} listening={listening} />
      </SessionClock>
      {listening.unavailable && <OfflineNotice onRetry={listening.retry} />}
      {listening.isOn && !listening.unavailable && (
        <Copy kind="caption" tone="quiet">
          {t.experimental} ·{" "}
          <Copy kind="caption" tone="quiet">
            {t.approximate}
          </Copy>
        </Copy>
      )}
    </View>
  );

  return (
    <Dock status={status}>
      <RoundButton
        role="switch"
        aria-checked={listening.isOn}
        // The open sheet has the same switch.
        aria-hidden={isChoosing}
        kind="sand"
        icon={listening.isOn ? "volume-2" : "volume-x"}
        label={listen}
        disabled={listening.unavailable}
        onPress={() => listening.setOn(!listening.isOn)}
      />
      <View style={styles.transport}>
        <RoundButton icon="skip-back" label={t.previousAyah} disabled={isFirst} onPress={() => onStep(-1)} />
        <PlayPause playing={!isPaused} labels={t} onPress={onToggle} />
        <RoundButton icon="skip-forward" label={t.nextAyah} disabled={isLast} onPress={() => onStep(1)} />
      </View>
      <RoundButton kind="sand" icon="sliders" label={t.options} onPress={openOptions} />
      {isChoosing && (
        <GuidedOptions runner={runner} listening={listening} onClose={() => setChoosing(false)} />
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.xs },
  transport: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.md },
});
