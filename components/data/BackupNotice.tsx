import { Notice } from "@/components/Notice";
import { backupStrings } from "@/constants/strings/backup";
import { storageStrings } from "@/constants/strings/storage";
import type { BackupStep } from "@/hooks/data/useBackup";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { Refusal } from "@/store/persistence/backupFile";

/** What is under way, or how it ended. */
export function BackupNotice({ step }: { step: BackupStep }) {
  const t = useStrings(backupStrings);
  const names = useStrings(storageStrings).tables;
  const format = useFormat();

  function explain(refusal: Refusal) {
    if (refusal.cause === "badRow") return t.refused.badRow(names[refusal.table], format.number(refusal.row));
    if (refusal.cause === "tooMany")
      return t.refused.tooMany(names[refusal.table], format.number(refusal.limit));
    return t.refused[refusal.cause];
  }

  switch (step.at) {
    case "working":
      return <Notice icon="clock" text={t.working[step.task]} />;
    case "done":
      return (
        <Notice
          kind="success"
          text={t.done[step.task]}
          testID={step.task === "restore" ? "backup-restored" : undefined}
        />
      );
    case "failed":
      return <Notice kind="error" text={t.failed[step.task]} />;
    case "textMissing":
      return <Notice kind="error" text={t.textMissing} />;
    case "refused":
      return <Notice kind="error" title={t.refused.title} text={explain(step.refusal)} />;
    default:
      return null;
  }
}
