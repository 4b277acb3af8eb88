import { roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../../data/catalog';
import { TEAMS, type CardCount } from '../../../data/types';
import { countOf } from '../../lists';
import { aloud, publicly, type Speech } from '../../messages/message';
import { seatName } from '../../names';
import type { GameContext, GameSnapshot } from '../context';
import { lessonOn } from '../narration/lessons';
import { paceBonus } from '../pace';
import { playerOf } from '../players';
import { DEFAULT_HOUSE_RULES } from '../record';
import { tableStep, wasAnswered, type Offer, type Prompt } from './prompt';

export const OPENING_CARDS = ['welcome', 'cast', 'lesson'] as const;
type OpeningCard = (typeof OPENING_CARDS)[number];

/** In an order that owes nothing to the seats. */
export function rolesWithCounts({ roles }: GameSnapshot, roleIds: readonly string[]): CardCount[] {
  return [...new Set(roleIds)]
    .sort()
    .map((id) => ({ role: roleOf(roles, id), count: countOf(roleIds, id) }))
    .sort((a, b) => TEAMS.indexOf(a.role.team) - TEAMS.indexOf(b.role.team));
}

/** The cards that the opening tells the table of. */
export function announcedCards(game: GameSnapshot): CardCount[] {
  const { spareRoleId } = game.setup;
  const { deck } = game.state;
  return rolesWithCounts(game, spareRoleId ? [...deck, spareRoleId] : deck);
}

function card(name: OpeningCard, icon: string, say: () => Speech[], offers: Offer[] = []): Prompt {
  return {
    step: tableStep('opening', name),
    script: () => ({
      title: publicly(`opening.${name}`),
      icon,
      say: say(),
      notes: [],
      passLabel: publicly('button.next'),
    }),
    offers,
  };
}

/** The house rules that every player has to know, where they are not the usual ones. */
function tableRules(game: GameSnapshot): Speech[] {
  const { firstNightKill, reveal, voting, doubleUntil } = game.setup.rules;
  return [
    voting === 'plurality' && aloud('opening.rule.voting'),
    doubleUntil !== null && paceBonus(game) > 0 && aloud('opening.rule.doubleUntil', { count: doubleUntil }),
    !firstNightKill && aloud('opening.rule.firstNightKill'),
    reveal !== 'role' && aloud(`opening.rule.reveal.${reveal}`),
  ].filter((line) => line !== false);
}

const ROLE_RULES = ['witchUses', 'witchSeesVictim', 'guardSelf', 'tannerEndsGame'] as const;

/** The house rules that change a role in play. */
function roleRules(game: GameSnapshot): Speech[] {
  const powers = announcedCards(game).flatMap(({ role }) => game.rulebook.powersOf(role));
  return ROLE_RULES.filter(
    (rule) =>
      game.setup.rules[rule] !== DEFAULT_HOUSE_RULES[rule] &&
      powers.some(({ houseRule }) => houseRule === rule),
  ).map((rule) => aloud(`opening.rule.${rule}`));
}

function welcome(game: GameSnapshot): Speech[] {
  const cards = announcedCards(game);
  const beside = cards.some(({ role }) => role.wolf) ? 'both' : 'vampire';
  const threat = cards.some(({ role }) => role.team === 'vampire') ? beside : 'werewolf';
  return [
    aloud(`opening.scene.${threat}`),
    aloud(`opening.goal.${threat}`),
    ...tableRules(game),
    aloud(game.setup.mode === 'noCards' ? 'opening.remember' : 'opening.look'),
    ...countOff(game),
  ];
}

/** The cards that the others are explained by come first. */
function inSpokenOrder(game: GameSnapshot): CardCount[] {
  const rank = ({ role }: CardCount): number => [SEER_ID, WEREWOLF_ID, VILLAGER_ID].indexOf(role.id);
  return announcedCards(game).sort((a, b) => rank(b) - rank(a));
}

/** Those who hold cards also hear the name that is printed on them. */
function cardWords({ setup }: GameSnapshot, { role, count }: CardCount): Speech {
  const label = aloud('opening.card', { role: role.id, count });
  return setup.mode === 'noCards' ? label : aloud('opening.printedCard', { label, role: role.id });
}

function castWords(game: GameSnapshot): Speech[] {
  const cards = inSpokenOrder(game);
  return [
    ...TEAMS.flatMap((team) => {
      const parts = cards
        .filter(({ role }) => role.team === team)
        .map((cardCount) => cardWords(game, cardCount));
      return parts.length > 0 ? aloud(`opening.side.${team}`, { parts }) : [];
    }),
    ...(game.setup.spareRoleId ? [aloud('opening.spare')] : []),
    ...roleRules(game),
  ];
}

/** So that "Seat 22" means something to the table. */
function countOff(game: GameSnapshot): Speech[] {
  const unnamed = game.state.chairs.some((id, chair) => playerOf(game, id).name === seatName('', chair));
  return unnamed ? [aloud('opening.countOff')] : [];
}

/** A welcome, the roles in play and, if the moderator asks, what each does. */
export function openingPrompt(game: GameContext): Prompt | null {
  const isPast = (name: OpeningCard): boolean => wasAnswered(game, 'opening', name);
  if (game.state.round > 1 || isPast('lesson')) return null;
  const skip = (): void =>
    game.record({ kind: 'answered', step: tableStep('opening', 'lesson'), awake: [], heard: false });
  if (!isPast('welcome')) {
    return card('welcome', 'book-open-variant', () => welcome(game), [
      { id: 'skip', label: publicly('opening.skip'), act: skip },
    ]);
  }
  if (!isPast('cast')) {
    const explain = { id: 'explain', label: publicly('opening.explain'), act(): void {} };
    return { ...card('cast', 'cards', () => castWords(game), [explain]), pass: skip };
  }
  return card('lesson', 'school', () => inSpokenOrder(game).map(({ role }) => lessonOn(role)));
}
