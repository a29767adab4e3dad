import { FlashList } from "@shopify/flash-list";
import { Platform, View } from "react-native";

import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { space } from "@/constants/layout";
import { useListOpening } from "@/hooks/quran/useListOpening";
import { useKeeperUpdates } from "@/hooks/reader/useKeeperUpdates";
import type { ListKeeper } from "@/hooks/reader/usePlaceKeeper";
import { useIsCovered } from "@/hooks/useIsCovered";
import { ayahsIn, formatPlace } from "@/utils/quran/places";
import { surahSpan } from "@/utils/quran/surahs";

import { ReaderAyah, type AyahHandlers } from "./ReaderAyah";
import { SurahEnd } from "./SurahEnd";

interface Props extends AyahHandlers {
  surah: number;
  keeper: ListKeeper;
  /** The ayah being recited. */
  sounding?: number;
}

/** Of the shortest ayahs, on a tablet. */
const MOST_ON_SCREEN = 12;

function KeptList({ surah, keeper, sounding, onWordPress, onPlay, onMore }: Props) {
  const opening = useListOpening(() => keeper.currentAyah() - 1);
  const places = ayahsIn(surahSpan(surah));
  const opensNearEnd = places.length - (opening.initialScrollIndex ?? 0) <= MOST_ON_SCREEN;
  useKeeperUpdates(keeper);
  const { attach, laidOut, scrolled, release } = keeper;

  return (
    <FlashList
      ref={attach}
      testID="reader-list"
      data={places}
      keyExtractor={formatPlace}
      {...opening}
      onCommitLayoutEffect={laidOut}
      onScroll={scrolled}
      {...(Platform.OS === "web"
        ? { onPointerDown: release, onTouchMove: release, onWheel: release, onKeyDown: release }
        : { onScrollBeginDrag: release })}
      ListFooterComponent={opensNearEnd || opening.drawDistance > 0 ? <SurahEnd surah={surah} /> : null}
      renderItem={({ item }) => (
        <>
          {item.ayah === 1 && (
            <View style={{ paddingTop: space.sm }}>
              <BasmalaHeading surah={surah} />
            </View>
          )}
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
