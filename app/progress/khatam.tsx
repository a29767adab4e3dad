import { BelowFold } from "@/components/BelowFold";
import { Page } from "@/components/Page";
import { SurahShares } from "@/components/progress/SurahShares";
import { khatamStrings } from "@/constants/strings/khatam";
import { useStrings } from "@/hooks/useStrings";

export default function KhatamRoute() {
  return (
    <Page title={useStrings(khatamStrings).title} scroll={false}>
      <BelowFold>
        <SurahShares />
      </BelowFold>
    </Page>
  );
}
