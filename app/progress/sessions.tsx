import { BelowFold } from "@/components/BelowFold";
import { Page } from "@/components/Page";
import { SessionHistory } from "@/components/progress/SessionHistory";
import { progressStrings } from "@/constants/strings/progress";
import { useStrings } from "@/hooks/useStrings";

export default function SessionsRoute() {
  return (
    <Page title={useStrings(progressStrings).history} scroll={false}>
      <BelowFold>
        <SessionHistory />
      </BelowFold>
    </Page>
  );
}
