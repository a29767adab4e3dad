import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { space } from "@/constants/layout";
import { recitationStrings } from "@/constants/strings/recitation";
import { useRecitation } from "@/hooks/recitation/useRecitation";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

import { OfflineNotice } from "./OfflineNotice";

interface Props {
  from: AyahPlace;
  /** A passage's last ayah. Left out, only `from` is played. */
  to?: AyahPlace;
  /** Shares the button's row, while the offline message keeps the whole width. */
  beside?: ReactNode;
}

function PlayControl({ from, to, beside }: Props) {
  const t = useStrings(recitationStrings);
  const { place, playing, waiting, unavailable, play, pause, resume, retry } = useRecitation();
  const name = playing ? t.pause : t.play;

  function toggle() {
    if (playing) pause();
    else if (place) resume();
    else play(from, to);
  }

  return (
    <View style={styles.control}>
      {unavailable && <OfflineNotice onRetry={retry} />}
      <View style={styles.row}>
        <Button
          kind="sand"
          icon={playing ? "pause" : "play"}
          label={waiting ? t.loadingBriefly : name}
          aria-label={name}
          disabled={unavailable}
          onPress={toggle}
          style={styles.share}
        />
        {beside ? <View style={styles.share}>{beside}</View> : null}
      </View>
    </View>
  );
}

/** Plays an ayah or a passage, and says when it cannot. Given another one, it falls silent and starts afresh. */
export function RecitationButton(props: Props) {
  return <PlayControl key={[props.from, props.to ?? props.from].map(formatPlace).join()} {...props} />;
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  share: { flexGrow: 1, maxWidth: "100%" },
});
