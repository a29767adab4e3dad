import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Copy } from "@/components/Copy";
import { Rail } from "@/components/Rail";
import { space } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { useSessionClock } from "@/hooks/session/useSessionClock";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";

const GLIDE_MS = 300;

/** A transform, so that the glide takes no time from the thread that turns the words. */
function GlidingFill({ share }: { share: number }) {
  const backgroundColor = usePalette().ink;
  const transitionDuration = useReducedMotion() ? 0 : GLIDE_MS;
  return (
    <Animated.View
      style={[
        styles.fill,
        {
          backgroundColor,
          transform: [{ scaleX: share }],
          transitionProperty: "transform",
          transitionDuration,
        },
      ]}
    />
  );
}

/** A session's rail and the time it has left. Children sit opposite the time. */
export function SessionClock({ runner, children }: PropsWithChildren<{ runner: SessionRunner }>) {
  const t = useStrings(sessionStrings);
  const format = useFormat();
  const { leftMs, share } = useSessionClock(runner);
  return (
    <View style={styles.clock}>
      <Rail share={share} label={t.progress}>
        <GlidingFill share={share} />
      </Rail>
      <View style={styles.legend}>
        <View style={styles.aside}>{children}</View>
        {Number.isFinite(leftMs) && (
          <Copy kind="caption" tone="quiet" tabular role="timer">
            {t.timeLeft(format.clock(leftMs))}
          </Copy>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { gap: space.sm },
  fill: { flex: 1, transformOrigin: "left" },
  legend: { flexDirection: "row", gap: space.md },
  aside: { flex: 1 },
});
