import { useState } from "react";

import { TextGate } from "@/components/quran/TextGate";
import { RereadChoice } from "@/components/selfTimed/RereadChoice";
import { RereadRounds } from "@/components/selfTimed/RereadRounds";
import { REREAD_LENGTHS } from "@/constants/routine";
import type { AyahSpan } from "@/types/quran";

export default function RereadRoute() {
  const [length, setLength] = useState<number>(REREAD_LENGTHS[0]);
  const [passage, setPassage] = useState<AyahSpan>();
  if (!passage) return <RereadChoice length={length} onLengthChange={setLength} onBegin={setPassage} />;
  return (
    <TextGate>
      <RereadRounds passage={passage} onLeave={() => setPassage(undefined)} />
    </TextGate>
  );
}
