import { usePathname } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { TextGate } from "@/components/quran/TextGate";
import { RecitationButton } from "@/components/recitation/RecitationButton";
import { Sheet } from "@/components/Sheet";
import { lensStrings } from "@/constants/strings/lens";
import { openReader } from "@/hooks/reader/openReader";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";
import { formatWordPlace } from "@/utils/quran/words";

import { LensWord } from "./LensWord";
import { Occurrences } from "./Occurrences";
import { SaveToggle } from "./SaveToggle";

function OpenLens({ place: opened, onClose }: { place: WordPlace; onClose: () => void }) {
  const t = useStrings(lensStrings);
  const [place, setPlace] = useState(opened);
  const [isListing, setIsListing] = useState(false);
  const isInReaderAlready = usePathname().startsWith("/reader/") && place === opened;

  function readOn() {
    onClose();
    openReader(place);
  }

  function moveTo(next: WordPlace) {
    setPlace(next);
    setIsListing(false);
  }

  const footer = isListing ? (
    <Button kind="sand" icon="arrow-left" label={t.backToWord} onPress={() => moveTo(place)} />
  ) : (
    <RecitationButton from={place} beside={<SaveToggle place={place} />} />
  );

  return (
    <Sheet title={t.title} onClose={onClose} scroll={!isListing} footer={footer}>
      <TextGate>
        {isListing ? (
          <Occurrences place={place} onPick={moveTo} />
        ) : (
          <LensWord
            place={place}
            onList={() => setIsListing(true)}
            onOpenReader={isInReaderAlready ? undefined : readOn}
          />
        )}
      </TextGate>
    </Sheet>
  );
}

/** The one sheet for looking into a word. It is open while it has a place. */
export function WordLens({ place, onClose }: { place: WordPlace | null; onClose: () => void }) {
  return place && <OpenLens key={formatWordPlace(place)} place={place} onClose={onClose} />;
}
