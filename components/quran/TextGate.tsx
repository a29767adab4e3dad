import type { PropsWithChildren } from "react";

import { Awaiting } from "@/components/Awaiting";
import { quranStrings } from "@/constants/strings/quran";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { useStrings } from "@/hooks/useStrings";

/** Shows its children once the Quran's text is in memory, so that they can read it at once. */
export function TextGate({ children }: PropsWithChildren) {
  const t = useStrings(quranStrings);
  const { text, failed, retry } = useTextLoad();
  return text ? children : <Awaiting failure={failed && t.loadFailed} onRetry={retry} />;
}
