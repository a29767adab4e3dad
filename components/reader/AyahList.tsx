import { FlashList } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { useKeeperUpdates } from "@/hooks/reader/useKeeperUpdates";
import type { ListKeeper } from "@/hooks/reader/usePlaceKeeper";
import { useIsCovered } from "@/hooks/useIsCovered";
import type { AyahPlace } from "@/types/quran";
import { ayahsIn, formatPlace } from "@/utils/quran/places";
import { surahSpan } from "@/utils/quran/surahs";

import { ReaderAyah, type AyahHandlers } from "./ReaderAyah";
import { SurahEnd } from "./SurahEnd";
import { SurahTop } from "./SurahTop";

interface Props extends AyahHandlers {
  surah: number;
  keeper: ListKeeper;
  earlier?: AyahPlace;
  /** The ayah being recited. */
  sounding?: number;
}

const DRAW_AHEAD = 400;
const FIRST_PAINT_MS = 120;

function KeptList({ surah, keeper, earlier, sounding, onWordPress, onPlay, onMore }: Props) {
  const [firstIndex] = useState(() => keeper.currentAyah() - 1);
  // Rows off the screen wait until those on it are painted.
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_AHEAD), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  useKeeperUpdates(keeper);
  const { attach, laidOut, scrolled, release, jumpTo } = keeper;

  return (
    <FlashList
      ref={attach}
      testID="reader-list"
      data={ayahsIn(surahSpan(surah))}
      keyExtractor={formatPlace}
      initialScrollIndex={firstIndex || undefined}
      drawDistance={drawDistance}
      onCommitLayoutEffect={laidOut}
      onScroll={scrolled}
      {...(Platform.OS === "web"
        ? { onPointerDown: release, onTouchMove: release, onWheel: release, onKeyDown: release }
        : { onScrollBeginDrag: release })}
      ListFooterComponent={<SurahEnd surah={surah} />}
      renderItem={({ item }) => (
        <>
          {item.ayah === 1 && <SurahTop surah={surah} earlier={earlier} onJump={jumpTo} />}
          <ReaderAyah
            place={item}
            active={item.ayah === sounding}
            onWordPress={onWordPress}
            onPlay={onPlay}
            onMore={onMore}
          />
        </>
      )}
    />
  );
}

/** A surah's ayahs, of which only those near the screen are drawn. */
export function AyahList(props: Props) {
  return useIsCovered() ? null : <KeptList {...props} />;
}
