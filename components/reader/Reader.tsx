import { useEffect, useState } from "react";

import { WordLens } from "@/components/lens/WordLens";
import { Page } from "@/components/Page";
import { TextGate } from "@/components/quran/TextGate";
import { RecitationDock } from "@/components/recitation/RecitationDock";
import { RoundButton } from "@/components/RoundButton";
import { readerStrings } from "@/constants/strings/reader";
import { useEarlierPlace } from "@/hooks/reader/useEarlierPlace";
import { useLinkInStep } from "@/hooks/reader/useLinkInStep";
import { usePlaceKeeper } from "@/hooks/reader/usePlaceKeeper";
import { useSurahSummary } from "@/hooks/reader/useSurahSummary";
import { useRecitation } from "@/hooks/recitation/useRecitation";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace, WordPlace } from "@/types/quran";
import { surahAt, surahSpan } from "@/utils/quran/surahs";

import { AyahList } from "./AyahList";
import { AyahSheet } from "./AyahSheet";
import { ReadingSheet } from "./ReadingSheet";

interface Props {
  opening: AyahPlace;
  /** The link named the surah and no ayah. */
  isGlance: boolean;
}

export function Reader({ opening, isGlance }: Props) {
  const { surah } = opening;
  const t = useStrings(readerStrings);
  const earlier = useEarlierPlace(opening, isGlance);
  const keeper = usePlaceKeeper(opening);
  useLinkInStep(keeper, opening.ayah);
  const recitation = useRecitation();
  const [lensPlace, setLensPlace] = useState<WordPlace | null>(null);
  const [menuPlace, setMenuPlace] = useState<AyahPlace>();
  const [isAdjusting, setIsAdjusting] = useState(false);

  const { play } = recitation;
  const sounding = recitation.place?.ayah;
  useEffect(() => {
    if (sounding) keeper.follow(sounding);
  }, [keeper, sounding]);

  return (
    <Page
      title={surahAt(surah).nameTranslit}
      subtitle={useSurahSummary(surah)}
      action={<RoundButton icon="sliders" label={t.options} onPress={() => setIsAdjusting(true)} />}
      dock={recitation.place && <RecitationDock recitation={recitation} />}
      scroll={false}
    >
      <TextGate>
        <AyahList
          surah={surah}
          keeper={keeper}
          earlier={earlier}
          sounding={sounding}
          onWordPress={setLensPlace}
          onPlay={(place) => play(place, surahSpan(surah).last)}
          onMore={setMenuPlace}
        />
      </TextGate>
      {lensPlace && <WordLens place={lensPlace} onClose={() => setLensPlace(null)} />}
      {menuPlace && <AyahSheet place={menuPlace} onClose={() => setMenuPlace(undefined)} />}
      {isAdjusting && (
        <ReadingSheet surah={surah} onJump={keeper.jumpTo} onClose={() => setIsAdjusting(false)} />
      )}
    </Page>
  );
}
