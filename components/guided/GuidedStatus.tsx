import { Copy } from "@/components/Copy";
import { guidedStrings } from "@/constants/strings/guided";
import { recitationStrings } from "@/constants/strings/recitation";
import { sessionStrings } from "@/constants/strings/session";
import type { ListenAlong } from "@/hooks/guided/useListenAlong";
import { useRun } from "@/hooks/session/useSession";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";

/** Says what is moving the highlight just now, and which repeat this is. */
export function GuidedStatus({ runner, listening }: { runner: SessionRunner; listening: ListenAlong }) {
  const t = useStrings(guidedStrings);
  const { loading } = useStrings(recitationStrings);
  const session = useStrings(sessionStrings);
  const { voice, round } = useRun(runner, (run) => run.pass);
  const { wpm, repeats } = useRun(runner, (run) => run.settings);
  const isPaused = useRun(runner, (run) => run.status === "paused");

  function activity() {
    if (isPaused) return t.paused;
    if (voice === "learner") return t.readAloud;
    if (voice === "pace" || listening.unavailable) return session.wpm(wpm);
    return listening.waiting ? loading : t.reciterLeads;
  }

  return (
    <Copy kind="caption" tone={voice === "learner" ? "bronze" : "text"} tabular>
      {repeats > 1 && !isPaused ? `${activity()} · ${t.round(round, repeats)}` : activity()}
    </Copy>
  );
}
