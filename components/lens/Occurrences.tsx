import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { PickList, PickRow } from "@/components/PickList";
import { Excerpt } from "@/components/quran/Excerpt";
import { GUTTER, space } from "@/constants/layout";
import { lensStrings } from "@/constants/strings/lens";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";
import { formatNamedPlace } from "@/utils/quran/places";
import { formatWordPlace } from "@/utils/quran/words";
import { occurrencesOf } from "@/utils/session/wordForms";

const NEIGHBOURS = 2;

function Occurrence({ place, onPress }: { place: WordPlace; onPress: () => void }) {
  const { wordIndex } = place;
  return (
    <PickRow title={formatNamedPlace(place)} onPress={onPress}>
      <Excerpt
        place={place}
        shown={[Math.max(0, wordIndex - NEIGHBOURS), wordIndex + NEIGHBOURS + 1]}
        marked={[wordIndex, wordIndex + 1]}
      />
    </PickRow>
  );
}

/** Every place of a word, each among its neighbours. */
export function Occurrences({ place, onPick }: { place: WordPlace; onPick: (place: WordPlace) => void }) {
  const t = useStrings(lensStrings);
  const format = useFormat();
  const places = occurrencesOf(useQuranText(), place);
  return (
    <>
      <View style={styles.heading}>
        <Copy kind="label" role="heading" aria-level={2}>
          {t.occurs(format.number(places.length))}
        </Copy>
        <Copy kind="detail" tone="quiet">
          {t.sameForm}
        </Copy>
      </View>
      <PickList
        items={places}
        keyOf={formatWordPlace}
        renderRow={(item) => <Occurrence place={item} onPress={() => onPick(item)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
