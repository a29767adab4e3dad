import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

/** The ground of a screen, clear of the status bar and of notches at the sides. */
export function Paper({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = usePalette().page;
  return (
    <View
      role="main"
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
