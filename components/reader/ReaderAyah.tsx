import { useRef } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";

import { AyahBlock } from "@/components/quran/AyahBlock";
import { RoundButton } from "@/components/RoundButton";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { readerStrings } from "@/constants/strings/reader";
import { useBookmarking } from "@/hooks/reader/useBookmarking";
import { useIsBookmarked } from "@/hooks/reader/useIsBookmarked";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace, WordPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

export interface AyahHandlers {
  onWordPress: (place: WordPlace) => void;
  onPlay: (place: AyahPlace) => void;
  onMore: (place: AyahPlace) => void;
}

const CLICK_FOLLOWS_MS = 300;

export function ReaderAyah(props: AyahHandlers & { place: AyahPlace; active: boolean }) {
  const { place, active, onWordPress, onPlay, onMore } = props;
  const t = useStrings(readerStrings);
  const bookmarkWords = useStrings(bookmarkStrings);
  const { toggle } = useBookmarking();
  const isBookmarked = useIsBookmarked(place);
  const name = formatPlace(place);
  // A browser ends a long press on a word with a click on that word.
  const clickIsDue = useRef(false);

  function hold() {
    clickIsDue.current = Platform.OS === "web";
    toggle(place);
  }

  const actions = (
    <>
      <RoundButton icon="play" tone="quiet" label={t.playFrom(name)} onPress={() => onPlay(place)} />
      <RoundButton
        icon="bookmark"
        {...(isBookmarked
          ? { kind: "ink", label: bookmarkWords.remove(name) }
          : { tone: "quiet", label: bookmarkWords.add(name) })}
        onPress={() => toggle(place)}
      />
      <RoundButton
        icon="more-horizontal"
        tone="quiet"
        label={t.moreFor(name)}
        onPress={() => onMore(place)}
      />
    </>
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={() => (clickIsDue.current = false)}
      onPressOut={() => setTimeout(() => (clickIsDue.current = false), CLICK_FOLLOWS_MS)}
      onLongPress={hold}
      style={styles.holdable}
    >
      <AyahBlock
        place={place}
        active={active}
        actions={actions}
        onWordPress={(word) => clickIsDue.current || onWordPress(word)}
        onLongPress={hold}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ holdable: { cursor: "auto", userSelect: "none" } });
