// What is held up for one player to see. A face is made from a signal alone, so it can say no more than that.
import { roleOf } from '../../data/catalog';
import { EMBLEMS } from '../../data/emblems';
import type { Role, Team } from '../../data/types';
import { openContext, roleContext, type GameSnapshot } from '../game/context';
import { takenOffer, unfinished } from '../game/drafting';
import type { Identity } from '../game/facts';
import { openPrompt } from '../game/flow';
import type { Game } from '../game/history';
import { playerOf } from '../game/players';
import { nextCall } from '../game/prompts/call';
import type { PlayerId } from '../game/record';
import type { PointingTopic } from '../game/signals';
import { cardOf } from '../game/state';
import { paragraph, phrase, type Phrase } from '../messages/phrase';
import type { BoardView, SignalView } from './types';
import { viewFor } from './viewFor';

export interface ShownPlayer {
  name: string;
  seat: number;
  role?: Role;
}

export type ShownFace = { lead: Phrase; detail?: Phrase } & (
  | { kind: 'answer'; icon: string; title: Phrase }
  | { kind: 'own'; name: string; role: Role; team: Team }
  | { kind: 'numbers'; left: number; right: number }
  | { kind: 'players'; icon?: string; players: ShownPlayer[] }
);

export interface Showing {
  /** For the moderator, before and after the hold. */
  cover: Phrase;
  face: ShownFace;
}

const MOST_ON_A_CARD = 6;

const POINTING_EMBLEMS: Record<PointingTopic, string> = {
  attacked: EMBLEMS.attack,
  packVictims: EMBLEMS.attack,
  wolves: EMBLEMS.werewolves,
  oneWolf: EMBLEMS.werewolves,
  seer: EMBLEMS.sighting,
  checked: EMBLEMS.sighting,
  villagers: EMBLEMS.village,
  specialVillagers: EMBLEMS.village,
};

const PRETENCE: Showing = {
  cover: phrase('show.cover'),
  face: { kind: 'answer', lead: phrase('show.tonight'), icon: EMBLEMS.moon, title: phrase('show.nothing') },
};

/** As few cards as hold them all, evenly filled. */
function onCards(players: ShownPlayer[]): ShownPlayer[][] {
  const cards = Math.max(1, Math.ceil(players.length / MOST_ON_A_CARD));
  const startOf = (card: number): number => Math.ceil((card * players.length) / cards);
  return Array.from({ length: cards }, (_, card) => players.slice(startOf(card), startOf(card + 1)));
}

function ownFace({ roles }: GameSnapshot, name: string, identity: Identity, lead: Phrase): ShownFace {
  const role = roleOf(roles, identity.roleId);
  const gained = identity.gained.map((id) => roleOf(roles, id));
  const changes = [
    ...(identity.wolf && !role.wolf ? [phrase('show.turnedWolf')] : []),
    ...(gained.length > 0 ? [phrase('show.gained', { roles: gained })] : []),
  ];
  const detail = changes.length > 0 ? paragraph(changes) : undefined;
  return { kind: 'own', lead, name, role, team: identity.team, detail };
}

