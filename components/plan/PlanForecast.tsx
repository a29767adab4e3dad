import { Copy } from "@/components/Copy";
import { Surface } from "@/components/Surface";
import { khatamPlanStrings } from "@/constants/strings/khatamPlan";
import { useKhatamStanding } from "@/hooks/routine/useKhatamStanding";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector, usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { KhatamPlan } from "@/types/routine";
import { noonOf } from "@/utils/localDate";
import { finishingDay } from "@/utils/routine/khatamPlan";
import { fitsPractice, wordsThatFit } from "@/utils/routine/planner";
import { roughMinutes } from "@/utils/routine/steps";
import { turnMs } from "@/utils/session/pace";

/** What a plan would ask each day, and when it would end. */
export function PlanForecast({ plan }: { plan: KhatamPlan }) {
  const t = useStrings(khatamPlanStrings);
  const format = useFormat();
  const standing = useKhatamStanding();
  const [wpm] = usePreference("defaultWpm");
  const room = useAppSelector((state) => wordsThatFit(state.routine.dailyMinutes, wpm));
  const { dailyWords } = plan;
  return (
    <Surface kind="hero" aria-live="polite">
      <Copy kind="eyebrow">{t.forecast}</Copy>
      <Copy kind="headline" testID="forecast">
        {format.date(noonOf(finishingDay(plan, standing)))}
      </Copy>
      <Copy kind="detail">
        {t.daily(format.words(dailyWords), roughMinutes(dailyWords * turnMs(wpm)))}{" "}
        {fitsPractice(dailyWords, room) ? t.fitsPractice : t.exceedsPractice(format.words(room))}
      </Copy>
    </Surface>
  );
}
