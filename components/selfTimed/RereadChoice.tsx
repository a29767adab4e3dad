import { BelowFold } from "@/components/BelowFold";
import { Button } from "@/components/Button";
import { Segments } from "@/components/Choices";
import { Copy } from "@/components/Copy";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { PlaceChoice } from "@/components/routine/PlaceChoice";
import { Question } from "@/components/routine/Question";
import { Section } from "@/components/Section";
import { REREAD_LENGTHS } from "@/constants/routine";
import { routineStrings } from "@/constants/strings/routine";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { useFormat } from "@/hooks/useFormat";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { routineChanged } from "@/store/routine";
import type { AyahSpan } from "@/types/quran";
import { namePassage } from "@/utils/quran/places";
import { wordCountIn } from "@/utils/quran/words";
import { rereadPassage } from "@/utils/routine/selfTimed";

interface Props {
  /** In words. */
  length: number;
  onLengthChange: (length: number) => void;
  onBegin: (passage: AyahSpan) => void;
}

export function RereadChoice({ length, onLengthChange, onBegin }: Props) {
  const t = useStrings(selfTimedStrings);
  const { place } = useStrings(routineStrings);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const from = useAppSelector(({ routine }) => routine.rereadPlace ?? routine.nextPlace);
  const aimExplained = useAppSelector(({ routine }) => routine.aimExplained);
  const passage = rereadPassage(from, length);

  function begin() {
    dispatch(routineChanged({ aimExplained: true }));
    onBegin(passage);
  }

  const footer = (
    <>
      <Copy kind="detail" tone="second" centered aria-live="polite" testID="reread-passage">
        {`${namePassage(passage)} · ${format.words(wordCountIn(passage))}`}
      </Copy>
      <Button label={t.begin} onPress={begin} />
    </>
  );

  return (
    <Page title={t.reread} footer={footer}>
      <Question title={t.rereadHeadline} detail={t.rereadDetail} />
      {!aimExplained && <Notice text={t.aim} />}
      <Section title={t.length}>
        <Segments
          label={t.length}
          options={REREAD_LENGTHS.map((value) => ({ value, label: t.lengths[value] }))}
          value={length}
          onChange={onLengthChange}
        />
      </Section>
      <BelowFold>
        <Section title={place}>
          <PlaceChoice value={from} onChange={(rereadPlace) => dispatch(routineChanged({ rereadPlace }))} />
        </Section>
      </BelowFold>
    </Page>
  );
}
