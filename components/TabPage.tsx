import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { column, GUTTER, space } from "@/constants/layout";

import { Copy } from "./Copy";
import { Paper } from "./Paper";
import { ScrollColumn } from "./ScrollColumn";

interface Props {
  title: string;
  action?: ReactNode;
  /** Off for children that scroll themselves: they get the whole column, with no gutters. */
  scroll?: boolean;
}

/** One of the three tabs, under its large title. */
export function TabPage({ title, action, scroll = true, children }: PropsWithChildren<Props>) {
  const heading = (
    <View style={[styles.heading, !scroll && styles.inset]}>
      <Copy kind="title" role="heading" style={styles.title}>
        {title}
      </Copy>
      {action}
    </View>
  );
  return (
    <Paper>
      {scroll ? (
        <ScrollColumn contentContainerStyle={styles.blocks}>
          {heading}
          {children}
        </ScrollColumn>
      ) : (
        <View style={styles.body}>
          {heading}
          {children}
        </View>
      )}
    </Paper>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  inset: { padding: GUTTER, paddingBottom: space.md },
  title: { flex: 1 },
  blocks: { gap: space.md },
  body: { ...column, flex: 1 },
});
