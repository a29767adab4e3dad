import { useState } from "react";

import { Chips } from "@/components/Choices";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { SurahPicker } from "@/components/session/SurahPicker";
import { SliderField } from "@/components/SliderField";
import { routineStrings } from "@/constants/strings/routine";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectLatestPosition } from "@/store/positions";
import type { AyahPlace } from "@/types/quran";
import { JUZ_COUNT, juzSpan } from "@/utils/quran/juz";
import { fromAyahIndex, toAyahIndex } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";

/** Any ayah, with the usual starting places a tap away. */
export function PlaceChoice({ value, onChange }: { value: AyahPlace; onChange: (place: AyahPlace) => void }) {
  const t = useStrings(routineStrings);
  const lastRead = useAppSelector(selectLatestPosition);
  const [isPicking, setIsPicking] = useState(false);
  const { nameTranslit, ayahCount } = surahAt(value.surah);
  const shortcuts = [
    { label: t.beginning, value: 0 },
    { label: t.lastJuz, value: toAyahIndex(juzSpan(JUZ_COUNT).first) },
    { label: t.lastRead, value: lastRead ? toAyahIndex(lastRead) : 0 },
  ].filter((shortcut, _, all) => all.find((other) => other.value === shortcut.value) === shortcut);

  function pick(surah: number) {
    setIsPicking(false);
    onChange({ surah, ayah: 1 });
  }

  return (
    <>
      <Chips
        label={t.place}
        options={shortcuts}
        value={toAyahIndex(value)}
        onChange={(index) => onChange(fromAyahIndex(index))}
      />
      <RowGroup>
        <LinkRow label={t.surah} value={nameTranslit} onPress={() => setIsPicking(true)} />
        <ControlRow>
          <SliderField
            key={value.surah}
            label={t.ayah}
            value={value.ayah}
            valueText={t.ayahOutOf(value.ayah, ayahCount)}
            min={1}
            max={ayahCount}
            onChange={(ayah) => onChange({ surah: value.surah, ayah })}
          />
        </ControlRow>
      </RowGroup>
      {isPicking && <SurahPicker onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  );
}
