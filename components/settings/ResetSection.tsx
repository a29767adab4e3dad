import { useState } from "react";

import { LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { ResetDialog } from "@/components/settings/ResetDialog";
import { settingsStrings } from "@/constants/strings/settings";
import { useStrings } from "@/hooks/useStrings";

export function ResetSection() {
  const t = useStrings(settingsStrings);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Section title={t.startOver}>
      <RowGroup>
        <LinkRow
          tone="error"
          icon="trash-2"
          label={t.reset}
          aria-label={t.reset}
          detail={t.resetDetail}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      {isAsking && <ResetDialog onClose={() => setIsAsking(false)} />}
    </Section>
  );
}
