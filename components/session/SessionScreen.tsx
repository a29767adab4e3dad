import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ComponentType } from "react";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { Page } from "@/components/Page";
import { TextGate } from "@/components/quran/TextGate";
import { sessionStrings } from "@/constants/strings/session";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import type { SessionProps } from "@/hooks/session/useSession";
import { useWithWordSet } from "@/hooks/session/useWithWordSet";
import { useAppStore } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectPosition } from "@/store/positions";
import type { PracticeMode, SessionResult } from "@/types/practice";
import { parseSessionLink, type LinkParams } from "@/utils/session/link";
import { isTextSource } from "@/utils/session/sources";
import { isLinkProblem } from "@/utils/session/sourceText";

import { LinkDeadEnd } from "./LinkDeadEnd";
import { Summary } from "./Summary";

interface Props {
  mode: PracticeMode;
  Body: ComponentType<SessionProps>;
}

type SittingProps = Pick<Props, "Body"> & SessionProps;

function Sitting({ Body, plan: asked, onEnd }: SittingProps) {
  const t = useStrings(sessionStrings);
  const plan = useWithWordSet(asked);
  if (plan.wordSet?.length !== 0) return <Body plan={plan} onEnd={onEnd} />;

  const chooseAnother = () => router.replace(`/session/setup?mode=${plan.mode}`);
  return (
    <Page title={t.modes[plan.mode]} footer={<Button label={t.chooseAnother} onPress={chooseAnother} />}>
      <Guidance icon="star" title={t.nothingSaved} detail={t.howToSave} />
    </Page>
  );
}

function SittingWhenReady(props: SittingProps) {
  const { modes } = useStrings(sessionStrings);
  const { text } = useTextLoad();
  const { mode, source } = props.plan;
  // Laying out a passage or picking a word set takes a while, so the page answers the tap first.
  const hasAnswered = useDeferredValue(true, mode === "recognition" && isTextSource(source));
  if (text && hasAnswered) return <Sitting {...props} />;
  return (
    <Page title={modes[mode]}>
      <TextGate />
    </Page>
  );
}

function Sittings({ mode, Body, params }: Props & { params: LinkParams }) {
  const store = useAppStore();
  // Read once: the session goes on to move the very Position that it starts from.
  const [plan, setPlan] = useState(() => {
    const state = store.getState();
    return parseSessionLink(mode, params, state.preferences, selectPosition(state, mode));
  });
  const [result, setResult] = useState<SessionResult>();

  if (isLinkProblem(plan)) return <LinkDeadEnd problem={plan} />;
  if (result) {
    return (
      <Summary
        result={result}
        onStart={(next) => {
          setPlan(next);
          setResult(undefined);
        }}
      />
    );
  }
  return <SittingWhenReady Body={Body} plan={plan} onEnd={setResult} />;
}

/** A practice mode's route: its link, then `Body`, then Summary, which can start the next session. */
export function SessionScreen(props: Props) {
  const params = useLocalSearchParams();
  return <Sittings key={JSON.stringify(params)} {...props} params={params} />;
}
