import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect } from "react";
import { useWindowDimensions } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { isAway, watchLeaving, watchReturning } from "@/services/appPresence";

import type { ListKeeper } from "./usePlaceKeeper";

/** Tells the keeper when the Reader is out of sight, and when its rows change their heights. */
export function useKeeperUpdates({ hold, setWatched }: ListKeeper) {
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const rowLook = useAppSelector(
    ({ preferences: { arabicSize, showTranslation, transLang, showTranslit } }) =>
      [arabicSize, showTranslation, transLang, showTranslit].join(),
  );

  useLayoutEffect(hold, [hold, rowLook, width, fontScale]);
  useEffect(() => {
    if (!isFocused) return undefined;
    setWatched(true);
    const stops = [watchLeaving(() => setWatched(!isAway())), watchReturning(() => setWatched(true))];
    return () => {
      stops.forEach((stop) => stop());
      setWatched(false);
    };
  }, [isFocused, setWatched]);
}
