import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

import { Button } from "./Button";
import { Copy } from "./Copy";
import { AboveKeyboard } from "./Keyboard";
import { Overlay, Scrim } from "./Overlay";
import { Surface } from "./Surface";

interface Props {
  title: string;
  message?: string;
  confirm: {
    label: string;
    onPress: () => void;
    kind?: "ink" | "danger";
    disabled?: boolean;
    testID?: string;
  };
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question or a short form, open for as long as it is mounted. A stray tap beside it loses nothing. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: PropsWithChildren<Props>) {
  const t = useStrings(commonStrings);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onCancel}>
      <Scrim />
      <AboveKeyboard>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Surface style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <Copy kind="section" role="heading">
              {title}
            </Copy>
            {message ? <Copy tone="second">{message}</Copy> : null}
            {children}
            <View style={styles.actions}>
              <Button
                compact
                kind="sand"
                label={cancelLabel ?? t.cancel}
                onPress={onCancel}
                style={styles.action}
              />
              <Button compact {...confirm} style={styles.action} />
            </View>
          </Surface>
        </ScrollView>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: GUTTER },
  card: { width: "100%", maxWidth: 400, padding: space.xl, gap: space.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
  action: { flexGrow: 1, maxWidth: "100%" },
});
