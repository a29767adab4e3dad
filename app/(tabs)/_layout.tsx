import { TabList, Tabs, TabSlot, TabTrigger } from "expo-router/ui";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TabTile } from "@/components/TabTile";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

const TABS = [
  { name: "home", href: "/", icon: "home" },
  { name: "read", href: "/read", icon: "book-open" },
  { name: "progress", href: "/progress", icon: "bar-chart-2" },
] as const;

const BAR_PADDING = 13;

export default function ThreeTabs() {
  const t = useStrings(commonStrings);
  const palette = usePalette();
  const paddingTop = useIsLowWindow() ? space.xs : BAR_PADDING;
  const paddingBottom = Math.max(paddingTop, useSafeAreaInsets().bottom);
  return (
    <Tabs style={styles.fill}>
      <TabSlot style={styles.fill} />
      <TabList
        role="navigation"
        style={[
          styles.bar,
          { paddingTop, paddingBottom, backgroundColor: palette.bar, borderColor: palette.barBorder },
        ]}
      >
        {TABS.map(({ name, href, icon }) => (
          <TabTrigger key={name} name={name} href={href} asChild>
            <TabTile icon={icon} label={t[name]} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  bar: {
    justifyContent: "center",
    columnGap: "8%",
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
