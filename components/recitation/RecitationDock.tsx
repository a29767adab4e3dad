import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { reciters } from "@/constants/reciters";
import { recitationStrings } from "@/constants/strings/recitation";
import type { Recitation } from "@/hooks/recitation/useRecitation";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { formatNamedPlace } from "@/utils/quran/places";

import { Dock } from "./Dock";
import { OfflineDownloads } from "./OfflineDownloads";
import { OfflineNotice } from "./OfflineNotice";
import { PlayPause } from "./PlayPause";
import { VoiceChoices } from "./VoiceChoices";

/** The player bar for a `useRecitation`. It shows while an ayah is playing or paused. */
export function RecitationDock({ recitation }: { recitation: Recitation }) {
  const { place, playing, waiting, unavailable, pause, resume, stop, retry } = recitation;
  const t = useStrings(recitationStrings);
  const [reciter] = usePreference("reciter");
  const [speed] = usePreference("recitationSpeed");
  const [choosing, setChoosing] = useState(false);
  if (!place) return null;

  return (
    <Dock status={unavailable && <OfflineNotice onRetry={retry} />}>
      <PlayPause playing={playing} labels={t} disabled={unavailable} onPress={playing ? pause : resume} />
      <View style={styles.wording}>
        <Copy kind="label">{formatNamedPlace(place)}</Copy>
        <Copy kind="caption" tone="second">
          {waiting ? t.loading : `${reciters[reciter].name} · ${t.speedValue(speed)}`}
        </Copy>
      </View>
      <RoundButton kind="sand" icon="sliders" label={t.options} onPress={() => setChoosing(true)} />
      <RoundButton icon="x" label={t.stop} onPress={stop} />
      {choosing && (
        <Sheet title={t.title} onClose={() => setChoosing(false)}>
          <VoiceChoices />
          <OfflineDownloads place={place} />
        </Sheet>
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({ wording: { flex: 1 } });
