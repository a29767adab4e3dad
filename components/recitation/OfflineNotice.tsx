import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { recitationStrings } from "@/constants/strings/recitation";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStrings } from "@/hooks/useStrings";

/** One line high where it fits, because in a player bar it takes its room from the text. */
export function OfflineNotice({ onRetry }: { onRetry: () => void }) {
  const t = useStrings(recitationStrings);
  const { tryAgain } = useStrings(commonStrings);
  useAnnouncement(t.offline);
  return (
    <Surface kind="sand" style={styles.notice}>
      <View style={styles.message}>
        <Icon name="wifi-off" size={18} tone="bronze" />
        <Copy role="alert" kind="detail" tone="second" style={styles.text}>
          {t.offline}
        </Copy>
      </View>
      <Button kind="paper" compact label={tryAgain} onPress={onRetry} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    padding: space.xs,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.sm,
  },
  text: { flex: 1 },
});
