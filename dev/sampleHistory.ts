import { inRowsOf } from '../src/engine/lists';
import type { Change, SavedGame } from '../src/services/storage/types';

const HOUR_MS = 3_600_000;
const GROUP_SIZE = 20;

const personId = (number: number): string => `sample-person-${number}`;
const personName = (number: number): string => `Guest ${number + 1}`;

function copyOf({ record, summary }: SavedGame, at: number, group: readonly number[]): Change {
  const id = `sample-game-${at}`;
  const startedAt = new Date(Date.now() - (at + 1) * HOUR_MS).toISOString();

  function named<Seat>(seat: Seat, place: number): Seat {
    const number = place < group.length ? group[(place + (at % 23)) % group.length] : undefined;
    return number === undefined ? seat : { ...seat, name: personName(number), personId: personId(number) };
  }

  const setup = { ...record.setup, id, startedAt, seats: record.setup.seats.map(named) };
  const players = summary.players.map((player) => named(player, player.id));
  return {
    place: 'games',
    key: id,
    value: { record: { ...record, setup }, summary: { ...summary, players }, playedAt: startedAt },
  };
}

/** Copies of these games, an hour apart, played in turn by the groups that so many people make. */
export function sampleHistory(games: readonly SavedGame[], count: number, people: number): Change[] {
  const numbers = [...Array(people).keys()];
  const groups = inRowsOf(GROUP_SIZE, numbers);
  return [
    ...numbers.map((at): Change => ({
      place: 'people',
      key: personId(at),
      value: { name: personName(at), mergedIds: [] },
    })),
    ...groups.map((members, at): Change => ({
      place: 'groups',
      key: `sample-group-${at}`,
      value: { name: `Club ${at + 1}`, memberIds: members.map(personId) },
    })),
    ...Array.from({ length: count }, (_, at) =>
      copyOf(games[at % games.length]!, at, groups[at % groups.length] ?? []),
    ),
  ];
}
