import { ownCardOf } from '../../../engine';
import type { BoardSheet } from '../../../stores/board';
import type { SheetProps } from './types';

function sheetsAfter(sheet: SheetProps): BoardSheet[] {
  switch (sheet.kind) {
    case 'menu':
      return [{ kind: 'whosWho' }, { kind: 'log' }, { kind: 'chairs', player: null }];
    case 'clock':
      return [{ kind: 'townSquare' }];
    case 'player': {
      const { game, board, player } = sheet;
      const own = ownCardOf(game, player);
      const kinds = board.viewer === 'moderator' ? (['changeRole', 'swapRoles'] as const) : [];
      return [
        ...(own ? [{ kind: 'showCard' as const, showings: [own] }] : []),
        ...[...kinds, 'rename' as const].map((kind) => ({ kind, player })),
      ];
    }
    default:
      return [];
  }
}

/** What is preloaded while a sheet is open. The bare board preloads nothing, as every move would redraw it. */
export function likelyNext(sheet: SheetProps): SheetProps[] {
  return sheetsAfter(sheet).map((next) => ({ ...next, game: sheet.game, board: sheet.board }));
}
