import type { PropsWithChildren } from "react";

import { ControlRow, RowGroup } from "@/components/Rows";
import { DurationField, PaceField, TashkeelField } from "@/components/session/Fields";
import { usePreference } from "@/hooks/useStore";

/** The duration, pace and tashkeel that every session starts with. Children are further rows. */
export function PracticeDefaults({ children }: PropsWithChildren) {
  const [minutes, setMinutes] = usePreference("defaultDurationMin");
  const [wpm, setWpm] = usePreference("defaultWpm");
  const [tashkeel, setTashkeel] = usePreference("tashkeel");
  return (
    <RowGroup>
      <ControlRow>
        <DurationField value={minutes} onChange={setMinutes} />
      </ControlRow>
      <ControlRow>
        <PaceField value={wpm} onChange={setWpm} />
      </ControlRow>
      <ControlRow>
        <TashkeelField value={tashkeel} onChange={setTashkeel} />
      </ControlRow>
      {children}
    </RowGroup>
  );
}
