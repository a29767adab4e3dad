import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Ledger } from "@/components/Ledger";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { Ring } from "@/components/Ring";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { khatamPlanStrings } from "@/constants/strings/khatamPlan";
import { useCoverage } from "@/hooks/progress/useCoverage";
import { openReader } from "@/hooks/reader/openReader";
import { useKhatamStanding } from "@/hooks/routine/useKhatamStanding";
import { useFormat } from "@/hooks/useFormat";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { planChosen, planPutBack } from "@/store/routine";
import type { KhatamPlan } from "@/types/routine";
import { percentRead } from "@/utils/coverage";
import { noonOf } from "@/utils/localDate";
import { namePassage } from "@/utils/quran/places";
import { finishingDay, hasDatePassed, portionLeft } from "@/utils/routine/khatamPlan";

export function PlanStatus({ plan, onChange }: { plan: KhatamPlan; onChange: () => void }) {
  const t = useStrings(khatamPlanStrings);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { whole } = useCoverage();
  const standing = useKhatamStanding();
  const { ayahs, words } = portionLeft(plan, standing);
  const portion = ayahs.length > 0 && { first: ayahs[0], last: ayahs[ayahs.length - 1] };
  const percent = percentRead(standing.wordsReadToday, standing.wordsReadToday + words);
  const isPast = hasDatePassed(plan, standing.today);

  function stop() {
    dispatch(planChosen(null));
    toast.showUndo(t.stopped, () => dispatch(planPutBack(plan)));
  }

  return (
    <Page
      title={t.title}
      footer={portion && <Button label={t.readPortion} onPress={() => openReader(portion.first)} />}
    >
      {isPast && <Notice text={t.passed} />}
      <Ring share={percent / 100}>
        <Copy kind="title">{format.percent(percent)}</Copy>
        <Copy kind="caption" tone="quiet" centered>
          {t.portion}
        </Copy>
      </Ring>
      <Copy kind="section" centered role="heading" aria-level={2} testID="portion">
        {portion ? namePassage(portion) : t.portionRead}
      </Copy>
      <Section title={t.whole} note={plan.finishBy && !isPast ? t.spread : t.moves}>
        <Ledger
          rows={[
            { label: t.readSoFar, value: format.percent(whole.percent) },
            { label: t.stillToRead, value: format.words(standing.wordsLeft) },
            {
              label: t.finishingOn,
              value: format.date(noonOf(finishingDay(plan, standing))),
              testID: "forecast",
            },
          ]}
        />
      </Section>
      <RowGroup>
        <LinkRow label={t.change} onPress={onChange} />
        <LinkRow label={t.stop} icon="x" onPress={stop} />
      </RowGroup>
    </Page>
  );
}
