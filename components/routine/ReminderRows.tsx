import { useEffect, useEffectEvent, useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { RowGroup, ToggleRow } from "@/components/Rows";
import { routineStrings } from "@/constants/strings/routine";
import { useReminderWording } from "@/hooks/routine/useReminderWording";
import { useNow } from "@/hooks/useNow";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { Reminders } from "@/services/reminders";
import { reminderChanged } from "@/store/routine";
import { toLocalDate } from "@/utils/localDate";
import { reminderTimeOn } from "@/utils/routine/reminderTimes";

import { MomentRow } from "./MomentRow";

export function ReminderRows({ reminders }: { reminders: Reminders }) {
  const t = useStrings(routineStrings);
  const dispatch = useAppDispatch();
  const wording = useReminderWording();
  const now = useNow();
  const reminder = useAppSelector((state) => state.routine.reminder);
  const [isRefused, setIsRefused] = useState(false);

  function takeAnswer(isPermitted: boolean) {
    setIsRefused(!isPermitted);
    if (isPermitted) dispatch(reminderChanged({ on: true }));
    return isPermitted;
  }
  const turnOn = () => reminders.askPermission(wording).then(takeAnswer, () => takeAnswer(false));
  function turnOff() {
    setIsRefused(false);
    dispatch(reminderChanged({ on: false }));
  }
  // After a restore on a new phone nothing was ever asked, and its settings list no switch until it is.
  async function allow() {
    if (!(await turnOn())) await reminders.openPhoneSettings();
  }

  // The permission can be given or taken away while the app is in the background.
  const recheck = useEffectEvent(() => {
    if (reminder.on || isRefused) void reminders.isPermitted().then(takeAnswer);
  });
  useEffect(() => recheck(), [now]);

  return (
    <>
      <RowGroup>
        <ToggleRow
          label={t.reminder}
          detail={t.reminderDetail}
          value={reminder.on}
          onChange={(on) => (on ? turnOn() : turnOff())}
        />
        {reminder.on && (
          <MomentRow
            label={t.reminderTime}
            mode="time"
            value={new Date(reminderTimeOn(toLocalDate(now), reminder))}
            onChange={(time) =>
              dispatch(reminderChanged({ hour: time.getHours(), minute: time.getMinutes() }))
            }
          />
        )}
      </RowGroup>
      {isRefused && (
        <Notice icon="bell-off" title={t.refused} text={t.refusedDetail}>
          <Button compact kind="paper" label={t.openSettings} onPress={allow} />
        </Notice>
      )}
    </>
  );
}
