import { useState } from "react";

import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { commonStrings } from "@/constants/strings/common";
import { routineStrings } from "@/constants/strings/routine";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { startingPlaceChosen } from "@/store/routine";
import { sameAyah } from "@/utils/quran/places";

import { PlaceChoice } from "./PlaceChoice";
import { Question } from "./Question";

interface Props {
  stepLabel?: string;
  onBack?: () => void;
  onDone: () => void;
}

export function StartingPlace({ stepLabel, onBack, onDone }: Props) {
  const t = useStrings(routineStrings);
  const { done } = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.routine.nextPlace);
  const [place, setPlace] = useState(stored);

  function confirm() {
    // This plans a practice under way again, which the set-up's new pace and length need in any case.
    if (stepLabel || !sameAyah(place, stored)) dispatch(startingPlaceChosen(place));
    onDone();
  }

  return (
    <Page
      title={t.place}
      subtitle={stepLabel}
      onBack={onBack}
      footer={<Button label={done} onPress={confirm} />}
    >
      <Question title={t.where} detail={t.whereDetail} />
      <PlaceChoice value={place} onChange={setPlace} />
    </Page>
  );
}
