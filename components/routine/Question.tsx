import { View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";

/** What a screen of the set-up asks. */
export function Question({ title, detail }: { title: string; detail: string }) {
  return (
    <View style={{ gap: space.xs, marginTop: space.sm }}>
      <Copy kind="headline" role="heading" aria-level={2}>
        {title}
      </Copy>
      <Copy tone="second">{detail}</Copy>
    </View>
  );
}
