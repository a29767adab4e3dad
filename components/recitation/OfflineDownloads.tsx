import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Rail } from "@/components/Rail";
import { RoundButton } from "@/components/RoundButton";
import { ControlRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { AUDIO_CACHE_CAP_BYTES } from "@/constants/audioLimits";
import { space } from "@/constants/layout";
import { reciters } from "@/constants/reciters";
import { quranStrings } from "@/constants/strings/quran";
import { recitationStrings } from "@/constants/strings/recitation";
import { usePassageDownload } from "@/hooks/recitation/usePassageDownload";
import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace, AyahSpan } from "@/types/quran";
import { juzOf, juzSpan } from "@/utils/quran/juz";
import { surahAt, surahSpan } from "@/utils/quran/surahs";

function PassageRow({ name, action, span }: { name: string; action: string; span: AyahSpan }) {
  const t = useStrings(recitationStrings);
  const { bytes } = useFormat();
  const { share, status, start, cancel } = usePassageDownload(span);
  const isComplete = share.cachedAyahs === share.ayahs && !status;
  const faults = {
    overCap: t.overCap(bytes(share.cachedBytes + share.missingBytes), bytes(AUDIO_CACHE_CAP_BYTES)),
    diskFull: t.diskFull(bytes(share.missingBytes)),
    unreachable: t.unreachable,
  };
  const button =
    status === "running" ? (
      <RoundButton kind="sand" icon="x" label={t.cancelDownload} onPress={cancel} />
    ) : (
      <RoundButton kind="sand" icon="download" label={action} onPress={start} />
    );

  return (
    <ControlRow>
      <View style={styles.row}>
        <View style={styles.wording}>
          <Copy kind="label">{name}</Copy>
          <Copy kind="detail" tone="second" tabular>
            {t.ayahsOffline(share.cachedAyahs, share.ayahs)}
          </Copy>
          <Copy kind="detail" tone="quiet" tabular>
            {isComplete ? t.sizeStored(bytes(share.cachedBytes)) : t.sizeLeft(bytes(share.missingBytes))}
          </Copy>
        </View>
        {isComplete ? <Icon name="check-circle" size={24} tone="success" /> : button}
      </View>
      {status === "running" && <Rail share={share.cachedAyahs / share.ayahs} label={action} />}
      {status && status !== "running" && <Notice kind="error" text={faults[status]} />}
    </ControlRow>
  );
}

/** Offers the surah and the juz around an ayah for listening offline. */
export function OfflineDownloads({ place }: { place: AyahPlace }) {
  const t = useStrings(recitationStrings);
  const { bytes } = useFormat();
  const names = useStrings(quranStrings);
  const [reciter] = usePreference("reciter");
  const juz = juzOf(place);
  return (
    <Section title={t.downloads} note={t.downloadsNote(reciters[reciter].name, bytes(AUDIO_CACHE_CAP_BYTES))}>
      <RowGroup>
        <PassageRow
          name={surahAt(place.surah).nameTranslit}
          action={t.downloadSurah}
          span={surahSpan(place.surah)}
        />
        <PassageRow name={names.juz(juz)} action={t.downloadJuz} span={juzSpan(juz)} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  wording: { flex: 1, gap: 2 },
});
