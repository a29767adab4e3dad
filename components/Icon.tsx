import Feather from "@expo/vector-icons/Feather";

import type { Tone } from "@/constants/colors";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "text" }: { name: IconName; size?: number; tone?: Tone }) {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
