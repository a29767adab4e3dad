import { FlashList } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Tappable } from "./Tappable";

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onPick: (item: Item) => void;
  empty?: ReactElement;
}

/** A long list in a sheet, of which the learner picks one row. */
export function PickList<Item>({ items, keyOf, renderRow, onPick, empty }: Props<Item>) {
  const borderColor = usePalette().border;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <Tappable onPress={() => onPick(item)} style={[styles.row, { borderColor }]}>
          {renderRow(item)}
        </Tappable>
      )}
    />
  );
}

/** A row's usual content. Children sit at its right. */
export function PickWording({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail: string }>) {
  return (
    <>
      <View style={styles.wording}>
        <Copy kind="label">{title}</Copy>
        {detail ? (
          <Copy kind="detail" tone="quiet">
            {detail}
          </Copy>
        ) : null}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  wording: { flex: 1, gap: 2 },
});
