import { useEffect, useRef, useState } from "react";

import { backupStrings } from "@/constants/strings/backup";
import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { useServices } from "@/contexts/ServicesContext";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { backupSaved } from "@/store/lastBackup";
import {
  type Backup,
  encodeBackup,
  readBackup,
  type Refusal,
  withTrueWords,
} from "@/store/persistence/backupFile";
import { toLocalDate } from "@/utils/localDate";

type BackupTask = "save" | "read" | "restore" | "switch" | "delete";

/** Where the learner stands in saving or restoring. */
export type BackupStep =
  | { at: "rest" | "textMissing" }
  | { at: "working" | "failed"; task: BackupTask }
  | { at: "done"; task: Exclude<BackupTask, "read"> }
  | { at: "refused"; refusal: Refusal }
  | { at: "confirmRestore"; backup: Backup }
  | { at: "confirmSwitch" | "confirmDelete" };

export function useBackup() {
  const t = useStrings(backupStrings);
  const toast = useToast();
  const data = useLearnerData();
  const { storage, clock, quranText } = useServices();
  const [step, setStep] = useState<BackupStep>({ at: "rest" });
  // A double tap lands before the next render, and a second restore would overwrite the kept data.
  const isWorking = useRef(false);
  // A browser's Back, or a link, can close Settings while the work goes on.
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function report(outcome: BackupStep) {
    if (isShown.current) setStep(outcome);
    else if (outcome.at === "done") toast.show(t.done[outcome.task]);
    else if (outcome.at === "failed") toast.show(t.failed[outcome.task]);
    else if (outcome.at === "textMissing") toast.show(t.textMissing);
  }

  async function run(task: BackupTask, work: () => Promise<BackupStep>) {
    if (isWorking.current) return;
    isWorking.current = true;
    setStep({ at: "working", task });
    report(await work().catch((): BackupStep => ({ at: "failed", task })));
    isWorking.current = false;
  }

  const runToEnd = (task: Exclude<BackupTask, "read">, work: () => Promise<void>) =>
    run(task, () => work().then(() => ({ at: "done", task })));

  async function handOverBackup() {
    const now = clock.now();
    const text = encodeBackup(await data.readAll(), now);
    await storage.backupFiles.handOver(`mahir-backup-${toLocalDate(now)}.json`, text);
    data.store.dispatch(backupSaved(now));
  }

  async function readChosenFile(): Promise<BackupStep> {
    const file = await storage.backupFiles.choose();
    if (!file) return { at: "rest" };
    const read = await readBackup(file);
    return "cause" in read ? { at: "refused", refusal: read } : { at: "confirmRestore", backup: read };
  }

  async function restoreFrom({ tables }: Backup): Promise<BackupStep> {
    const text = await quranText.load();
    if (!text) return { at: "textMissing" };
    await data.restore(withTrueWords(tables, text));
    return { at: "done", task: "restore" };
  }

  return {
    step,
    ask: (at: "confirmSwitch" | "confirmDelete") => setStep({ at }),
    cancel: () => setStep({ at: "rest" }),
    save: () => runToEnd("save", handOverBackup),
    chooseFile: () => run("read", readChosenFile),
    restore: (backup: Backup) => run("restore", () => restoreFrom(backup)),
    switchToKept: () => runToEnd("switch", data.switchToKept),
    deleteKept: () => runToEnd("delete", data.deleteKept),
  };
}
