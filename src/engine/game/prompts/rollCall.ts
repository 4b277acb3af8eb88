import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import type { CardCount, Role } from '../../../data/types';
import { aloud, privately, publicly, type Message } from '../../messages/message';
import type { GameContext, GameSnapshot } from '../context';
import { callTitle, type RoleCall } from '../night';
import { living, playerOf, undealt } from '../players';
import type { PlayerId } from '../record';
import { cardOf } from '../state';
import { isThreat } from '../winning';
import { hasTarget, livingPick } from './offers';
import { rolesWithCounts } from './opening';
import type { Prompt, Script } from './prompt';
import { namesakeWarning, wakingWords } from './teaching';

/** The cards that are still to be asked for. Whoever holds none of them is a Villager. */
function cardsLeft(game: GameSnapshot): CardCount[] {
  const { setup, state } = game;
  if (setup.mode !== 'rollCall' || state.round > 1) return [];
  const asked = state.answered.flatMap(({ step }) => (step.kind === 'rollCall' ? step.roleId : []));
  return rolesWithCounts(
    game,
    setup.roleIds.filter((id) => id !== VILLAGER_ID && !asked.includes(id)),
  );
}

function isFoundAwake({ setup }: GameSnapshot, roleId: string | null): boolean {
  return setup.foundAwake?.some((id) => id === roleId) === true;
}

/** Whether skipping this card would leave the village nobody to find, and so hand it the game. */
function isLastThreat(game: GameSnapshot, role: Role): boolean {
  return (
    isThreat(role) &&
    living(game, isThreat).length === 0 &&
    cardsLeft(game).every((card) => card.role.id === role.id || !isThreat(card.role))
  );
}

type Words = Pick<Script, 'title' | 'progress' | 'say' | 'sayAfter'> & { hint: Message };

function findHolders(game: GameContext, { role, count }: CardCount, words: () => Words): Prompt {
  const pick = livingPick(game, count, false, (player) => {
    const held = playerOf(game, player).dealtRoleId ?? VILLAGER_ID;
    return held === VILLAGER_ID || held === role.id
      ? null
      : privately('barred.hasRole', { player, role: held });
  });

  const demand =
    isLastThreat(game, role) && hasTarget(game, pick, []) ? privately('rollCall.needed') : undefined;

  function deal(players: readonly PlayerId[], held: Role): void {
    for (const player of players) game.record({ kind: 'dealt', player, card: cardOf(held) });
  }

  function find(players: readonly PlayerId[]): void {
    deal(players, role);
    if (cardsLeft(game).length === 0) deal(undealt(game), roleOf(game.roles, VILLAGER_ID));
  }

  function script(): Script {
    const { hint, ...spoken } = words();
    const notes = [{ text: [hint, demand ?? privately('rollCall.skipHint')], roleId: role.id }];
    return { ...spoken, icon: role.icon, notes, passLabel: publicly('rollCall.skip') };
  }

  return {
    step: { kind: 'rollCall', roleId: role.id, name: null, chooser: null },
    role,
    script,
    offers: [
      {
        id: 'pick',
        label: publicly('grammar.role', { role: role.id }),
        pick,
        confirmLabel: ({ players }) =>
          players.length < count
            ? publicly('rollCall.skipRest', { count: count - players.length })
            : publicly('button.next'),
        act: ({ players }) => find(players),
      },
    ],
    demand,
    pass: () => find([]),
  };
}

/** Before the first call: a show of hands for each card that no call of its own can find. */
export function handsUpPrompt(game: GameContext): Prompt | null {
  const left = cardsLeft(game).filter(({ role }) => !isFoundAwake(game, role.id));
  const [card] = left;
  if (!card) return null;
  const role = card.role.id;
  const of = new Set(game.setup.roleIds.filter((id) => id !== VILLAGER_ID && !isFoundAwake(game, id))).size;
  return findHolders(game, card, () => ({
    title: publicly('grammar.role', { role }),
    progress: { step: of - left.length + 1, of },
    say: [...namesakeWarning(game, card.role), aloud('rollCall.handsUp', { role })],
    sayAfter: aloud('rollCall.handsDown'),
    hint: privately('rollCall.hint', { count: card.count }),
  }));
}

/** The first half of a call whose holders are not known yet: they wake, and the moderator taps them. */
export function wakingPrompt(game: GameContext, called: RoleCall, calls: readonly RoleCall[]): Prompt | null {
  const answersCall = (role: Role): boolean =>
    called.call.sharedAs
      ? game.rulebook.powersOf(role).some(({ call }) => call === called.call)
      : role === called.role;
  const card = cardsLeft(game).find(({ role }) => isFoundAwake(game, role.id) && answersCall(role));
  if (!card) return null;
  return findHolders(game, card, () => ({
    title: callTitle(called),
    progress: { step: calls.indexOf(called) + 1, of: calls.length },
    say: wakingWords(game, called),
    hint: privately('rollCall.wakeHint', { role: card.role.id, count: card.count }),
  }));
}

/** Whether the step before this one has opened the eyes of those who are being called. */
export function wasJustWoken(game: GameSnapshot): boolean {
  const last = game.state.answered.at(-1)?.step;
  return last?.kind === 'rollCall' && isFoundAwake(game, last.roleId);
}
