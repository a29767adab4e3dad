import { useRef, useState } from "react";

import { HeaderButton } from "@/components/Button";
import { WordLens } from "@/components/lens/WordLens";
import { Page } from "@/components/Page";
import { sessionStrings } from "@/constants/strings/session";
import { useRepeatPreferences } from "@/hooks/guided/useRepeatPreferences";
import { useRun, useSession, type SessionProps } from "@/hooks/session/useSession";
import { useSourceName } from "@/hooks/session/useSourceName";
import { useHotkeys } from "@/hooks/useHotkeys";
import { useIsCovered } from "@/hooks/useIsCovered";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";

import { GuidedDock } from "./GuidedDock";
import { GuidedPassage, type PassageHandle } from "./GuidedPassage";

/** Guided Reading, running. It needs a TextGate above it. */
export function GuidedReading(props: SessionProps) {
  const t = useStrings(sessionStrings);
  const nameOf = useSourceName();
  const runner = useSession(props);
  const track = useRun(runner, (run) => run.track);
  const span = { first: track.at(0), last: track.at(track.length - 1) };
  const passage = useRef<PassageHandle>(null);
  const [lensPlace, setLensPlace] = useState<WordPlace | null>(null);
  const isCovered = useIsCovered();
  useRepeatPreferences(runner);

  function toggle() {
    runner.send({ type: "toggle" });
    if (runner.getRun().status === "running") passage.current?.takeHold();
  }

  function step(direction: -1 | 1) {
    runner.send({ type: "step", direction });
    passage.current?.takeHold();
  }

  function openLens(place: WordPlace) {
    runner.send({ type: "pause" });
    setLensPlace(place);
  }

  useHotkeys({ " ": toggle, ArrowLeft: () => step(-1), ArrowRight: () => step(1) });

  return (
    <Page
      title={props.title ?? t.modes.guided}
      subtitle={nameOf(props.plan.source)}
      scroll={false}
      action={<HeaderButton label={t.end} onPress={() => runner.send({ type: "end" })} />}
      dock={<GuidedDock runner={runner} last={span.last} onToggle={toggle} onStep={step} />}
    >
      {!isCovered && (
        <GuidedPassage
          ref={passage}
          runner={runner}
          span={span}
          showsLight={!lensPlace}
          onWordPress={openLens}
        />
      )}
      {lensPlace && <WordLens place={lensPlace} onClose={() => setLensPlace(null)} />}
    </Page>
  );
}
