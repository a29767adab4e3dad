import { useArabicSize } from "@/hooks/quran/useArabicSize";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { useWordLooks } from "@/hooks/quran/useWordLooks";
import type { AyahPlace } from "@/types/quran";

import { WordBox } from "./WordBox";
import { WordRows } from "./WordRows";

interface Props {
  place: AyahPlace;
  /** The index of the first word shown, and that after the last. By default the ayah's opening. */
  shown?: [number, number];
  marked?: [number, number];
}

const LIST_SIZE = 20;
const OPENING: [number, number] = [0, 5];

/** Some words of an ayah, for a row of a list, once the text has loaded. Dots stand for those left out. */
export function Excerpt({ place, shown = OPENING, marked }: Props) {
  const { text } = useTextLoad();
  const size = useArabicSize(LIST_SIZE);
  const looks = useWordLooks(size);
  if (!text) return null;

  const { words } = text.ayah(place);
  const [from, to] = shown;
  const part = words.slice(from, to);
  const isMarked = (index: number) => marked && index >= marked[0] && index < marked[1];
  const dots = <WordBox word="..." look={looks.sign} />;
  return (
    <WordRows sentence={part.join(" ")} size={size}>
      {from > 0 && dots}
      {part.map((word, step) => (
        <WordBox key={step} word={word} look={isMarked(from + step) ? looks.marked : looks.plain} />
      ))}
      {to < words.length && dots}
    </WordRows>
  );
}
