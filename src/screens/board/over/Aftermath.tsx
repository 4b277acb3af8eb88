import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Segmented, Text } from '../../../components/kit';
import { recapOf } from '../../../engine';
import type { TileView } from '../../../engine/view/types';
import { t } from '../../../services/words';
import { openSheet } from '../../../stores/board';
import { colors, goldRim, radius, space } from '../../../theme';
import { PLAYER_ROW_HEIGHT, PlayerRow } from '../PlayerRow';
import type { GameProps } from '../sheets/types';
import { recapLines, RecapRow, type RecapLine } from './RecapRow';

const PAGES = ['roles', 'recap'] as const;

type Item = { tile: TileView; won: boolean } | RecapLine;

/** Every role, or the game told night by night, under its children. */
export function Aftermath({
  game,
  board: { tiles, ending },
  children,
}: GameProps & { children: ReactNode }): ReactElement {
  const [page, setPage] = useState<(typeof PAGES)[number]>('roles');
  const items = useMemo((): Item[] => {
    if (!ending) return [];
    if (page === 'recap') return recapLines(recapOf(game));
    return tiles.map((tile) => ({ tile, won: ending.wins.some(({ players }) => players.includes(tile.id)) }));
  }, [game, tiles, ending, page]);
  return (
    <List
      data={items}
      keyExtractor={(item) =>
        'tile' in item ? String(item.tile.id) : `${item.chapter.phase}/${item.chapter.round}/${item.place}`
      }
      renderItem={({ item }) => ('tile' in item ? <Player {...item} /> : <RecapRow {...item} />)}
      estimatedItemSize={PLAYER_ROW_HEIGHT + space.sm}

      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {ending && (
            <Segmented
              label={t('board.afterwards')}
              hideLabel
              options={PAGES.map((value) => ({ value, label: t(`board.page.${value}`) }))}
              value={page}
              onChange={setPage}
            />
          )}
        </View>
      }
      ListEmptyComponent={ending && <Text center>{t('board.emptyRecap')}</Text>}
    />
  );
}

function Player({ tile, won }: { tile: TileView; won: boolean }): ReactElement {
  return (
    <View style={styles.player}>
      <PlayerRow tile={tile} won={won} onPress={() => openSheet({ kind: 'player', player: tile.id })} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  player: {
    ...goldRim,
    marginBottom: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});
