// Whoever is named in a game is a person: the one of that name, or else a new one.
import type { Command, Game, GameSetup, SeatSetup } from '../engine';
import { cleanText, isNameless, nameKey } from '../engine/names';
import { newId } from '../services/entropy';
import { useGroups } from './groups';
import { addPerson, knownAs, loadPeople, mergeIds, readFigures, savePerson, usePeople } from './people';

/** The id that this name last had in the game. A name that comes back is the same person, as it is after an Undo. */
function formerId(name: string, { setup, events }: Game): string | undefined {
  const later = events.flatMap(({ fact }): Pick<SeatSetup, 'name' | 'personId'>[] => {
    if (fact.kind === 'joined') return [fact.newcomer];
    return fact.kind === 'renamed' ? [fact] : [];
  });
  const last = [...setup.seats, ...later].findLast((naming) => nameKey(naming.name) === nameKey(name));
  return last?.personId ?? undefined;
}

/** Nobody sits twice at one table, so a person who is `seated` already has a namesake. */
function personIdFor(name: string, seated: readonly (string | null)[] = [], former?: string): string | null {
  if (isNameless(cleanText(name))) return null;
  const id = knownAs(name)?.id ?? former ?? newId();
  const ids = usePeople.getState().directory.byId.get(id)?.ids ?? [id];
  return ids.some((own) => seated.includes(own)) ? newId() : id;
}

export function withPeople(setup: GameSetup): GameSetup {
  return { ...setup, seats: setup.seats.map((seat) => ({ ...seat, personId: personIdFor(seat.name) })) };
}

/** A command that names a player also says which person that is. */
export function withPerson(command: Command, game: Game): Command {
  const seatedBut = (player?: number): (string | null)[] =>
    game.state.players.map(({ id, personId }) => (id === player ? null : personId));
  const idFor = (name: string, player?: number): string | null =>
    personIdFor(name, seatedBut(player), formerId(name, game));
  if (command.type === 'rename') return { ...command, personId: idFor(command.name, command.player) };
  if (command.type !== 'join') return command;
  return { ...command, seat: { ...command.seat, personId: idFor(command.seat.name) } };
}

/** For seating a game's players again: under the name that they played by, one who has been renamed would be a stranger. */
export async function withTodaysNames(game: Game): Promise<Game> {
  await loadPeople();
  const { byId } = usePeople.getState().directory;
  const players = game.state.players.map((player) => {
    const { name } = byId.get(player.personId ?? '') ?? player;
    return nameKey(name) === nameKey(player.name) ? player : { ...player, name };
  });
  return { ...game, state: { ...game.state, players } };
}

function namesByPerson(game: Game | null): Map<string, string> {
  return new Map(game?.state.players.flatMap(({ personId, name }) => (personId ? [[personId, name]] : [])));
}

/** Those whose other games are being looked for. An Undo can seat them again meanwhile. */
const leaving = new Set<string>();
/** Those who were known before a move seated them. Taking the move back doesn't forget them. */
const knownBefore = new Set<string>();

/** A misspelled name that has been mended, or a latecomer who was taken back, leaves no person behind. */
async function dropIfInNoGame(id: string): Promise<void> {
  const person = usePeople.getState().directory.byId.get(id);
  const inGroups = [...useGroups.getState().groups.values()].flatMap(({ memberIds }) => memberIds);
  if (!person || knownBefore.has(id) || person.ids.some((own) => inGroups.includes(own))) return;
  leaving.add(id);
  const seats = await readFigures((figures) => figures.seatsOf(person));
  if (leaving.delete(id) && seats?.length === 0) savePerson(person.id, null);
}

/**
 * Remembers whoever a move has named; with no game `before`, all who were named at the start.
 * Gives the ids of the forgotten people whom the move has unseated.
 */
export async function rememberPlayers(game: Game, before: Game | null): Promise<string[]> {
  if (game.state.players === before?.state.players) return [];
  const [now, earlier] = [namesByPerson(game), namesByPerson(before)];
  const arrivals = [...now].filter(([id]) => !earlier.has(id));
  const departures = [...earlier.keys()].filter((id) => !now.has(id));
  if (arrivals.length + departures.length === 0) return [];

  // Until people have been read, a name that is known gets a new id like any other.
  const unread = !usePeople.getState().loaded;
  if (unread) await loadPeople();
  if (!usePeople.getState().loaded) return [];
  for (const [id, name] of arrivals) {
    const isBack = leaving.delete(id);
    if (usePeople.getState().directory.byId.has(id)) {
      if (before && !isBack) knownBefore.add(id);
      continue;
    }
    const known = unread ? knownAs(name) : undefined;
    if (known && !known.ids.some((own) => now.has(own))) mergeIds(known, [id]);
    else addPerson(name, id);
  }
  const forgotten = departures.filter((id) => !usePeople.getState().directory.byId.has(id));
  for (const id of departures) void dropIfInNoGame(id);
  return forgotten;
}
