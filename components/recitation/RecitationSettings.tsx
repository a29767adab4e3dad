import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { AUDIO_CACHE_CAP_BYTES } from "@/constants/audioLimits";
import { recitationStrings } from "@/constants/strings/recitation";
import { useRecitationSystem } from "@/contexts/RecitationProvider";
import { useCachedAudio } from "@/hooks/recitation/useCachedAudio";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { totalBytes } from "@/utils/recitation/eviction";

import { ReciterChips } from "./VoiceChoices";

export function RecitationSettings() {
  const t = useStrings(recitationStrings);
  const format = useFormat();
  const toast = useToast();
  const { emptyCache } = useRecitationSystem();
  const used = totalBytes(useCachedAudio());

  const clear = () =>
    emptyCache().then(
      () => toast.show(t.cacheCleared),
      () => toast.show(t.cacheNotCleared),
    );

  return (
    <Section title={t.title}>
      <RowGroup>
        <ControlRow label={t.reciter} detail={t.reciterNote}>
          <ReciterChips />
        </ControlRow>
        <LinkRow
          icon="trash-2"
          label={t.clearCache}
          aria-label={t.clearCache}
          accessibilityHint={format.bytes(used)}
          detail={
            used > 0 ? t.cacheSize(format.bytes(used), format.bytes(AUDIO_CACHE_CAP_BYTES)) : t.cacheEmpty
          }
          onPress={clear}
        />
      </RowGroup>
    </Section>
  );
}
