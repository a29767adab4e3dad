import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { settingsStrings } from "@/constants/strings/settings";
import { useServices } from "@/contexts/ServicesContext";
import { useReset } from "@/hooks/data/useReset";
import { goHome } from "@/hooks/navigation";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";

export function ResetDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings(settingsStrings);
  const { locale } = useServices();
  const toast = useToast();
  const reset = useReset();
  const [typed, setTyped] = useState("");
  const [phase, setPhase] = useState<"asking" | "erasing" | "failed">("asking");
  const canErase = phase !== "erasing" && typed.trim().toUpperCase() === t.resetWord;

  async function erase() {
    if (!canErase) return;
    setPhase("erasing");
    if (!(await reset())) return setPhase("failed");
    onClose();
    // The app is back in the phone's language, and no screen below may keep what it held.
    toast.show(settingsStrings[locale].resetDone);
    goHome();
  }

  return (
    <Dialog
      title={t.resetQuestion}
      message={t.resetWarning}
      confirm={{ label: t.resetConfirm, kind: "danger", disabled: !canErase, onPress: erase }}
      onCancel={onClose}
    >
      <Field
        label={t.typeToConfirm(t.resetWord)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={erase}
        error={phase === "failed" ? t.resetFailed : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Dialog>
  );
}
