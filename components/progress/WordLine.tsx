import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { LoneWord } from "@/components/quran/LoneWord";
import { space } from "@/constants/layout";
import { useIsTextHuge } from "@/hooks/useIsTextHuge";

/** A word in a list, to the right of what is said about it. */
export function WordLine({ word, title, detail }: { word: string; title: string; detail: string }) {
  const isHuge = useIsTextHuge();
  return (
    <View style={[styles.line, isHuge && styles.wrapped]}>
      <View style={styles.wording}>
        <Copy kind="label">{title}</Copy>
        <Copy kind="detail" tone="quiet">
          {detail}
        </Copy>
      </View>
      <LoneWord word={word} size={isHuge ? 36 : 24} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  wrapped: { flexWrap: "wrap", justifyContent: "flex-end" },
  wording: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: space.sm },
});
