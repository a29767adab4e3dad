import { createContext, type PropsWithChildren } from "react";

export const FULL_TEXT_SCALE = 2;
export const LargestTextScale = createContext(FULL_TEXT_SCALE);

/** Limits how far the text of a bar grows: a bar does not scroll, and would leave no room for the Quran. */
export function BarText({ children }: PropsWithChildren) {
  return <LargestTextScale value={1.4}>{children}</LargestTextScale>;
}
