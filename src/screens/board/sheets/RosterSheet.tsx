import type { ReactElement } from 'react';
import { Divider, List, Sheet } from '../../../components/kit';
import type { PlayerId } from '../../../engine';
import { paragraph } from '../../../engine/messages/phrase';
import type { TileView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { closeSheet, openSheet } from '../../../stores/board';
import { PLAYER_ROW_HEIGHT, PlayerRow } from '../PlayerRow';
import type { PlayerProps } from './types';

interface Props {
  title: string;
  subtitle: string;
  tiles: readonly TileView[];
  onPick: (player: PlayerId) => void;
}

function RosterSheet({ tiles, onPick, ...titles }: Props): ReactElement {
  return (
    <Sheet fill onClose={closeSheet} {...titles}>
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
