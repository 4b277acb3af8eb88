// A ledger played through from one deal, so that the rules can be asked about any moment of it.
import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import { contextOf, isOwn, openContext, type GameContext, type GameSnapshot } from '../context';
import { evolve, withChair } from '../evolve';
import type { CardCause, Fact, Task, Win } from '../facts';
import { listeners } from '../listeners';
import { isAlive, playerOf } from '../players';
import type { Call, Choice } from '../powers';
import { defenderOf } from '../resolver';
import { cardOf, initialState, newPlayer, type GameState } from '../state';
import { now } from '../time';
import { needsCard } from './effects';
import type { Entry } from './ledger';

/** Each player's card, by id. Null where a roll call has yet to find it. */
export type Deal = readonly (string | null)[];

export interface Timeline extends GameSnapshot {
  state: GameState;
}

export function startTimeline({ setup, roles, rulebook, state }: GameSnapshot, deal: Deal): Timeline {
  // Latecomers wait without a chair, since a swap can hand them what a card did before they came.
  const players = state.players.map((player) => {
    const roleId = deal[player.id] ?? null;
    return newPlayer(player.id, { ...player, roleId }, cardOf(roleOf(roles, roleId ?? VILLAGER_ID)));
  });
  // Counting on from today keeps the ids of what only might have been apart from the real ones.
  return { setup, roles, rulebook, state: { ...initialState(setup, roles), players, count: state.count } };
}

export function isSetAside({ rulebook }: GameSnapshot, { fact, cardOut }: Entry): boolean {
  return cardOut !== undefined && needsCard(rulebook, fact);
}

function nextState(line: Timeline, fact: Fact): GameState {
  const { state } = line;
  switch (fact.kind) {
    case 'dealt':
      return state;
    case 'joined':
      return { ...state, chairs: withChair(state, fact) };
    case 'corrected': {
      const role = roleOf(line.roles, playerOf(line, fact.player).dealtRoleId ?? VILLAGER_ID);
      return evolve(state, { ...fact, card: cardOf(role) });
    }
    case 'died':
      return evolve(state, { ...fact, death: { ...fact.death, team: playerOf(line, fact.player).team } });
    case 'stage': {
      const next = evolve(state, fact);
      const tick = now({ ...line, state: next });
      return {
        ...next,
        marks: next.marks.filter(({ until }) => until === null || until >= tick),
        unheard: [],
      };
    }
    default:
      return evolve(state, fact);
  }
}

export function extend(line: Timeline, fact: Fact): void {
  line.state = nextState(line, fact);
}

/** What these hooks would record at this moment. */
export function rehearse(line: Timeline, hooks: (game: GameContext) => void): Fact[] {
  const scratch = openContext(line);
  hooks(scratch);
  return scratch.recorded.map(({ fact }) => fact);
}

export function holdsRole(line: Timeline, { by, roleId }: CardCause): boolean {
  const player = playerOf(line, by);
  return player.roleId === roleId || player.gained.includes(roleId);
}

export function picksAllowed(line: Timeline, { choices }: Call, cause: CardCause): number {
  return choices?.[0]?.targets?.count?.(contextOf(openContext(line), cause)) ?? 1;
}

/** The role's choice, if any, whose kill depends on its target's card. */
export function choosyKill({ roles, rulebook }: Timeline, roleId: string): Choice | undefined {
  return rulebook
    .powersOf(roleOf(roles, roleId))
    .flatMap(({ call }) => call?.choices ?? [])
    .find(({ harms }) => harms);
}

export function isClaimed(line: Timeline, { cause }: Win): boolean {
  return listeners(openContext(line), 'claim').some(
    ({ hook, actor }) => actor.self === cause.by && actor.role.id === cause.roleId && hook(actor) !== null,
  );
}

/** Whether this question's card is the one to meet its attack. */
export function wouldAsk(line: Timeline, { attackId, cause }: Task): boolean {
  const attack = line.state.attacks.find(({ id }) => id === attackId);
  const defender = attack && defenderOf(openContext(line), attack);
  return defender !== undefined && isOwn(defender.actor, cause);
}

/** The role with which its own target would meet this attack, if any. */
export function ownDefense(line: Timeline, attackId: number): string | null {
  const attack = line.state.attacks.find(({ id }) => id === attackId);
  if (!attack || !isAlive(line, attack.target)) return null;
  const defender = defenderOf(openContext(line), attack);
  return defender?.power && defender.actor.self === attack.target ? defender.actor.role.id : null;
}
