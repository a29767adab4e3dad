import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { GUTTER, space } from "@/constants/layout";
import { readerStrings } from "@/constants/strings/reader";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace } from "@/types/quran";
import { formatPlace } from "@/utils/quran/places";

interface Props {
  surah: number;
  /** Where the learner had got to in this surah. */
  earlier?: AyahPlace;
  onJump: (ayah: number) => void;
}

export function SurahTop({ surah, earlier, onJump }: Props) {
  const t = useStrings(readerStrings);
  return (
    <View style={styles.top}>
      {earlier && (
        <Button
          compact
          kind="sand"
          icon="corner-down-right"
          label={t.continueFrom(formatPlace(earlier))}
          onPress={() => onJump(earlier.ayah)}
          style={styles.resume}
        />
      )}
      <BasmalaHeading surah={surah} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  resume: { marginHorizontal: GUTTER, marginVertical: space.xs },
});
