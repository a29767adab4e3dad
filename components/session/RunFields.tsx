import { ControlRow, RowGroup } from "@/components/Rows";
import { useRun } from "@/hooks/session/useSession";
import { useAppDispatch } from "@/hooks/useStore";
import type { SessionRunner } from "@/services/sessionRunner";
import { preferencesChanged } from "@/store/preferences";
import type { TashkeelLevel } from "@/types/quran";

import { PaceField, TashkeelField } from "./Fields";

/** The pace and tashkeel of a session under way. A change also holds for later sessions. */
export function RunFields({ runner }: { runner: SessionRunner }) {
  const dispatch = useAppDispatch();
  const settings = useRun(runner, (run) => run.settings);

  function changePace(wpm: number) {
    runner.send({ type: "configure", settings: { wpm } });
    dispatch(preferencesChanged({ defaultWpm: wpm }));
  }

  function changeLevel(tashkeel: TashkeelLevel) {
    runner.send({ type: "configure", settings: { tashkeel } });
    dispatch(preferencesChanged({ tashkeel }));
  }

  return (
    <RowGroup>
      <ControlRow>
        <PaceField value={settings.wpm} onChange={changePace} />
      </ControlRow>
      <ControlRow>
        <TashkeelField value={settings.tashkeel} onChange={changeLevel} />
      </ControlRow>
    </RowGroup>
  );
}
