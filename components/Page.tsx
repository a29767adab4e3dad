import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { column, space, TOUCH_TARGET } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { goBack } from "@/hooks/navigation";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useNoSwipeBack } from "@/hooks/useNoSwipeBack";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

import { BarText } from "./BarText";
import { Copy } from "./Copy";
import { Paper } from "./Paper";
import { PinnedFooter } from "./PinnedFooter";
import { RoundButton } from "./RoundButton";
import { ScrollColumn } from "./ScrollColumn";

interface Props {
  title: string;
  subtitle?: string;
  /** Takes over the back arrow and Android's Back, and turns off iOS's swipe back. */
  onBack?: () => void;
  /** One RoundButton or HeaderButton, opposite the back arrow. */
  action?: ReactNode;
  /** Buttons pinned at the bottom. */
  footer?: ReactNode;
  /** A full-width bar in place of the footer. It keeps itself clear of the home bar. */
  dock?: ReactNode;
  /** Off for children that scroll themselves: they get the whole column, with no gutters. */
  scroll?: boolean;
}

/** A pushed screen. */
export function Page(props: PropsWithChildren<Props>) {
  const { title, subtitle, onBack, action, footer, dock, scroll = true, children } = props;
  const t = useStrings(commonStrings);
  useAndroidBack(onBack);
  useNoSwipeBack(onBack !== undefined);
  return (
    <Paper>
      <View style={[styles.ruled, { borderColor: usePalette().border }]}>
        <View style={styles.header}>
          <RoundButton icon="arrow-left" label={t.back} onPress={onBack ?? goBack} />
          <BarText>
            <View style={styles.titles}>
              <Copy kind="section" centered role="heading">
                {title}
              </Copy>
              {subtitle ? (
                <Copy kind="caption" tone="quiet" centered>
                  {subtitle}
                </Copy>
              ) : null}
            </View>
            <View style={styles.action}>{action}</View>
          </BarText>
        </View>
      </View>
      {scroll ? <ScrollColumn>{children}</ScrollColumn> : <View style={styles.body}>{children}</View>}
      {dock || <PinnedFooter>{footer}</PinnedFooter>}
    </Paper>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: { ...column, minHeight: 56, flexDirection: "row", alignItems: "center", padding: space.xs },
  titles: { flex: 1, marginHorizontal: -space.sm, pointerEvents: "none" },
  action: { minWidth: TOUCH_TARGET },
  body: { ...column, flex: 1 },
});
