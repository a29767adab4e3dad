import { Platform } from "react-native";

import { ControlRow } from "@/components/Rows";
import { radius, space, TOUCH_TARGET } from "@/constants/layout";
import { fonts } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";
import { type LocalDate, noonOf, toLocalDate } from "@/utils/localDate";

import { MomentRow } from "./MomentRow";

interface Props {
  label: string;
  value: LocalDate;
  min: LocalDate;
  max: LocalDate;
  /** A browser also reports a date that is out of range, and "" for one that is half typed. */
  onChange: (value: string) => void;
}

export function DateRow({ label, value, min, max, onChange }: Props) {
  const palette = usePalette();
  if (Platform.OS !== "web") {
    return (
      <MomentRow
        label={label}
        mode="date"
        value={new Date(noonOf(value))}
        minimumDate={new Date(noonOf(min))}
        maximumDate={new Date(noonOf(max))}
        onChange={(date) => onChange(toLocalDate(date))}
      />
    );
  }
  return (
    <ControlRow label={label}>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        style={{
          minHeight: TOUCH_TARGET,
          padding: `0 ${space.md}px`,
          border: `1px solid ${palette.outline}`,
          borderRadius: radius.control,
          background: palette.card,
          color: palette.text,
          font: `16px ${fonts.regular}`,
        }}
      />
    </ControlRow>
  );
}
