import { useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Overlay } from "@/components/Overlay";
import { storageStrings } from "@/constants/strings/storage";
import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { Damage } from "@/store/persistence/status";
import { FaultPage } from "./FaultPage";

/** Says what was damaged and offers the snapshot. Android's Back puts the question off to the next launch. */
export function DamagePrompt({ tables, snapshotAt }: Damage) {
  const { damage: t, tables: names } = useStrings(storageStrings);
  const format = useFormat();
  const { mendDamage, acceptDamage } = useLearnerData();
  const [stage, setStage] = useState<"asking" | "mending" | "failed" | "putOff">("asking");
  if (stage === "putOff") return null;

  function mend() {
    setStage("mending");
    mendDamage().then(
      () => setStage("asking"),
      () => setStage("failed"),
    );
  }

  const affected = t.affected(tables.map((table) => names[table].toLowerCase()).join(", "));
  const advice = snapshotAt ? t.snapshot(format.date(snapshotAt)) : t.noSnapshot;
  return (
    <Overlay label={t.title} onClose={() => setStage("putOff")}>
      <FaultPage icon="alert-triangle" title={t.title} detail={`${affected} ${t.kept}\n\n${advice}`}>
        {stage === "failed" && <Notice kind="error" text={t.failed} />}
        {snapshotAt ? (
          <>
            <Button label={t.recover} disabled={stage === "mending"} onPress={mend} />
            <Button kind="sand" label={t.decline} disabled={stage === "mending"} onPress={acceptDamage} />
          </>
        ) : (
          <Button label={t.carryOn} onPress={acceptDamage} />
        )}
      </FaultPage>
    </Overlay>
  );
}
