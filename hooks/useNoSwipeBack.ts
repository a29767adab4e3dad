import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** iOS's swipe from the edge always leaves the screen, so it is off while Back means something else. */
export function useNoSwipeBack(isOff: boolean) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isOff) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isOff, navigation]);
}
