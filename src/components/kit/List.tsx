import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

type Props<Item> = LegendListProps<Item> & { estimatedItemSize: number; ref?: Ref<LegendListRef> };

// In a browser Legend List is a plain div, which has no such props.
const ON_A_PHONE = Platform.select({
  native: {
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const,
});

/** In a browser a covered screen has no layout: rows would measure zero, and the list would add them without end. */
function AsleepWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

/** Fills its parent and draws only the rows in view. A row answers its first tap even with the keyboard up. */
export function List<Item>(props: Props<Item>): ReactElement {
  const list = (
    <LegendList
      recycleItems
      drawDistance={props.estimatedItemSize}
      style={styles.list}
      {...ON_A_PHONE}
      {...props}
    />
  );
  return Platform.OS === 'web' ? <AsleepWhenCovered>{list}</AsleepWhenCovered> : list;
}

const styles = StyleSheet.create({ list: { flex: 1 } });
