import { useLocalSearchParams } from "expo-router";

import { LinkDeadEnd } from "@/components/session/LinkDeadEnd";
import { Setup } from "@/components/setup/Setup";
import { parseSourceChoice } from "@/utils/session/link";
import { isLinkProblem } from "@/utils/session/sourceText";

export default function SetupRoute() {
  const params = useLocalSearchParams();
  const mode = params.mode === "guided" ? "guided" : "recognition";
  const linked = parseSourceChoice(mode, params);
  if (linked && isLinkProblem(linked)) return <LinkDeadEnd problem={linked} />;
  return <Setup key={JSON.stringify(params)} mode={mode} linked={linked} />;
}
