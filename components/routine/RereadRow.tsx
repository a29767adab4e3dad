import { router } from "expo-router";

import { LinkRow } from "@/components/Rows";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { useStrings } from "@/hooks/useStrings";

export function RereadRow() {
  const t = useStrings(selfTimedStrings);
  return (
    <LinkRow label={t.reread} detail={t.rereadHint} onPress={() => router.navigate("/routine/reread")} />
  );
}
