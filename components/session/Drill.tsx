import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BarText } from "@/components/BarText";
import { Copy } from "@/components/Copy";
import { Page } from "@/components/Page";
import { unlessStray } from "@/components/strayTap";
import { COLUMN_WIDTH, GUTTER } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { useRun, useSession, type SessionProps } from "@/hooks/session/useSession";
import { useHotkeys } from "@/hooks/useHotkeys";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";
import { loneWordSize } from "@/utils/quran/metrics";
import { formatNamedPlace } from "@/utils/quran/places";

import { DrillControls } from "./DrillControls";
import { DrillWord } from "./DrillWord";
import { SessionClock } from "./SessionClock";

const SIDE_WIDTH = 320;
/** The word's stage is never wider than this share of the window's height, or it would not fit. */
const WIDTH_PER_HEIGHT = { beside: 1, stacked: 0.58 };

function DrillPlace({ runner }: { runner: SessionRunner }) {
  const place = useRun(runner, (run) => formatNamedPlace(run.place));
  return (
    <Copy kind="caption" tone="quiet">
      {place}
    </Copy>
  );
}

/** Word Recognition, running. It needs a TextGate above it. */
export function Drill(props: SessionProps) {
  const t = useStrings(sessionStrings);
  const runner = useSession(props);
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isLow = useIsLowWindow();
  const room = Math.min(width - left - right, COLUMN_WIDTH) - (isLow ? SIDE_WIDTH : 0);
  const size = loneWordSize(Math.min(room, height * WIDTH_PER_HEIGHT[isLow ? "beside" : "stacked"]));

  const toggle = () => runner.send({ type: "toggle" });
  function step(direction: -1 | 1) {
    runner.send({ type: "pause" });
    runner.send({ type: "step", direction });
  }
  useHotkeys({ " ": toggle, ArrowLeft: () => step(-1), ArrowRight: () => step(1) });

  return (
    <Page title={props.title ?? t.modes.recognition} scroll={false}>
      <View style={[styles.body, isLow && styles.beside]}>
        <View style={styles.stage}>
          <View style={styles.clock}>
            <BarText>
              <SessionClock runner={runner}>
                <DrillPlace runner={runner} />
              </SessionClock>
            </BarText>
          </View>
          {/* Keyboards and screen readers have the Pause button, and so get the word as plain text. */}
          <Pressable accessible={false} tabIndex={-1} onPress={unlessStray(toggle)} style={styles.word}>
            <DrillWord runner={runner} size={size} />
          </Pressable>
        </View>
        <View style={isLow ? styles.side : [styles.below, fontScale > 1 && styles.roomy]}>
          <DrillControls runner={runner} onToggle={toggle} onStep={step} />
        </View>
      </View>
    </Page>
  );
}

// The stage's size depends on the window alone, so that the word's baseline never shifts.
const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: "row" },
  stage: { flex: 1 },
  clock: { padding: GUTTER },
  word: {
    position: "absolute",
    inset: 0,
    top: 56,
    alignItems: "center",
    justifyContent: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  side: { width: SIDE_WIDTH },
  below: { height: "32%", minHeight: 220 },
  // Larger text puts each of the controls on its own row.
  roomy: { minHeight: 256 },
});
