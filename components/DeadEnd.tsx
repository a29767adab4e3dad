import { commonStrings } from "@/constants/strings/common";
import { goHome } from "@/hooks/navigation";
import { useStrings } from "@/hooks/useStrings";

import { Button } from "./Button";
import { Guidance } from "./Guidance";
import { Page } from "./Page";

/** What a link to nowhere opens: the cause, and the way Home. */
export function DeadEnd({ cause }: { cause?: string }) {
  const t = useStrings(commonStrings);
  return (
    <Page title={t.appName} footer={<Button label={t.goHome} onPress={goHome} />}>
      <Guidance icon="compass" title={t.notFound} detail={cause ?? t.notFoundDetail} />
    </Page>
  );
}
