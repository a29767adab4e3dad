import { BelowFold } from "@/components/BelowFold";
import { Page } from "@/components/Page";
import { SavedWordList } from "@/components/progress/SavedWordList";
import { progressStrings } from "@/constants/strings/progress";
import { useStrings } from "@/hooks/useStrings";

export default function SavedWordsRoute() {
  return (
    <Page title={useStrings(progressStrings).savedWords} scroll={false}>
      <BelowFold>
        <SavedWordList />
      </BelowFold>
    </Page>
  );
}
