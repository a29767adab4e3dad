import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { AyahBlock } from "@/components/quran/AyahBlock";
import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { space } from "@/constants/layout";
import { useRun } from "@/hooks/session/useSession";
import type { SessionRunner } from "@/services/sessionRunner";
import type { AyahPlace, WordPlace } from "@/types/quran";
import type { Band } from "@/utils/guided/followScroll";
import { sameAyah } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";

interface Props {
  runner: SessionRunner;
  place: AyahPlace;
  showsLight: boolean;
  onWordPress: (place: WordPlace) => void;
  /** Where the lit word is, from the top of this row. */
  onLit: (box: Band) => void;
}

/** Each row watches the session itself, so that a word's turn redraws only its own ayah. */
export const GuidedAyah = memo(function GuidedAyah({ runner, place, showsLight, onWordPress, onLit }: Props) {
  const isCurrent = useRun(runner, (run) => sameAyah(run.place, place));
  const litIndex = useRun(runner, (run) =>
    run.lit && sameAyah(run.place, place) ? run.place.wordIndex : undefined,
  );
  const level = useRun(runner, (run) => run.settings.tashkeel);
  const blockRef = useRef<View>(null);

  const reportLit = ({ y, height }: Band) =>
    blockRef.current?.measure((_, top) => onLit({ y: top + y, height }));

  return (
    <View collapsable={false}>
      {place.ayah === 1 && (
        <>
          <Copy kind="eyebrow" tone="bronze" centered style={styles.surah}>
            {surahAt(place.surah).nameTranslit}
          </Copy>
          <BasmalaHeading surah={place.surah} level={level} />
        </>
      )}
      <View ref={blockRef} collapsable={false}>
        <AyahBlock
          place={place}
          level={level}
          active={isCurrent}
          litIndex={showsLight ? litIndex : undefined}
          onWordPress={onWordPress}
          onLitLayout={place.ayah === 1 ? reportLit : onLit}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ surah: { paddingTop: space.lg, paddingBottom: space.sm } });
