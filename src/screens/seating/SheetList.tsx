import { type LegendListRef } from '@legendapp/list/react-native';
import { use, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, List, Preloaded } from '../../components/kit';
import { space } from '../../theme';

export const SHEET_ROW_HEIGHT = 52;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item, at: number) => string;
  renderRow: (item: Item, at: number) => ReactElement;
  footer?: ReactElement | null;
}

/** The rows of a full-height sheet. Only those in view are drawn, and a new last row scrolls into view. */
export function SheetList<Item>({ items, keyOf, renderRow, footer }: Props<Item>): ReactElement {
  const list = useRef<LegendListRef>(null);
  const preloaded = use(Preloaded);
  const countSeen = useRef(Infinity);

  useEffect(() => {
    if (preloaded) return;
    if (items.length > countSeen.current) void list.current?.scrollToEnd({ animated: false });
    countSeen.current = items.length;
  }, [items.length, preloaded]);

  return (
    <List
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={footer}
      estimatedItemSize={SHEET_ROW_HEIGHT}
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  // A pressed row lights up a little past its words, and the list would clip that.
  list: { flex: 1, marginHorizontal: -space.sm },
  rows: { paddingHorizontal: space.sm },
});
