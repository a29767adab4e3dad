import { useState } from "react";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Page } from "@/components/Page";
import { Ring } from "@/components/Ring";
import { PaceField } from "@/components/session/Fields";
import { Surface } from "@/components/Surface";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { sessionStrings } from "@/constants/strings/session";
import { summaryStrings } from "@/constants/strings/summary";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { nearestPace } from "@/utils/session/pace";

interface Props {
  /** In words a minute, as timed. */
  rate: number;
  subtitle?: string;
  onBack: () => void;
  onDone: () => void;
}

export function PaceSuggestion({ rate, subtitle, onBack, onDone }: Props) {
  const t = useStrings(selfTimedStrings);
  const { wpm } = useStrings(sessionStrings);
  const { adopt } = useStrings(summaryStrings);
  const [, setDefaultWpm] = usePreference("defaultWpm");
  const [pace, setPace] = useState(nearestPace(rate));

  function accept() {
    setDefaultWpm(pace);
    onDone();
  }

  return (
    <Page
      title={t.findPace}
      subtitle={subtitle}
      onBack={onBack}
      footer={<Button label={adopt(wpm(pace))} onPress={accept} />}
    >
      <Ring share={1}>
        <Copy kind="figure" testID="reading-rate">
          {rate}
        </Copy>
        <Copy kind="caption" tone="quiet" centered>
          {t.yourRate}
        </Copy>
      </Ring>
      <Copy kind="headline" centered role="heading" aria-level={2}>
        {t.suggestion(wpm(nearestPace(rate)))}
      </Copy>
      <Surface>
        <PaceField value={pace} onChange={setPace} />
      </Surface>
      <Copy kind="detail" tone="second" centered>
        {t.reciters}
      </Copy>
    </Page>
  );
}
