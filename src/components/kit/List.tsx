import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

type Props<Item> = LegendListProps<Item> & { extraData?: never } & {
  estimatedItemSize: number;
  ref?: Ref<LegendListRef>;
};

// In a browser Legend List is a plain div, which has no such props.
const ON_A_PHONE = Platform.select({
  native: {
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const,
});

/** Fills its parent and draws only the rows in view. A row answers its first tap even with the keyboard up. */
export function List<Item>(props: Props<Item>): ReactElement {
  return (
    <LegendList
      recycleItems
      drawDistance={props.estimatedItemSize}
      extraData={props.renderItem}
      style={styles.list}
      {...ON_A_PHONE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
