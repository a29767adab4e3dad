import { ActivityIndicator, StyleSheet } from "react-native";

import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

import { Button } from "./Button";
import { Guidance } from "./Guidance";

/** Stands where a part of the app is still loading, or where it failed to, which happens only in a browser. */
export function Awaiting({ failure, onRetry }: { failure: string | false; onRetry: () => void }) {
  const t = useStrings(commonStrings);
  const color = usePalette().quiet;
  if (!failure) return <ActivityIndicator aria-label={t.loading} color={color} style={styles.waiting} />;
  return (
    <Guidance icon="wifi-off" title={failure} detail={t.checkConnection}>
      <Button kind="sand" label={t.tryAgain} onPress={onRetry} />
    </Guidance>
  );
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1, padding: space.xxl } });
