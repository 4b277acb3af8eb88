// What is read aloud, and who is woken, asked and shown.
import { BUNDLED_ROLES, ROLES } from '../../../src/data/catalog';
import { insist, marked, ofKind, who } from './step';
import type { FactOf, GameState, Player, PlayerId, Step } from './step';

const ROLE_IDS = new Map(ROLES.map(({ id, name }) => [name.replace(/^The /, ''), id]));
const ROLE_NAME = new RegExp(
  `\\b(${[...ROLE_IDS.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);
/** The bot's players are a word and a number. */
const PLAYER_NAME = /\b[A-Z][a-z]+ \d+\b/g;
const WAKES_DEAD = ['blind-mary', 'bloody-mary'];
const DISGUISED = ['lycan', 'wolf-man', 'vampire', 'drunk'];
const ILLUSIONS = ['framed', 'veiled', 'deluding', 'dazzling', 'blinding'];

function isFaceUp({ rules, after, history }: Step, { id, life, roleId }: Player): boolean {
  if (life !== 'alive' && rules.reveal === 'role') return true;
  if (marked(after, 'exposed', id) || (marked(after, 'half-exposed', id) && !who(after, id).wolf))
    return true;
  return (
    roleId === 'prince' &&
    ofKind(history, 'stopped').some(({ fact }) => fact.attack.target === id && fact.cause.roleId === roleId)
  );
}

export function checkSpeech(step: Step): void {
  const { cardAfter: card, after } = step;
  if (!card) return;
  const { kind, roleId: called } = card.step;
  const names: string[] = card.spoken.match(PLAYER_NAME) ?? [];
  if (kind === 'opening' || kind === 'rollCall' || kind === 'call')
    return insist(names.length === 0, `a player is named beside a role: ${card.spoken}`);

  const shown = after.players.filter((player) => names.includes(player.name) && isFaceUp(step, player));
  for (const name of card.spoken.match(ROLE_NAME) ?? []) {
    const id = ROLE_IDS.get(name);
    // A question may be put to a role, as long as it is not put to its holder by name.
    const asked =
      id === called && card.step.chooser !== null && !names.includes(who(after, card.step.chooser).name);
    insist(asked || shown.some(({ roleId }) => roleId === id), `a hidden role is read aloud: ${card.spoken}`);
  }
}

function pointedAt({ signal }: FactOf<'told'>): readonly PlayerId[] {
  if (signal.kind === 'players') return signal.players;
  if (signal.kind === 'everyRole') return signal.cards.map(({ player }) => player);
  return 'about' in signal ? [signal.about].flat() : [];
}

export function checkAbsent({ entries, cardAfter, after }: Step): void {
  const isHome = (state: GameState, id: PlayerId): boolean => who(state, id).life === 'left';
  for (const { fact, state } of ofKind(entries, 'told'))
    insist(![fact.player, ...pointedAt(fact)].some((id) => isHome(state, id)), 'an absent player is shown');
  for (const { fact, state } of ofKind(entries, 'answered')) {
    for (const { life, roleId } of fact.awake.map((id) => who(state, id)))
      insist(
        life === 'alive' || (life === 'dead' && WAKES_DEAD.includes(roleId)),
        'an absent player is woken',
      );
  }
  for (const { fact, state } of ofKind(entries, 'accused')) {
    const present = who(state, fact.player).life === 'alive' && !marked(state, 'banished', fact.player);
    insist(present, 'an absent player is accused');
  }
  if (cardAfter && cardAfter.step.chooser !== null && isHome(after, cardAfter.step.chooser))
    insist(cardAfter.options.length === 0, 'an absent player is asked');
}

export function checkSeer({ entries }: Step): void {
  for (const { fact, state } of ofKind(entries, 'told')) {
    if (fact.roleId !== 'seer' || fact.signal.kind !== 'yesOrNo') continue;
    if (state.cast.includes('the-cloak') || ILLUSIONS.some((kind) => marked(state, kind))) continue;
    for (const { roleId, wolf } of fact.signal.about.map((id) => who(state, id)))
      insist(DISGUISED.includes(roleId) || fact.signal.yes === wolf, 'the Seer is told a lie');
  }
}

export function checkCallOrder({ command, cardBefore, cardAfter, before, after }: Step): void {
  if (cardBefore?.step.kind !== 'call' || cardAfter?.step.kind !== 'call' || after.count <= before.count)
    return;
  const [was, is] = [cardBefore.step.roleId, cardAfter.step.roleId];
  const place = (id: string | null): number => BUNDLED_ROLES.get(id ?? '')?.nightOrder ?? NaN;
  if (command.type === 'answer') insist(place(was) <= place(is), `the ${is} is called after the ${was}`);
  else insist(was === is, 'a correction interrupted the open call');
}
