import type { PropsWithChildren, ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { GUTTER, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Tappable } from "./Tappable";

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty?: ReactElement;
}

/** A long list in a sheet, of which the learner picks one row. FlatList draws a first screenful in one pass. */
export function PickList<Item>({ items, keyOf, renderRow, empty }: Props<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={11}
      windowSize={5}
      ListEmptyComponent={empty}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

export function PickRow({
  title,
  onPress,
  children,
}: PropsWithChildren<{ title: string; onPress: () => void }>) {
  return (
    <Tappable onPress={onPress} style={[styles.row, { borderColor: usePalette().border }]}>
      <Copy kind="label">{title}</Copy>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
