import type { ReactElement } from 'react';
import { Divider, List, Sheet } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { closeSheet, openSheet } from '../../../stores/board';
import { PLAYER_ROW_HEIGHT, PlayerRow } from '../PlayerRow';
import type { PlayerProps } from './types';

interface Props {
  title: string;
  subtitle: string;
  tiles: readonly TileView[];
  onPick: (seat: number) => void;
}

function RosterSheet({ tiles, onPick, ...titles }: Props): ReactElement {
  return (
    <Sheet fill onClose={closeSheet} {...titles}>
      <List
        data={tiles}
        keyExtractor={({ seat }) => String(seat)}
        renderItem={({ item }) => (
          <PlayerRow
            tile={item}
            note={item.badges.map(({ label, explanation }) => explanation || label).join(' ')}
            onPress={() => onPick(item.seat)}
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
      title="Who’s who"
      subtitle="Tap a player for more"
      tiles={tiles}
      onPick={(seat) => openSheet({ kind: 'player', seat })}
    />
  );
}

export function SwapSheet({ board, tile: { seat, name } }: PlayerProps): ReactElement {
  return (
    <RosterSheet
      title="Swap roles"
      subtitle={`Who was mixed up with ${name}?`}
      tiles={board.tiles.filter((tile) => tile.seat !== seat)}
      onPick={(other) => openSheet({ kind: 'ruling', ruling: { type: 'swapRoles', seat, other } })}
    />
  );
}
