import { BelowFold } from "@/components/BelowFold";
import { Page } from "@/components/Page";
import { RecentReviews } from "@/components/progress/RecentReviews";
import { progressStrings } from "@/constants/strings/progress";
import { useStrings } from "@/hooks/useStrings";

export default function RecentReviewsRoute() {
  return (
    <Page title={useStrings(progressStrings).recentReviews}>
      <BelowFold>
        <RecentReviews />
      </BelowFold>
    </Page>
  );
}
