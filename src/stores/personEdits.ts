// The use cases that rename, merge, split and forget a person, and all that follows from them elsewhere.
import { resumeGame } from '../engine';
import { phrase, type Phrase } from '../engine/messages';
import { cleanText, nameKey } from '../engine/names';
import { personNamed, playedBy, unusableName, withoutPerson, type Person } from '../engine/people';
import { services } from '../services';
import { dropAllTraces, saveNow, unsavedChanges } from '../services/storage/saveQueue';
import { useLiveGame, type DatedGame } from './liveGame';
import { addPerson, knownAs, mergeIds, readFigures, refreshPeople, savePerson, usePeople } from './people';
import { useSeating } from './seating';

/** A set-up knows its players by name, so their seats follow a change of names. */
function withSeatsFollowing(changePeople: () => void): void {
  const before = usePeople.getState().directory;
  changePeople();
  useSeating.getState().seating?.seats.forEach((seat, at) => {
    const was = personNamed(before, seat.name);
    const name = was && usePeople.getState().directory.byId.get(was.id)?.name;
    if (name && name !== was.name) useSeating.getState().updateSeat(at, { name });
  });
}

/** Gives the reason when the name is refused. A game keeps the name that it was played under. */
export function renamePerson(person: Person, typed: string): Phrase | null {
  const holder = knownAs(typed) ?? person;
  if (holder.id !== person.id) return phrase('people.nameTaken', { name: holder.name });
  const problem = unusableName(typed);
  const record = { name: cleanText(typed), mergedIds: person.ids.slice(1) };
  if (!problem) withSeatsFollowing(() => savePerson(person.id, record));
  return problem;
}

/** Why these can't be one person, or null. */
export async function mergeProblem(one: Person, other: Person): Promise<Phrase | null> {
  const seats = await readFigures((figures) => Promise.all([one, other].map(figures.seatsOf)));
  if (!seats) return phrase('storage.gamesUnread');
  const games = seats.flat().map(({ gameId }) => gameId);
  const names = [one.name, other.name];
  return new Set(games).size < games.length ? phrase('people.playedTogether', { names }) : null;
}

export function mergePeople(kept: Person, merged: Person): void {
  withSeatsFollowing(() => mergeIds(kept, merged.ids));
}

function deletePerson(person: Person): void {
  withSeatsFollowing(() => person.ids.forEach((id) => savePerson(id, null)));
}

function eraseFromSetUp(person: Person, photoIds: readonly string[]): void {
  const isTheirs = (name: string): boolean => nameKey(name) === nameKey(person.name);
  useSeating.getState().change(({ seats, scan, ...seating }) => ({
    ...seating,
    seats: seats.map((seat) => {
      if (isTheirs(seat.name)) return { ...seat, name: '', photoId: null };
      return photoIds.includes(seat.photoId ?? '') ? { ...seat, photoId: null } : seat;
    }),
    scan: {
      ...scan,
      turns: scan.turns.map((turn) => (isTheirs(turn.formerName) ? { ...turn, formerName: '' } : turn)),
    },
  }));
}

interface Traces {
  photoIds: string[];
  /** By id. */
  games: Map<string, DatedGame>;
  damaged: number;
}

function readTraces(
  person: Person,
  isWanted: (gameId: string) => boolean = () => true,
): Promise<Traces | null> {
  return readFigures(async (figures) => {
    const { repository } = services();
    const waitingAtFirst = unsavedChanges();
    const photoIds = [...new Set((await figures.seatsOf(person)).flatMap(({ photoId }) => photoId ?? []))];
    const traces: Traces = { photoIds, games: new Map(), damaged: 0 };
    for (const { id, playedAt } of await repository.gamesNaming([...person.ids, ...photoIds])) {
      if (!isWanted(id)) continue;
      try {
        traces.games.set(id, { game: resumeGame(await repository.readGame(id)), playedAt });
      } catch {
        traces.damaged += 1;
      }
    }
    for (const { place, key, value } of [...waitingAtFirst, ...unsavedChanges()]) {
      if (place !== 'games' || !isWanted(key)) continue;
      if (value) traces.games.set(key, { game: resumeGame(value.record), playedAt: value.playedAt });
      else traces.games.delete(key);
    }
    return traces;
  });
}

/** Gives these games of a person to a new namesake. Gives how many it moved: a damaged one can't be. */
export async function splitPerson(person: Person, gameIds: readonly string[]): Promise<number> {
  const traces = await readTraces(person, (id) => gameIds.includes(id));
  if (!traces?.games.size) return 0;
  const namesakeId = addPerson(person.name);
  useLiveGame.getState().rewrite(traces.games.values(), (game) => playedBy(game, person, namesakeId));
  await refreshPeople();
  return traces.games.size;
}

/** A game in which their seat went to someone else stops pointing to them, so that no Undo brings them back. */
export async function forgetPerson(person: Person): Promise<void> {
  deletePerson(person);
  const seats = await readFigures((figures) => figures.seatsOf(person));
  const traces = seats && (await readTraces(person, (id) => seats.every(({ gameId }) => gameId !== id)));
  if (traces) useLiveGame.getState().unlinkForgotten(traces.games.values(), person.ids);
}

/**
 * Forgets a person, and takes their name and face out of every game and the set-up, in one write. Gives the number
 * of damaged games, which can't be changed, or null when the games could not be read and nothing was done.
 */
export async function erasePerson(person: Person): Promise<number | null> {
  const traces = await readTraces(person);
  if (!traces) return null;
  const { photoIds, games, damaged } = traces;
  useLiveGame.getState().rewrite(games.values(), (game) => withoutPerson(game, person, photoIds));
  eraseFromSetUp(person, photoIds);
  deletePerson(person);
  dropAllTraces();
  await saveNow();
  await refreshPeople();
  return damaged;
}
