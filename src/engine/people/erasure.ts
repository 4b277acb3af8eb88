// Takes a person's name and face out of a game, and leaves all that happened in it.
import type { Fact } from '../game/facts';
import type { Game } from '../game/history';
import type { GameRecord, PlayerId } from '../game/record';
import { freeSeatName, isNameless, nameKey } from '../names';
import type { Person } from './directory';

interface Naming {
  name: string;
  personId?: string | null;
}

function namelessName({ state }: Game, player: PlayerId): string {
  const otherNames = state.players.filter(({ id }) => id !== player).map(({ name }) => name);
  return freeSeatName(state.chairs.indexOf(player), otherNames);
}

/** The longest name wins, so that "Sam K" is not taken for "Sam". A script with no capitals may have no spaces to go by. */
function withNamesReplaced(text: string, replacements: ReadonlyMap<string, string | null>): string {
  const names = [...replacements.keys()].sort((a, b) => b.length - a.length);
  const anyName = names
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/['‘’ʼ]/g, "['‘’ʼ]"))
    .join('|');
  const byKey = new Map([...replacements].map(([name, standIn]) => [nameKey(name), standIn]));
  const wholeName = new RegExp(`(?<![\\p{Lu}\\p{Ll}\\d])(?:${anyName})(?![\\p{Lu}\\p{Ll}\\d])`, 'giu');
  return text.replace(wholeName, (found) => byKey.get(nameKey(found)) ?? found);
}

/** `photoIds` are their faces, which "Play again" may have left on a seat that someone else took over. */
export function withoutPerson(game: Game, person: Person, photoIds: readonly string[]): GameRecord {
  const { setup, events, draft, state } = game;
  const pointsToThem = (naming: Naming | undefined): boolean => person.ids.includes(naming?.personId ?? '');
  const namesNow: string[] = [];
  const inNotes = new Map<string, string | null>();

  /** A seat that ended up theirs loses its earlier names too, since those may be misspellings of theirs. */
  function unnamed<Named extends Naming>(naming: Named, player: PlayerId): Named {
    const theirs = !isNameless(naming.name) && (pointsToThem(naming) || pointsToThem(state.players[player]));
    const name = theirs ? namelessName(game, player) : naming.name;
    namesNow[player] = name;
    if (!theirs) return naming;
    inNotes.set(naming.name, name).set(person.name, name);
    return { ...naming, name, personId: null };
  }

  function unseen<Seat extends Naming & { photoId: string | null }>(seat: Seat, player: PlayerId): Seat {
    const kept = unnamed(seat, player);
    return kept !== seat || photoIds.includes(seat.photoId ?? '') ? { ...kept, photoId: null } : seat;
  }

  function withoutNaming(fact: Fact): Fact {
    if (fact.kind === 'joined') return { ...fact, newcomer: unseen(fact.newcomer, fact.player) };
    if (fact.kind !== 'renamed') return fact;
    const oldName = namesNow[fact.player] ?? '';
    // A line from format 1 spells out the old name.
    const { literal: _literal, ...renamed } = unnamed(fact, fact.player);
    return oldName === fact.oldName && renamed.name === fact.name ? fact : { ...renamed, oldName };
  }

  const seats = setup.seats.map(unseen);
  const renamed = events.map((event) => ({ ...event, fact: withoutNaming(event.fact) }));
  for (const name of namesNow) inNotes.set(name, null);
  return {
    setup: { ...setup, seats },
    events: renamed.map(({ fact, ...event }) => ({
      ...event,
      fact: fact.kind === 'note' ? { ...fact, text: withNamesReplaced(fact.text, inNotes) } : fact,
    })),
    draft,
  };
}
