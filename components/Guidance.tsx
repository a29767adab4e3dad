import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
}

/** Fills a place that has nothing to show with what to do next. */
export function Guidance({ icon, title, detail, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.guidance}>
      <View style={[styles.disc, { backgroundColor: usePalette().sand }]}>
        <Icon name={icon} size={24} tone="second" />
      </View>
      <Copy kind="section" centered role="heading" aria-level={2}>
        {title}
      </Copy>
      {detail ? (
        <Copy tone="second" centered>
          {detail}
        </Copy>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  disc: { alignSelf: "center", marginBottom: space.sm, padding: space.lg, borderRadius: radius.pill },
  actions: { marginTop: space.md, gap: space.sm },
});
