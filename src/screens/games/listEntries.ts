import { groupedBy } from '../../engine/lists';
import { eveningOf } from '../../services/dates';
import type { GameListing } from '../../services/storage/types';

/** A row of the Game tab. An evening's key is the ISO time at which it began. */
export type Entry =
  | { kind: 'people' | 'inProgress' | 'past' | 'evening'; key: string }
  | { kind: 'game'; key: string; game: GameListing };

function gameEntry(game: GameListing): Entry {
  return { kind: 'game', key: game.id, game };
}

function partIf(isShown: boolean, kind: 'people' | 'inProgress' | 'past'): Entry[] {
  return isShown ? [{ kind, key: kind }] : [];
}

function byEvening(games: readonly GameListing[]): Entry[] {
  return groupedBy(games, ({ startedAt }) => eveningOf(startedAt)).flatMap((played): Entry[] => [
    { kind: 'evening', key: eveningOf(played[0].startedAt) },
    ...played.map(gameEntry),
  ]);
}

export function entriesOf(
  games: readonly GameListing[],
  { settingUp, anyPeople }: { settingUp: boolean; anyPeople: boolean },
): Entry[] {
  const unfinished = games.filter((game) => game.phase !== 'over');
  const finished = games.filter((game) => game.phase === 'over');
  return [
    ...partIf(anyPeople, 'people'),
    ...partIf(settingUp || unfinished.length > 0, 'inProgress'),
    ...unfinished.map(gameEntry),
    ...partIf(finished.length > 0, 'past'),
    ...byEvening(finished),
  ];
}
