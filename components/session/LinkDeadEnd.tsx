import { DeadEnd } from "@/components/DeadEnd";
import { sessionStrings } from "@/constants/strings/session";
import { useStrings } from "@/hooks/useStrings";
import { formatPlace } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";
import type { LinkProblem } from "@/utils/session/sourceText";

function explain(problem: LinkProblem, t: typeof sessionStrings.en): string {
  switch (problem.cause) {
    case "noSuchSurah":
      return t.noSuchSurah(problem.surah);
    case "noSuchJuz":
      return t.noSuchJuz(problem.juz);
    case "noSuchAyah": {
      const { nameTranslit, ayahCount } = surahAt(problem.place.surah);
      return t.noSuchAyah(formatPlace(problem.place), nameTranslit, ayahCount);
    }
    case "outsideSource":
      return t.outsideSource(formatPlace(problem.place));
    default:
      return t[problem.cause];
  }
}

export function LinkDeadEnd({ problem }: { problem: LinkProblem }) {
  return <DeadEnd cause={explain(problem, useStrings(sessionStrings))} />;
}
