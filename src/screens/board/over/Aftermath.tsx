import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { List, Segmented, Text, useIdleTurn } from '../../../components/kit';
import { recapOf, type BoardView, type Game, type TileView } from '../../../engine';
import { momentsOf, type Moment } from '../../../engine/moments';
import { t } from '../../../services/words';
import { openSheet } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors, contentColumn, goldRim, GUTTER, radius, space } from '../../../theme';
import { PLAYER_ROW_HEIGHT, PlayerRow } from '../PlayerRow';
import { Moments } from './Moments';
import { recapLines, RecapRow, type RecapLine } from './RecapRow';

const PAGES = ['moments', 'roles', 'story'] as const;

type Item = { moments: Moment[] } | { tile: TileView; won: boolean } | RecapLine;

interface Props {
  game: Game;
  board: BoardView;
  /** False leaves out the pages. */
  told: boolean;
  children: ReactNode;
}

function keyOf(item: Item): string {
  if ('moments' in item) return 'moments';
  return 'tile' in item ? String(item.tile.id) : `${item.chapter.phase}/${item.chapter.round}/${item.place}`;
}

function Entry({ item }: { item: Item }): ReactElement {
  if ('moments' in item) return <Moments {...item} />;
  if (!('tile' in item)) return <RecapRow {...item} />;
  return (
    <View style={styles.player}>
      <PlayerRow {...item} onPress={() => openSheet({ kind: 'player', player: item.tile.id })} />
    </View>
  );
}

/** The game's moments, every role, or its story night by night, under its children. */
export function Aftermath({ game, board: { tiles, ending }, told, children }: Props): ReactElement {
  const style = useSettings(({ scriptStyle }) => scriptStyle);
  const moments = useMemo(() => (told ? momentsOf(game) : []), [game, told]);
  const pages = PAGES.slice(moments.length > 0 ? 0 : 1);
  const [chosen, choose] = useState<(typeof PAGES)[number]>('moments');
  const page = pages.includes(chosen) ? chosen : 'roles';
  const storyDue = useIdleTurn(told) || page === 'story';
  const story = useMemo(() => (storyDue ? recapLines(recapOf(game, style)) : []), [game, style, storyDue]);
  const items = useMemo((): Item[] => {
    if (!told || !ending) return [];
    if (page === 'moments') return [{ moments }];
    if (page === 'story') return story;
    return tiles.map((tile) => ({ tile, won: ending.wins.some(({ players }) => players.includes(tile.id)) }));
  }, [tiles, ending, told, page, moments, story]);
  if (!told) {
    return (
      <ScrollView indicatorStyle="white" tabIndex={0} contentContainerStyle={[styles.column, styles.header]}>
        {children}
      </ScrollView>
    );
  }
  return (
    <List
      data={items}
      keyExtractor={keyOf}
      getItemType={() => page}
      renderItem={({ item }) => (
        <View style={styles.column}>
          <Entry item={item} />
        </View>
      )}
      estimatedItemSize={PLAYER_ROW_HEIGHT + space.sm}
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          {children}
          <Segmented
            label={t('over.pages')}
            hideLabel
            options={pages.map((value) => ({ value, label: t(`over.page.${value}`) }))}
            value={page}
            onChange={choose}
          />
        </View>
      }
      ListEmptyComponent={<Text center>{t('over.emptyStory')}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, marginHorizontal: 'auto', paddingHorizontal: GUTTER },
  header: { gap: space.md, paddingBottom: space.sm },
  player: {
    ...goldRim,
    marginBottom: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});
