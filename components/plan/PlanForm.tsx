import { useState } from "react";

import { Button } from "@/components/Button";
import { Segments } from "@/components/Choices";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { DateRow } from "@/components/routine/DateRow";
import { ControlRow, RowGroup } from "@/components/Rows";
import { SliderField } from "@/components/SliderField";
import { DAILY_WORDS_RANGE, LONGEST_PLAN_DAYS } from "@/constants/routine";
import { khatamPlanStrings } from "@/constants/strings/khatamPlan";
import { useKhatamStanding } from "@/hooks/routine/useKhatamStanding";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { KhatamPlan } from "@/types/routine";
import { clamp } from "@/utils/clamp";
import { dayNumber, shiftDate } from "@/utils/localDate";
import { isWholeBetween } from "@/utils/quran/offsets";
import { hasDatePassed, planByDate } from "@/utils/routine/khatamPlan";

import { PlanForecast } from "./PlanForecast";

const USUAL_DAYS = [30, 91, 182, 365] as const;
const USUAL_AMOUNTS = [250, 650, 1300, 2600] as const;
const KINDS = ["byDate", "byAmount"] as const;

interface Props {
  /** The plan being changed. */
  current: KhatamPlan | null;
  onSave: (plan: KhatamPlan) => void;
  onBack?: () => void;
}

export function PlanForm({ current, onSave, onBack }: Props) {
  const t = useStrings(khatamPlanStrings);
  const format = useFormat();
  const standing = useKhatamStanding();
  const { today } = standing;
  const lastOf = (days: number) => shiftDate(today, days - 1);
  const [kind, setKind] = useState(current?.finishBy === null ? "byAmount" : "byDate");
  const [finishBy, setFinishBy] = useState(
    current?.finishBy && !hasDatePassed(current, today) ? current.finishBy : lastOf(USUAL_DAYS[2]),
  );
  const [dailyWords, setDailyWords] = useState(
    clamp(current?.dailyWords ?? USUAL_AMOUNTS[0], DAILY_WORDS_RANGE),
  );

  const isGoodDate = isWholeBetween(dayNumber(finishBy) - dayNumber(today) + 1, 1, LONGEST_PLAN_DAYS);
  const byDate = isGoodDate ? planByDate(finishBy, standing) : undefined;
  const plan = kind === "byDate" ? byDate : { finishBy: null, dailyWords };
  const footer = (
    <Button label={current ? t.save : t.begin} disabled={!plan} onPress={() => plan && onSave(plan)} />
  );

  return (
    <Page title={t.title} onBack={onBack} footer={footer}>
      <Segments
        label={t.planBy}
        options={KINDS.map((value) => ({ value, label: t[value] }))}
        value={kind}
        onChange={setKind}
      />
      {kind === "byDate" ? (
        <RowGroup>
          <ControlRow label={t.finishIn}>
            <Segments
              label={t.finishIn}
              options={USUAL_DAYS.map((days) => ({ value: lastOf(days), label: t.spans[days] }))}
              value={finishBy}
              onChange={setFinishBy}
            />
          </ControlRow>
          <DateRow
            label={t.finishBy}
            value={finishBy}
            min={today}
            max={lastOf(LONGEST_PLAN_DAYS)}
            onChange={setFinishBy}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ControlRow label={t.eachDay}>
            <Segments
              label={t.eachDay}
              options={USUAL_AMOUNTS.map((value) => ({ value, label: t.amounts[value] }))}
              value={dailyWords}
              onChange={setDailyWords}
            />
          </ControlRow>
          <ControlRow>
            <SliderField
              {...DAILY_WORDS_RANGE}
              label={t.wordsADay}
              value={dailyWords}
              valueText={format.number(dailyWords)}
              onChange={setDailyWords}
            />
          </ControlRow>
        </RowGroup>
      )}
      {plan ? <PlanForecast plan={plan} /> : <Notice kind="error" text={t.badDate} />}
    </Page>
  );
}
