import { DeadEnd } from "@/components/DeadEnd";
import { sessionStrings } from "@/constants/strings/session";
import { useMissingPlace } from "@/hooks/reader/useMissingPlace";
import { useStrings } from "@/hooks/useStrings";
import { formatPlace } from "@/utils/quran/places";
import type { LinkProblem } from "@/utils/session/sourceText";

export function LinkDeadEnd({ problem }: { problem: LinkProblem }) {
  const t = useStrings(sessionStrings);
  const whyMissing = useMissingPlace();
  switch (problem.cause) {
    case "missing":
      return <DeadEnd cause={whyMissing(problem)} />;
    case "outsideSource":
      return <DeadEnd cause={t.outsideSource(formatPlace(problem.place))} />;
    default:
      return <DeadEnd cause={t[problem.cause]} />;
  }
}
