import { Dialog } from "@/components/Dialog";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { backupStrings } from "@/constants/strings/backup";
import { useBackup } from "@/hooks/data/useBackup";
import { useStorageStatus } from "@/hooks/data/useStorageStatus";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectLastBackupTime } from "@/store/lastBackup";
import { BackupNotice } from "./BackupNotice";
import { RestoreDialog } from "./RestoreDialog";

export function BackupSection() {
  const t = useStrings(backupStrings);
  const format = useFormat();
  const lastSaved = useAppSelector(selectLastBackupTime);
  const { keptBy } = useStorageStatus();
  const { step, ask, cancel, ...backup } = useBackup();
  const disabled = step.at === "working";
  const kept = keptBy && t.kept[keptBy];

  return (
    <Section title={t.title} note={t.note}>
      <RowGroup>
        <LinkRow
          testID="backup-save"
          icon="upload"
          label={t.save}
          detail={lastSaved ? t.lastSaved(format.date(Date.parse(lastSaved))) : t.neverSaved}
          disabled={disabled}
          onPress={backup.save}
        />
        <LinkRow
          testID="backup-restore"
          icon="download"
          label={t.restore}
          detail={t.restoreDetail}
          disabled={disabled}
          onPress={backup.chooseFile}
        />
      </RowGroup>
      <BackupNotice step={step} />
      {kept && (
        <RowGroup>
          <LinkRow
            icon="rotate-ccw"
            label={kept.label}
            detail={kept.detail}
            disabled={disabled}
            onPress={() => ask("confirmSwitch")}
          />
          <LinkRow
            icon="trash-2"
            label={t.deleteKept.label}
            disabled={disabled}
            onPress={() => ask("confirmDelete")}
          />
        </RowGroup>
      )}

      {step.at === "confirmRestore" && (
        <RestoreDialog backup={step.backup} onConfirm={() => backup.restore(step.backup)} onCancel={cancel} />
      )}
      {step.at === "confirmSwitch" && kept && (
        <Dialog
          title={kept.question}
          message={t.switchMessage}
          confirm={{ label: kept.label, onPress: backup.switchToKept }}
          onCancel={cancel}
        />
      )}
      {step.at === "confirmDelete" && (
        <Dialog
          title={t.deleteKept.question}
          message={t.deleteKept.message}
          confirm={{ label: t.deleteKept.action, kind: "danger", onPress: backup.deleteKept }}
          onCancel={cancel}
        />
      )}
    </Section>
  );
}
