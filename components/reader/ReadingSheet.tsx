import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { OverlayStack } from "@/components/Overlay";
import { MeaningSettings } from "@/components/quran/MeaningSettings";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { readerStrings } from "@/constants/strings/reader";
import { useCoverage } from "@/hooks/progress/useCoverage";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { surahMarkedUnread } from "@/store/ayahsRead";
import { surahAt } from "@/utils/quran/surahs";

import { ArabicSizeField } from "./ArabicSizeField";
import { GoToAyahDialog } from "./GoToAyahDialog";

interface Props {
  surah: number;
  onJump: (ayah: number) => void;
  onClose: () => void;
}

export function ReadingSheet({ surah, onJump, onClose }: Props) {
  const t = useStrings(readerStrings);
  const dispatch = useAppDispatch();
  const { read, total } = useCoverage().surahs[surah - 1];
  const [question, setQuestion] = useState<"ayah" | "unread">();
  const dismiss = () => setQuestion(undefined);

  function jump(ayah: number) {
    onClose();
    onJump(ayah);
  }

  function markUnread() {
    dispatch(surahMarkedUnread(surah));
    dismiss();
  }

  const dialogs = {
    ayah: <GoToAyahDialog surah={surah} onGo={jump} onCancel={dismiss} />,
    unread: (
      <Dialog
        title={t.markUnreadQuestion(surahAt(surah).nameTranslit)}
        message={t.markUnreadDetail}
        confirm={{ label: t.markUnreadConfirm, onPress: markUnread }}
        onCancel={dismiss}
      />
    ),
  };

  return (
    <OverlayStack dialog={question && dialogs[question]}>
      <Sheet title={t.options} onClose={onClose}>
        <RowGroup>
          <ControlRow>
            <ArabicSizeField />
          </ControlRow>
        </RowGroup>
        <MeaningSettings />
        <RowGroup>
          <LinkRow label={t.goToAyah} onPress={() => setQuestion("ayah")} />
          <LinkRow
            icon="rotate-ccw"
            label={t.markUnread}
            detail={t.ayahsRead(read, total)}
            disabled={read === 0}
            onPress={() => setQuestion("unread")}
          />
        </RowGroup>
      </Sheet>
    </OverlayStack>
  );
}
