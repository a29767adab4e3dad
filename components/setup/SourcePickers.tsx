import { IndexRow } from "@/components/browse/IndexRow";
import { Copy } from "@/components/Copy";
import { Guidance } from "@/components/Guidance";
import { PickList, PickRow } from "@/components/PickList";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { SurahPicker } from "@/components/session/SurahPicker";
import { Sheet } from "@/components/Sheet";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { sessionStrings } from "@/constants/strings/session";
import { setupStrings } from "@/constants/strings/setup";
import { COMMON_WORD_SETS } from "@/constants/wordSets";
import { useSourceName } from "@/hooks/session/useSourceName";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectBookmarks } from "@/store/bookmarks";
import { selectSavedWords } from "@/store/savedWords";
import type { PracticeSource } from "@/types/practice";
import { JUZ_NUMBERS } from "@/utils/quran/juz";
import { formatNamedPlace } from "@/utils/quran/places";

interface Props {
  onPick: (source: PracticeSource) => void;
  onClose: () => void;
}

function SurahSources({ onPick, onClose }: Props) {
  return <SurahPicker onPick={(surah) => onPick({ type: "surah", surah })} onClose={onClose} />;
}

function JuzSources({ onPick, onClose }: Props) {
  const t = useStrings(setupStrings);
  return (
    <Sheet title={t.chooseJuz} onClose={onClose} scroll={false}>
      <PickList
        items={JUZ_NUMBERS}
        keyOf={String}
        renderRow={(juz) => <IndexRow kind="juz" number={juz} onPress={() => onPick({ type: "juz", juz })} />}
      />
    </Sheet>
  );
}

function BookmarkSources({ onPick, onClose }: Props) {
  const t = useStrings(setupStrings);
  const { none, noneDetail } = useStrings(bookmarkStrings);
  const newestFirst = [...useAppSelector(selectBookmarks)].reverse();
  return (
    <Sheet title={t.chooseBookmark} onClose={onClose} scroll={newestFirst.length === 0}>
      {newestFirst.length === 0 ? (
        <Guidance icon="bookmark" title={none} detail={noneDetail} />
      ) : (
        <PickList
          items={newestFirst}
          keyOf={({ id }) => id}
          renderRow={({ surah, ayah, note }) => (
            <PickRow
              title={formatNamedPlace({ surah, ayah })}
              onPress={() => onPick({ type: "bookmark", place: { surah, ayah } })}
            >
              {note ? (
                <Copy kind="detail" tone="quiet">
                  {note}
                </Copy>
              ) : null}
            </PickRow>
          )}
        />
      )}
    </Sheet>
  );
}

function WordSetSources({ onPick, onClose }: Props) {
  const t = useStrings(setupStrings);
  const { savedSet, howToSave } = useStrings(sessionStrings);
  const format = useFormat();
  const nameOf = useSourceName();
  const saved = useAppSelector(selectSavedWords).length;
  return (
    <Sheet title={t.chooseWordSet} onClose={onClose}>
      <RowGroup>
        {saved > 0 ? (
          <LinkRow label={savedSet} detail={format.words(saved)} onPress={() => onPick({ type: "saved" })} />
        ) : (
          <ControlRow label={savedSet} detail={howToSave} />
        )}
        {COMMON_WORD_SETS.map(({ size, percentOfText }) => (
          <LinkRow
            key={size}
            label={nameOf({ type: "common", size })}
            detail={t.shareOfText(format.percent(percentOfText))}
            onPress={() => onPick({ type: "common", size })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export const SOURCE_PICKERS = {
  surah: SurahSources,
  juz: JuzSources,
  bookmark: BookmarkSources,
  wordSet: WordSetSources,
};
