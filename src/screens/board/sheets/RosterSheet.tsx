import type { ReactElement } from 'react';
import { Divider, List, Sheet } from '../../../components/kit';
import type { PlayerId, TileView } from '../../../engine';
import { paragraph } from '../../../engine/messages';
import { t, words } from '../../../services/words';
import { act, closeSheet, closeSheets, openSheet } from '../../../stores/board';
import { PLAYER_ROW_HEIGHT, PlayerRow } from '../PlayerRow';
import type { PlayerProps } from './types';

interface Props {
  title: string;
  subtitle: string;
  tiles: readonly TileView[];
  onPick: (player: PlayerId) => void;
  onClose?: () => void;
}

export function RosterSheet({ tiles, onPick, onClose = closeSheet, ...titles }: Props): ReactElement {
  return (
    <Sheet fill onClose={onClose} {...titles}>
      <List
        data={tiles}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <PlayerRow
            tile={item}
            note={words(paragraph(item.badges.map(({ explanation }) => explanation)))}
            onPress={() => onPick(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        estimatedItemSize={PLAYER_ROW_HEIGHT}
      />
    </Sheet>
  );
}

export function WhosWhoSheet({ tiles }: Pick<Props, 'tiles'>): ReactElement {
  return (
    <RosterSheet
      title={t('board.whosWho')}
      subtitle={t('board.tapForMore')}
      tiles={tiles}
      onPick={(player) => openSheet({ kind: 'player', player })}
    />
  );
}

export function SwapSheet({ board, tile: { id, name } }: PlayerProps): ReactElement {
  return (
    <RosterSheet
      title={t('board.swapRoles')}
      subtitle={t('board.mixedUpWith', { name })}
      tiles={board.tiles.filter((tile) => tile.id !== id)}
      onPick={(other) =>
        openSheet({ kind: 'correction', correction: { type: 'swapRoles', player: id, other } })
      }
    />
  );
}

/** Asks who is moving, unless that is known, and then whose chair they take. */
export function ChairsSheet({
  tiles,
  player,
}: Pick<Props, 'tiles'> & { player: PlayerId | null }): ReactElement {
  const mover = tiles.find(({ id }) => id === player);

  function pick(other: PlayerId): void {
    if (!mover) return openSheet({ kind: 'chairs', player: other });
    closeSheets();
    act({ type: 'changeChairs', player: mover.id, other });
  }

  return (
    <RosterSheet
      key={player}
      title={t('chairs.title')}
      subtitle={mover ? t('chairs.withWhom', { name: mover.name }) : t('chairs.who')}
      tiles={tiles.filter((tile) => tile !== mover)}
      onPick={pick}
    />
  );
}
