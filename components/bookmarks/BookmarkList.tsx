import { router } from "expo-router";
import { useState } from "react";
import { FlatList } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { ScrollColumn } from "@/components/ScrollColumn";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectBookmarks } from "@/store/bookmarks";
import type { Bookmark } from "@/types/learner";
import { toAyahIndex } from "@/utils/quran/places";

import { BookmarkRow } from "./BookmarkRow";
import { NoteDialog } from "./NoteDialog";

/** Every bookmark, in the Quran's order. */
export function BookmarkList() {
  const t = useStrings(bookmarkStrings);
  const bookmarks = useAppSelector(selectBookmarks);
  const [noting, setNoting] = useState<Bookmark>();

  if (bookmarks.length === 0) {
    return (
      <ScrollColumn>
        <Guidance icon="bookmark" title={t.none} detail={t.noneDetail}>
          <Button label={t.browse} onPress={() => router.dismissTo("/read")} />
        </Guidance>
      </ScrollColumn>
    );
  }
  return (
    <GestureHandlerRootView>
      <FlatList
        data={[...bookmarks].sort((a, b) => toAyahIndex(a) - toAyahIndex(b))}
        renderItem={({ item }) => <BookmarkRow bookmark={item} onEditNote={setNoting} />}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={5}
      />
      {noting && <NoteDialog bookmark={noting} onClose={() => setNoting(undefined)} />}
    </GestureHandlerRootView>
  );
}
