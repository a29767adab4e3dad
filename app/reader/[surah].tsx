import { useLocalSearchParams } from "expo-router";

import { Reader } from "@/components/reader/Reader";
import { LinkDeadEnd } from "@/components/session/LinkDeadEnd";
import { parseReaderLink } from "@/utils/reader/link";
import { isLinkProblem } from "@/utils/session/sourceText";

export default function ReaderRoute() {
  const { surah, ayah } = useLocalSearchParams<{ surah: string; ayah?: string }>();
  const opening = parseReaderLink(surah, ayah);
  if (isLinkProblem(opening)) return <LinkDeadEnd problem={opening} />;
  return <Reader key={opening.surah} opening={opening} isAyahNamed={Boolean(ayah)} />;
}
