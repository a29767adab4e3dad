import { SliderField } from "@/components/SliderField";
import { DAILY_MINUTES_RANGE } from "@/constants/routine";
import { routineStrings } from "@/constants/strings/routine";
import { sessionStrings } from "@/constants/strings/session";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { routineChanged } from "@/store/routine";

export function DailyLength() {
  const t = useStrings(routineStrings);
  const { minutes } = useStrings(sessionStrings);
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.routine.dailyMinutes);
  return (
    <SliderField
      {...DAILY_MINUTES_RANGE}
      label={t.length}
      value={value}
      valueText={minutes(value)}
      onChange={(dailyMinutes) => dispatch(routineChanged({ dailyMinutes }))}
    />
  );
}
