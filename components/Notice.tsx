import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Surface } from "./Surface";

const KINDS = {
  info: { icon: "info", tone: "bronze" },
  error: { icon: "alert-circle", tone: "error" },
  success: { icon: "check-circle", tone: "success" },
} as const;

interface Props {
  text: string;
  title?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  testID?: string;
}

/** A message in the flow of a screen. Its children are its actions: compact paper buttons. */
export function Notice({ text, title, kind = "info", icon, testID, children }: PropsWithChildren<Props>) {
  useAnnouncement(title ? `${title}. ${text}` : text);
  return (
    <Surface kind="sand" testID={testID} style={styles.notice}>
      <View role={kind === "error" ? "alert" : "status"} style={styles.message}>
        <Icon name={icon ?? KINDS[kind].icon} size={18} tone={KINDS[kind].tone} />
        <View style={styles.wording}>
          {title ? <Copy kind="tag">{title}</Copy> : null}
          <Copy kind="detail" tone="second">
            {text}
          </Copy>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md },
  message: { flexDirection: "row", gap: space.sm },
  wording: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
});
