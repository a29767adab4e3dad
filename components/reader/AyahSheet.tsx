import { router } from "expo-router";
import { useState } from "react";

import { NoteDialog } from "@/components/bookmarks/NoteDialog";
import { OverlayStack } from "@/components/Overlay";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { readerStrings } from "@/constants/strings/reader";
import { sessionStrings } from "@/constants/strings/session";
import { useBookmarking } from "@/hooks/reader/useBookmarking";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectBookmarkAt } from "@/store/bookmarks";
import { selectPosition } from "@/store/positions";
import type { PracticeMode } from "@/types/practice";
import type { AyahPlace } from "@/types/quran";
import { formatNamedPlace } from "@/utils/quran/places";
import { oneTimeSessionLink } from "@/utils/session/link";
import { startInSurah } from "@/utils/session/sources";

/** What else can be done with an ayah: practise from it, or keep a note on it. */
export function AyahSheet({ place, onClose }: { place: AyahPlace; onClose: () => void }) {
  const t = useStrings(readerStrings);
  const { modes } = useStrings(sessionStrings);
  const { one, addNote, editNote } = useStrings(bookmarkStrings);
  const store = useAppStore();
  const { add } = useBookmarking();
  const bookmark = useAppSelector((state) => selectBookmarkAt(state, place));
  const [isNoting, setIsNoting] = useState(false);

  function practise(mode: PracticeMode) {
    onClose();
    const choice = startInSurah({ ...place, wordIndex: 0 });
    router.push(oneTimeSessionLink(mode, choice, selectPosition(store.getState(), mode)));
  }

  function openNote() {
    if (!bookmark) add(place);
    setIsNoting(true);
  }

  return (
    <OverlayStack
      dialog={isNoting && bookmark && <NoteDialog bookmark={bookmark} onClose={() => setIsNoting(false)} />}
    >
      <Sheet title={formatNamedPlace(place)} onClose={onClose}>
        <Section title={t.fromHere}>
          <RowGroup>
            <LinkRow label={modes.recognition} onPress={() => practise("recognition")} />
            <LinkRow label={modes.guided} onPress={() => practise("guided")} />
          </RowGroup>
        </Section>
        <Section title={one}>
          <RowGroup>
            <LinkRow
              icon="edit-3"
              label={bookmark?.note ? editNote : addNote}
              detail={bookmark?.note}
              onPress={openNote}
            />
          </RowGroup>
        </Section>
      </Sheet>
    </OverlayStack>
  );
}
