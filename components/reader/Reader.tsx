import { useEffect, useState } from "react";

import { Button } from "@/components/Button";
import { WordLens } from "@/components/lens/WordLens";
import { Page } from "@/components/Page";
import { TextGate } from "@/components/quran/TextGate";
import { RecitationDock } from "@/components/recitation/RecitationDock";
import { RoundButton } from "@/components/RoundButton";
import { readerStrings } from "@/constants/strings/reader";
import { setupStrings } from "@/constants/strings/setup";
import { useEarlierPlace } from "@/hooks/reader/useEarlierPlace";
import { useLinkInStep } from "@/hooks/reader/useLinkInStep";
import { usePlaceKeeper } from "@/hooks/reader/usePlaceKeeper";
import { useSurahSummary } from "@/hooks/reader/useSurahSummary";
import { useRecitation } from "@/hooks/recitation/useRecitation";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace, WordPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";
import { surahAt, surahSpan } from "@/utils/quran/surahs";

import { AyahList } from "./AyahList";
import { AyahSheet } from "./AyahSheet";
import { ReadingSheet } from "./ReadingSheet";

interface Props {
  opening: AyahPlace;
  /** The link named an ayah, and not only the surah. */
  isAyahNamed: boolean;
}

export function Reader({ opening, isAyahNamed }: Props) {
  const { surah } = opening;
  const t = useStrings(readerStrings);
  const { continueFrom } = useStrings(setupStrings);
  const keeper = usePlaceKeeper(opening);
  const earlier = useEarlierPlace(keeper, opening, isAyahNamed);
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

  const wayBack = earlier && (
    <Button
      compact
      kind="sand"
      icon="corner-up-left"
      label={continueFrom(formatPlace(earlier))}
      onPress={() => keeper.jumpTo(earlier.ayah)}
    />
  );

  return (
    <Page
      title={surahAt(surah).nameTranslit}
      subtitle={useSurahSummary(surah)}
      action={<RoundButton icon="sliders" label={t.options} onPress={() => setIsAdjusting(true)} />}
      footer={wayBack}
      dock={recitation.place && <RecitationDock recitation={recitation} />}
      scroll={false}
    >
      <TextGate>
        <AyahList
          surah={surah}
          keeper={keeper}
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
