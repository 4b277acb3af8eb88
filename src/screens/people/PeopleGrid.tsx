import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../components/cards';
import { List, Pill, Row, SearchBox, Text, useLatestHandler, useSize } from '../../components/kit';
import { readableSpread } from '../../components/roles';
import { inRowsOf } from '../../engine/lists';
import { searchPeople, type Person } from '../../engine/people';
import { t } from '../../services/words';
import { space } from '../../theme';
import { PersonTile, tileHeight } from './PersonTile';

interface Props {
  people: readonly Person[];
  /** Another one begins at the top, with no search. */
  listing?: string | null;
  /** Those whom a search can find, if they are more than `people`. */
  searched?: readonly Person[];
  /** The ids of those who are ticked, where tiles are boxes to tick. */
  ticked?: ReadonlySet<string>;
  onPress: (person: Person) => void;
  /** Offers to add whoever was searched for in vain. */
  onAdd?: (name: string) => void;
  /** Goes under the tiles, or over them when they run far out of view. */
  children?: ReactNode;
}

const SCREENFUL = 20;

/** People as tiles, with a search when they are many. It fills its parent, and draws only the rows in view. */
export function PeopleGrid({
  people,
  listing,
  searched = people,
  ticked,
  onPress,
  onAdd,
  children,
}: Props): ReactElement {
  const [size, measured] = useSize();
  const [search, setSearch] = useState({ listing, query: '' });
  const setQuery = (query: string): void => setSearch({ listing, query });
  if (search.listing !== listing) setQuery('');
  const { query } = search;
  const list = useRef<LegendListRef>(null);
  useLayoutEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [listing]);
  const press = useLatestHandler(onPress);
  const { columns, width } = readableSpread(size?.width ?? 0);
  const rowHeight = tileHeight(width) + CARD_GAP;
  const rows = useMemo(() => {
    const shown = query === '' ? people : searchPeople(searched, query);
    return inRowsOf(columns, shown);
  }, [people, searched, query, columns]);

  function add(): void {
    onAdd?.(query);
    setQuery('');
  }

  const extras = query === '' && children ? <View style={styles.extras}>{children}</View> : null;
  return (
    <>
      {(searched.length > SCREENFUL || query !== '') && (
        <SearchBox label={t('people.search')} value={query} onChangeText={setQuery} />
      )}
      {query !== '' && rows.length === 0 && (
        <View style={styles.noMatch}>
          <Text center>{t('people.noMatch')}</Text>
          {onAdd && <Pill icon="account-plus" label={t('people.add')} onPress={add} />}
        </View>
      )}
      <View {...measured} style={styles.grid}>
        {size && (
          <List
            key={width}
            ref={list}
            data={rows}
            keyExtractor={(_, row) => String(row)}
            renderItem={({ item }) => (
              <Row gap={CARD_GAP} style={styles.row}>
                {item.map((person, column) => (
                  <PersonTile
                    key={column}
                    person={person}
                    width={width}
                    ticked={ticked?.has(person.id)}
                    onPress={press}
                  />
                ))}
              </Row>
            )}
            ListHeaderComponent={people.length > SCREENFUL ? extras : null}
            ListFooterComponent={people.length > SCREENFUL ? null : extras}
            estimatedItemSize={rowHeight}
            getFixedItemSize={() => rowHeight}
            // A browser's scroll bar would take its room from the last column.
            showsVerticalScrollIndicator={false}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { paddingBottom: CARD_GAP },
  extras: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  noMatch: { alignItems: 'center', gap: space.md, paddingTop: space.lg },
});
