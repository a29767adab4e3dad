import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { quranStrings } from "@/constants/strings/quran";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

/** Shows its children once the Quran's text is in memory, so that they can read it at once. */
export function TextGate({ children }: PropsWithChildren) {
  const t = useStrings(quranStrings);
  const { tryAgain } = useStrings(commonStrings);
  const { text, failed, retry } = useTextLoad();
  const color = usePalette().quiet;

  if (text) return children;
  if (!failed) return <ActivityIndicator aria-label={t.loading} color={color} style={styles.waiting} />;
  return (
    <Guidance icon="wifi-off" title={t.loadFailed} detail={t.loadFailedDetail}>
      <Button kind="sand" label={tryAgain} onPress={retry} />
    </Guidance>
  );
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1, padding: space.xxl } });
