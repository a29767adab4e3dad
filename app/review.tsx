import { ReviewRound } from "@/components/review/ReviewRound";

export default function ReviewRoute() {
  return <ReviewRound />;
}
