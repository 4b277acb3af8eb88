// A finished game, read for what truly happened: each fact with the cards as they were, corrections allowed for.
import { roleOf, VILLAGER_ID } from '../../data/catalog';
import type { Role, Team } from '../../data/types';
import type { Fact, FactOf } from '../game/facts';
import { standingEvents, type Game } from '../game/history';
import { playerOf } from '../game/players';
import type { PlayerId } from '../game/record';
import { cardOf } from '../game/state';
import { dayTick, roundOf } from '../game/time';
import { phrase, type Phrase } from '../messages/phrase';

export interface Moment {
  icon: string;
  /** "Grace saved Noah twice" */
  title: Phrase;
  /** "Nights 1 and 3" */
  detail: Phrase;
  /** Everyone whom it rests on. */
  about: PlayerId[];
  /** How much a table would enjoy it, from 0 to about 100. */
  appeal: number;
}

/** A player as they stood at one time. */
export interface Character {
  id: PlayerId;
  name: string;
  role: Role;
  team: Team;
  wolf: boolean;
}

interface AnyScene {
  fact: Fact;
  tick: number;
  /** As they stood just before the fact. */
  who(id: PlayerId): Character;
}

export type Scene<Kind extends Fact['kind']> = Omit<AnyScene, 'fact'> & { fact: FactOf<Kind> };

export interface DeathScene extends Scene<'died'> {
  victim: Character;
  /** Whose card did it. */
  killer: Character | null;
}

export interface Chronicle {
  game: Game;
  scenes<Kind extends Fact['kind']>(...kinds: Kind[]): Scene<Kind>[];
  /** Those that stand, in order. Going home is none. */
  deaths: DeathScene[];
  deathOf(id: PlayerId): DeathScene | undefined;
  asDealt: Character[];
  atTheEnd: Character[];
  won(id: PlayerId): boolean;
  /** False for a player whose cards, after a correction, can't be followed through the game. */
  isSure(id: PlayerId): boolean;
}

export type Finder = (chronicle: Chronicle) => Moment[];

export function timeOf({ tick }: { tick: number }): { phase: 'day' | 'night'; round: number } {
  const round = roundOf(tick);
  return { phase: tick === dayTick(round) ? 'day' : 'night', round };
}

/** "Night 2" */
export function when(event: { tick: number }): Phrase {
  const { phase, round } = timeOf(event);
  return phrase(`phase.${phase}`, { count: round });
}

/** The player whose card the fact is the work of. */
function actorOf(fact: Fact): PlayerId | null {
  if (fact.kind === 'told') return fact.player;
  if (fact.kind === 'died') return fact.death.cause.by;
  return 'cause' in fact ? fact.cause.by : null;
}

export function chronicleOf(game: Game): Chronicle {
  const { roles, state } = game;
  const standing = new Set(standingEvents(game.events).map(({ seq }) => seq));
  const lastCorrected = new Map(
    game.events.flatMap(({ fact, seq }) => (fact.kind === 'corrected' ? [[fact.player, seq] as const] : [])),
  );
  const asDealt = state.players.map(({ id, name, dealtRoleId }): Character => {
    const role = roleOf(roles, dealtRoleId ?? VILLAGER_ID);
    return { ...cardOf(role), id, name, role };
  });

  const byKind: Partial<Record<Fact['kind'], (AnyScene & { seq: number })[]>> = {};
  const deaths: DeathScene[] = [];
  let latest = asDealt;
  for (const { fact, seq, round, phase } of game.events) {
    const cast = latest;
    const who = (id: PlayerId): Character => cast[id] as Character;
    const actor = actorOf(fact);
    const takenBack = !standing.has(seq) || (actor !== null && (lastCorrected.get(actor) ?? -1) > seq);
    // A death that the table has heard can outlast the card that caused it.
    if (
      fact.kind === 'died' &&
      fact.life === 'dead' &&
      playerOf(game, fact.player).death?.id === fact.death.id
    ) {
      const killer = actor === null || takenBack ? null : who(actor);
      deaths.push({ fact, tick: fact.death.tick, who, victim: who(fact.player), killer });
    }
    if (takenBack) continue;
    (byKind[fact.kind] ??= []).push({ fact, seq, tick: dayTick(round) - Number(phase !== 'day'), who });
    if (fact.kind === 'converted') {
      const { to } = fact.conversion;
      const changed = {
        ...who(fact.player),
        ...to,
        ...('roleId' in to && { role: roleOf(roles, to.roleId) }),
      };
      latest = cast.map((character) => (character.id === changed.id ? changed : character));
    }
  }

  return {
    game,
    scenes: <Kind extends Fact['kind']>(...kinds: Kind[]) =>
      kinds
        .flatMap((kind) => byKind[kind] ?? [])
        .sort((a, b) => a.seq - b.seq) as AnyScene[] as Scene<Kind>[],
    deaths,
    deathOf: (id) => deaths.find(({ victim }) => victim.id === id),
    asDealt,
    atTheEnd: latest,
    won: (id) => [...(state.wins ?? []), ...state.banked].some(({ players }) => players.includes(id)),
    isSure(id) {
      const { dealtRoleId, roleId, team, wolf } = playerOf(game, id);
      const followed = latest[id];
      return (
        dealtRoleId !== null &&
        followed?.role.id === roleId &&
        followed.team === team &&
        followed.wolf === wolf
      );
    },
  };
}
