import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { LoneWord } from "@/components/quran/LoneWord";
import { space } from "@/constants/layout";

/** A word in a list, to the right of what is said about it. */
export function WordLine({ word, title, detail }: { word: string; title: string; detail: string }) {
  return (
    <View style={styles.line}>
      <View style={styles.wording}>
        <Copy kind="label">{title}</Copy>
        <Copy kind="detail" tone="quiet">
          {detail}
        </Copy>
      </View>
      <LoneWord word={word} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  wording: { flex: 1, gap: 2, paddingVertical: space.sm },
});
