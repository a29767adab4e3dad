import { useState } from "react";

import { Button } from "@/components/Button";
import { Segments } from "@/components/Choices";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { sessionStrings } from "@/constants/strings/session";
import { summaryStrings } from "@/constants/strings/summary";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { nextRung, PACE_FEELINGS, type PaceFeeling } from "@/utils/session/pace";

/** Asks how a pace felt and suggests the next. Nothing changes until the learner takes the suggestion. */
export function PaceLadder({ wpm, onChoose }: { wpm: number; onChoose?: (wpm: number) => void }) {
  const t = useStrings(summaryStrings);
  const paceText = useStrings(sessionStrings).wpm;
  const [, setDefaultWpm] = usePreference("defaultWpm");
  const [feeling, setFeeling] = useState<PaceFeeling>();
  const [chosen, setChosen] = useState(wpm);

  const suggested = feeling ? nextRung(wpm, feeling) : wpm;
  const pace = paceText(suggested);
  const unmoved = { tooFast: t.slowest, aboutRight: t.stay(pace), tooEasy: t.fastest };
  const isTaken = suggested !== wpm && suggested === chosen;

  function choose() {
    setChosen(suggested);
    setDefaultWpm(suggested);
    onChoose?.(suggested);
  }

  return (
    <Section title={t.howWasPace}>
      <Segments
        label={t.howWasPace}
        options={PACE_FEELINGS.map((value) => ({ value, label: t.feelings[value] }))}
        value={feeling}
        onChange={setFeeling}
      />
      {feeling && (
        <Notice
          kind={isTaken ? "success" : "info"}
          text={isTaken ? t.paceSet(pace) : suggested === wpm ? unmoved[feeling] : t.tryNext(pace)}
        >
          {suggested !== chosen && <Button compact kind="paper" label={t.adopt(pace)} onPress={choose} />}
        </Notice>
      )}
    </Section>
  );
}
