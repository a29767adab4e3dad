import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { bookmarkNoted } from "@/store/bookmarks";
import type { Bookmark } from "@/types/learner";
import { formatNamedPlace } from "@/utils/quran/places";

export function NoteDialog({ bookmark, onClose }: { bookmark: Bookmark; onClose: () => void }) {
  const t = useStrings(bookmarkStrings);
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(bookmark.note);
  const [isLeaving, setIsLeaving] = useState(false);
  // The field's own maxLength would count an emoji twice, and cut a pasted note without a word.
  const length = Array.from(note).length;
  const isTooLong = length > MAX_NOTE_LENGTH;

  const isAnswered = useRef(false);
  const keepNote = () => dispatch(bookmarkNoted({ ...bookmark, note }));

  function close() {
    isAnswered.current = true;
    onClose();
  }

  function save() {
    keepNote();
    close();
  }

  // A browser's Back takes the screen away, and leaves no chance to ask.
  const onGone = useEffectEvent(() => {
    if (!isAnswered.current && !isTooLong && note !== bookmark.note) keepNote();
  });
  useEffect(() => () => onGone(), []);

  if (isLeaving) {
    return (
      <Dialog
        title={t.discardQuestion}
        confirm={{ label: t.discard, kind: "danger", onPress: close }}
        cancelLabel={t.keepEditing}
        onCancel={() => setIsLeaving(false)}
      />
    );
  }
  return (
    <Dialog
      title={formatNamedPlace(bookmark)}
      confirm={{ label: t.save, disabled: isTooLong, onPress: save }}
      onCancel={note === bookmark.note ? onClose : () => setIsLeaving(true)}
    >
      <Field
        autoFocus
        multiline
        label={t.note}
        value={note}
        onChangeText={setNote}
        hint={t.noteLength(length, MAX_NOTE_LENGTH)}
        error={isTooLong ? t.noteTooLong(length, MAX_NOTE_LENGTH) : undefined}
        style={styles.field}
      />
    </Dialog>
  );
}

// A long note scrolls inside its field, which so stays above the keyboard.
const styles = StyleSheet.create({ field: { maxHeight: 140 } });
