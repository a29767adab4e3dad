import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Excerpt } from "@/components/quran/Excerpt";
import { PlaceHeading } from "@/components/quran/PlaceHeading";
import { RoundButton } from "@/components/RoundButton";
import { SwipeRow } from "@/components/SwipeRow";
import { Tappable } from "@/components/Tappable";
import { GUTTER, radius, space, TOUCH_TARGET } from "@/constants/layout";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { openReader } from "@/hooks/reader/openReader";
import { useBookmarking } from "@/hooks/reader/useBookmarking";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import type { Bookmark } from "@/types/learner";
import { formatPlace } from "@/utils/quran/places";

export function BookmarkRow(props: { bookmark: Bookmark; onEditNote: (bookmark: Bookmark) => void }) {
  const { bookmark, onEditNote } = props;
  const t = useStrings(bookmarkStrings);
  const { border: borderColor, sand: backgroundColor } = usePalette();
  const { remove } = useBookmarking();
  const name = formatPlace(bookmark);
  return (
    <SwipeRow id={name} onRemove={() => remove(bookmark)}>
      <Tappable
        testID={`bookmark-${name}`}
        onPress={() => openReader(bookmark)}
        style={[styles.row, { borderColor }]}
      >
        <View style={styles.heading}>
          <PlaceHeading place={bookmark} />
        </View>
        <Excerpt place={bookmark} />
        {bookmark.note ? (
          <Copy tone="second" style={[styles.note, { backgroundColor }]}>
            {bookmark.note}
          </Copy>
        ) : null}
      </Tappable>
      <View style={styles.actions}>
        <RoundButton
          icon="edit-3"
          tone="quiet"
          label={t.editNoteOf(name)}
          onPress={() => onEditNote(bookmark)}
        />
        <RoundButton icon="trash-2" tone="quiet" label={t.remove(name)} onPress={() => remove(bookmark)} />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: GUTTER, paddingVertical: space.md, borderBottomWidth: StyleSheet.hairlineWidth },
  heading: { paddingRight: 2 * TOUCH_TARGET - space.md },
  note: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.small,
  },
  // Over the row and not in it, since a button may not hold another.
  actions: { position: "absolute", top: space.xs, right: space.xs, flexDirection: "row" },
});
