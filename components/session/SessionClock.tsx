import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Rail } from "@/components/Rail";
import { space } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { useSessionClock } from "@/hooks/session/useSessionClock";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";

/** A session's rail and the time it has left. Children sit opposite the time. */
export function SessionClock({ runner, children }: PropsWithChildren<{ runner: SessionRunner }>) {
  const t = useStrings(sessionStrings);
  const format = useFormat();
  const { leftMs, share } = useSessionClock(runner);
  return (
    <View style={styles.clock}>
      <Rail share={share} label={t.progress} />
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
  legend: { flexDirection: "row", gap: space.md },
  aside: { flex: 1 },
});
