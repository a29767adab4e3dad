import { type Href, router, useIsFocused } from "expo-router";
import { type PropsWithChildren, useId } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon, type IconName } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { homeStrings } from "@/constants/strings/home";
import { sessionStrings } from "@/constants/strings/session";
import { useDueCount } from "@/hooks/review/useDueCount";
import { useStrings } from "@/hooks/useStrings";

/** Holds the longest word of any label, so that larger text gives a tile a row of its own. */
const NARROWEST_TILE = 160;

interface TileProps extends ViewProps {
  icon: IconName;
  label: string;
  href: Href;
}

function WayTile({ icon, label, href, children, ...view }: PropsWithChildren<TileProps>) {
  const flexBasis = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <Surface
      {...view}
      kind="sand"
      aria-label={label}
      onPress={() => router.navigate(href)}
      style={[styles.tile, { flexBasis }]}
    >
      <Icon name={icon} size={18} tone="bronze" />
      <View style={styles.wording}>
        <Copy kind="label">{label}</Copy>
        {children}
      </View>
    </Surface>
  );
}

function ReviewTile() {
  const t = useStrings(homeStrings);
  const count = useDueCount();
  const isFocused = useIsFocused();
  const id = useId();
  return (
    <WayTile
      icon="repeat"
      label={t.review}
      href="/review"
      aria-describedby={id}
      accessibilityHint={`${count} ${t.due(count)}`}
    >
      <Copy id={id} kind="detail" tone="second">
        <Copy kind="tag" testID={isFocused ? "due-count" : undefined}>
          {count}
        </Copy>
        {` ${t.due(count)}`}
      </Copy>
    </WayTile>
  );
}

export function WaysIn() {
  const { modes } = useStrings(sessionStrings);
  const { read } = useStrings(commonStrings);
  return (
    <View style={styles.tiles}>
      <WayTile icon="eye" label={modes.recognition} href="/session/setup?mode=recognition" />
      <WayTile icon="align-right" label={modes.guided} href="/session/setup?mode=guided" />
      <ReviewTile />
      <WayTile icon="book-open" label={read} href="/read" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "40%",
    minHeight: 60,
    paddingLeft: space.md,
    paddingRight: 2,
    paddingVertical: space.sm,
  },
  wording: { flex: 1 },
});
