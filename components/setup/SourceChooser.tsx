import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { space } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { setupStrings } from "@/constants/strings/setup";
import { useStrings } from "@/hooks/useStrings";
import type { PracticeMode, PracticeSource } from "@/types/practice";

import { SOURCE_PICKERS } from "./SourcePickers";

type Kind = keyof typeof SOURCE_PICKERS;

const KINDS: Record<PracticeMode, Kind[]> = {
  recognition: ["surah", "juz", "bookmark", "wordSet"],
  guided: ["surah", "juz", "bookmark"],
};

/** A button for each kind of source, which opens its picker. */
export function SourceChooser({
  mode,
  onPick,
}: {
  mode: PracticeMode;
  onPick: (source: PracticeSource) => void;
}) {
  const t = useStrings(setupStrings);
  const { chooseAnother } = useStrings(sessionStrings);
  const [open, setOpen] = useState<Kind>();
  const Picker = open && SOURCE_PICKERS[open];
  const close = () => setOpen(undefined);

  function pick(source: PracticeSource) {
    onPick(source);
    close();
  }

  return (
    <Section title={chooseAnother}>
      <View style={styles.kinds}>
        {KINDS[mode].map((kind) => (
          <Button
            key={kind}
            compact
            kind="sand"
            label={t.pickers[kind]}
            onPress={() => setOpen(kind)}
            style={styles.kind}
          />
        ))}
        {Picker && <Picker onPick={pick} onClose={close} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  kind: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
});
