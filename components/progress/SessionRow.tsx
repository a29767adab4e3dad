import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { GUTTER, space } from "@/constants/layout";
import { progressStrings } from "@/constants/strings/progress";
import { sessionStrings } from "@/constants/strings/session";
import { useSourceName } from "@/hooks/session/useSourceName";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { Session } from "@/types/learner";
import { isLinkProblem, parseSource } from "@/utils/session/sourceText";

export function SessionRow({ session }: { session: Session }) {
  const t = useStrings(progressStrings);
  const { modes, wpm } = useStrings(sessionStrings);
  const format = useFormat();
  const nameOf = useSourceName();
  const { mode, sourceType, sourceRef, wordsShown } = session;
  const source = parseSource(sourceRef ? `${sourceType}:${sourceRef}` : sourceType);
  const facts = [
    mode === "selfTimed" ? t.selfTimed : modes[mode],
    format.words(wordsShown),
    format.duration(session.activeMs),
  ];
  return (
    <View accessible style={styles.row}>
      <Copy kind="caption" tone="quiet">
        {format.date(Date.parse(session.startAt), t.momentPattern)}
      </Copy>
      <View style={styles.headline}>
        <Copy kind="label" style={styles.name}>
          {isLinkProblem(source) ? sourceRef : nameOf(source)}
        </Copy>
        <Copy kind="tag" tone="second">
          {session.audioLed ? t.withRecitation : wpm(session.wpm)}
        </Copy>
      </View>
      <Copy kind="detail" tone="second">
        {facts.join("\u00a0· ")}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: space.md },
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