function facesOf(game: GameSnapshot, { to, signal }: SignalView): ShownFace[] {
  const nameOf = (id: PlayerId): string => playerOf(game, id).name;
  const shown = (id: PlayerId): ShownPlayer => ({
    name: nameOf(id),
    seat: game.state.chairs.indexOf(id) + 1,
  });
  const name = nameOf(to);
  const youAre = (identity: Identity): ShownFace =>
    ownFace(game, name, identity, phrase('show.youAreNow', { name }));

  switch (signal.kind) {
    case 'yesOrNo': {
      const answer = signal.yes ? 'yes' : 'no';
      const lead: Phrase = { key: `show.ask.${signal.topic}`, args: { names: signal.about.map(nameOf) } };
      // One drawing turned over, so that both give the same light.
      const icon = signal.yes ? 'thumb-up' : 'thumb-down';
      return [{ kind: 'answer', lead, icon, title: phrase(`show.${answer}`) }];
    }
    case 'role': {
      const role = roleOf(game.roles, signal.roleId);
      if (signal.about === to) return [youAre({ ...cardOf(role), gained: [] })];
      const lead = phrase('show.cardOf', { name: nameOf(signal.about) });
      return [{ kind: 'answer', lead, icon: role.icon, title: phrase('grammar.role', { role }) }];
    }
    case 'everyRole': {
      const all = signal.cards.map((card) => ({
        ...shown(card.player),
        role: roleOf(game.roles, card.roleId),
      }));
      return onCards(all).map((players, card, cards) => ({
        kind: 'players',
        lead: phrase('show.everyRole'),
        players,
        detail: phrase(card === cards.length - 1 ? 'signal.theRest' : 'show.moreToCome'),
      }));
    }
    case 'players':
      return onCards(signal.players.map(shown)).map((players, card, cards) => ({
        kind: 'players',
        lead: phrase(`show.pointed.${signal.topic}`),
        icon: POINTING_EMBLEMS[signal.topic],
        players,
        detail: card === cards.length - 1 ? undefined : phrase('show.moreToCome'),
      }));
    case 'numbers': {
      const { left, right } = signal;
      const detail = phrase('show.leftEnds', { name: nameOf(signal.lastOnLeft) });
      return [{ kind: 'numbers', lead: phrase('show.wolvesByHalf'), left, right, detail }];
    }
    case 'side': {
      const title = phrase(`show.${signal.side}`);
      return [{ kind: 'answer', lead: phrase('show.whereIsSeer'), icon: `arrow-${signal.side}-bold`, title }];
    }
    case 'noAnswer':
      return [
        {
          kind: 'answer',
          lead: phrase('signal.noAnswer'),
          icon: EMBLEMS.grave,
          title: phrase('show.noAnswer'),
        },
      ];
    case 'youAre':
      return [youAre(signal.identity)];
    case 'follow': {
      const players = [shown(signal.leader)];
      return [{ kind: 'players', lead: phrase('show.follow', { name }), icon: EMBLEMS.hand, players }];
    }
    // The whole table is to hear it.
    case 'noise':
      return [];
  }
}

/** What the open call would have shown after these taps, had its role been able to act. */
function signalsIfAble(game: Game): SignalView[] {
  const scratch = openContext(game);
  const prompt = openPrompt(scratch);
  const called = nextCall(scratch);
  if (!prompt || !called || prompt.step.chooser === null) return [];
  const { call, role } = called;
  const actor = roleContext(scratch, prompt.step.chooser, role);
  const taken = unfinished(scratch, prompt, game.draft) ? undefined : takenOffer(prompt, game.draft);
  call.show?.(actor);
  call.choices?.find(({ id }) => id === taken?.id)?.act(actor, game.draft.players);
  return scratch.recorded.flatMap(({ fact }) =>
    fact.kind === 'told' ? { to: fact.player, signal: fact.signal } : [],
  );
}

/**
 * What the open step has to show, in turn. The table can hear taps and see the light, so a step that only
 * might have had something to show gets as many blank cards.
 */
export function showingsFor(game: Game, viewer: BoardView['viewer']): Showing[] {
  const { prompt, tiles } = viewFor(game, 'moderator');
  const mayTap = prompt?.kind === 'nightfall' && openPrompt(openContext(game))?.script().cover !== undefined;
  if (!prompt || (viewer === 'table' && !mayTap)) return [];
  if (prompt.signals.length === 0) {
    if (prompt.kind !== 'call') return mayTap ? [PRETENCE] : [];
    return signalsIfAble(game).flatMap((signal) => facesOf(game, signal).map(() => PRETENCE));
  }
  return prompt.signals.flatMap((signal) => {
    const cover = tiles.some(({ id, awake }) => awake && id === signal.to)
      ? PRETENCE.cover
      : phrase('gesture.tap', { player: playerOf(game, signal.to).name });
    return facesOf(game, signal).map((face) => ({ cover, face }));
  });
}

/** A player's card as they know it. Null until a roll call has found it. */
export function ownCardOf(game: Game, player: PlayerId): Showing | null {
  const { identity } = viewFor(game, { player });
  const { name } = playerOf(game, player);
  return (
    identity && {
      cover: phrase('show.coverFor', { name }),
      face: ownFace(game, name, identity, phrase('show.yourCard', { name })),
    }
  );
}
