import { type Href, router, useIsFocused } from "expo-router";
import { type PropsWithChildren, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon, type IconName } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { radius, space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { homeStrings } from "@/constants/strings/home";
import { sessionStrings } from "@/constants/strings/session";
import { useDueCount } from "@/hooks/review/useDueCount";
import { useStrings } from "@/hooks/useStrings";

/** Holds the longest word of any label, so that larger text gives a tile a row of its own. */
const NARROWEST_TILE = 138;

interface TileProps {
  icon: IconName;
  label: string;
  hint: string;
  href: Href;
}

function WayTile({ icon, label, hint, href, children }: PropsWithChildren<TileProps>) {
  const hintId = useId();
  const minWidth = NARROWEST_TILE * Math.min(2, useWindowDimensions().fontScale);
  return (
    <Surface
      aria-label={label}
      aria-describedby={hintId}
      accessibilityHint={hint}
      onPress={() => router.navigate(href)}
      style={[styles.tile, { minWidth }]}
    >
      <Icon name={icon} size={18} tone="bronze" />
      <View>
        <Copy kind="label">{label}</Copy>
        <Copy id={hintId} kind="caption" tone="quiet">
          {children ?? hint}
        </Copy>
      </View>
    </Surface>
  );
}

function ReviewTile() {
  const t = useStrings(homeStrings);
  const count = useDueCount();
  const isFocused = useIsFocused();
  return (
    <WayTile icon="repeat" label={t.review} hint={`${count} ${t.due(count)}`} href="/review">
      <Copy kind="caption" tone={count > 0 ? "text" : "quiet"} testID={isFocused ? "due-count" : undefined}>
        {count}
      </Copy>
      {` ${t.due(count)}`}
    </WayTile>
  );
}

export function WaysIn() {
  const t = useStrings(homeStrings);
  const { modes } = useStrings(sessionStrings);
  const { read } = useStrings(commonStrings);
  return (
    <View style={styles.tiles}>
      <WayTile
        icon="eye"
        label={modes.recognition}
        hint={t.recognitionHint}
        href="/session/setup?mode=recognition"
      />
      <WayTile
        icon="align-right"
        label={modes.guided}
        hint={t.guidedHint}
        href="/session/setup?mode=guided"
      />
      <ReviewTile />
      <WayTile icon="book-open" label={read} hint={t.readHint} href="/read" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: space.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
});
