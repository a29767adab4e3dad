import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/layout";

import { Copy } from "./Copy";

/** A part of a screen under an eyebrow, with an optional quiet note below it. */
export function Section({ title, note, children }: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <View style={styles.section}>
      <Copy kind="eyebrow" tone="second" role="heading" aria-level={2}>
        {title}
      </Copy>
      {children}
      {note ? (
        <Copy kind="detail" tone="quiet">
          {note}
        </Copy>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
