import { router } from "expo-router";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { reviewStrings } from "@/constants/strings/review";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";

export function NothingDue({ nextDueAt }: { nextDueAt: number }) {
  const t = useStrings(reviewStrings);
  const format = useFormat();
  return (
    <Guidance
      icon="check"
      title={t.nothingDue(format.date(nextDueAt))}
      detail={t.nextAt(format.date(nextDueAt, t.timePattern))}
    >
      <Button label={t.startReading} onPress={() => router.dismissTo("/read")} />
    </Guidance>
  );
}
