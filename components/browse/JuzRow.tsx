import { quranStrings } from "@/constants/strings/quran";
import { useStrings } from "@/hooks/useStrings";
import { juzSpan } from "@/utils/quran/juz";
import { formatNamedPlace, formatPlace } from "@/utils/quran/places";

import { IndexRow } from "./IndexRow";

export function JuzRow({ juz, ...row }: { juz: number; percent?: number; onPress: () => void }) {
  const t = useStrings(quranStrings);
  const { first, last } = juzSpan(juz);
  const detail = `${formatNamedPlace(first)} – ${formatPlace(last)}`;
  return <IndexRow {...row} number={juz} title={t.juz(juz)} detail={detail} surah={first.surah} />;
}
