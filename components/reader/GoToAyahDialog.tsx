import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { readerStrings } from "@/constants/strings/reader";
import { useMissingPlace } from "@/hooks/reader/useMissingPlace";
import { useStrings } from "@/hooks/useStrings";
import { isAyahPlace } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";
import { plainQuery } from "@/utils/search/typed";

interface Props {
  surah: number;
  onGo: (ayah: number) => void;
  onCancel: () => void;
}

export function GoToAyahDialog({ surah, onGo, onCancel }: Props) {
  const t = useStrings(readerStrings);
  const explain = useMissingPlace();
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState<string>();

  function go() {
    const ayah = Number(plainQuery(typed));
    if (isAyahPlace({ surah, ayah })) onGo(ayah);
    else setRefused(typed);
  }

  return (
    <Dialog title={t.goToAyah} confirm={{ label: t.go, onPress: go }} onCancel={onCancel}>
      <Field
        autoFocus
        inputMode="numeric"
        label={t.ayahNumber(surahAt(surah).ayahCount)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
        error={refused === typed ? explain({ kind: "ayah", surah }) : undefined}
      />
    </Dialog>
  );
}
