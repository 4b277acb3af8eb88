// Powers that work once. A use is known by its effect, and not by the engine's own note of it.
import { ROLES } from '../../../src/data/catalog';
import { insist, ofKind, rewritesRecord, since, who } from './step';
import type { Entry, Fact, GameState, PlayerId, Step } from './step';

const ONCE_A_GAME = new Set([
  ...ROLES.filter(({ description }) => description.includes('Once a game')).map(({ id }) => id),
  ...['witch', 'magician', 'grave-robber', 'martyr'],
]);

interface Effect {
  by: PlayerId | null;
  roleId: string | null;
  kind: string;
}

/** Null for a fact that comes with an answer whether or not the power is used. */
function effectOf(fact: Fact): Effect | null {
  const { kind } = fact;
  switch (kind) {
    case 'answered':
    case 'dismissed':
    case 'verdict':
      return null;
    case 'marked':
      return fact.mark.kind === 'spent' ? null : { ...fact.mark.cause, kind: fact.mark.kind };
    case 'told':
      return fact.signal.kind === 'players' ? null : { by: fact.player, roleId: fact.roleId, kind };
    case 'attacked':
      return { ...fact.attack.cause, kind };
    case 'announced':
    case 'converted':
    case 'stopped':
      return { ...fact.cause, kind };
    default:
      return { by: null, roleId: null, kind };
  }
}

/** What the answer at this place in the history did with a once-only power. */
function powerUsed(
  history: readonly Entry[],
  { fact, state, command }: Entry<'answered'>,
): Effect | undefined {
  const { roleId } = fact.step;
  if (roleId === null || !ONCE_A_GAME.has(roleId)) return undefined;
  const first = history
    .slice(state.count)
    // The Alpha Wolf first calls the pack off.
    .filter(
      (entry) => entry.command === command && (roleId !== 'alpha-wolf' || entry.fact.kind !== 'settled'),
    )
    .map((entry) => effectOf(entry.fact))
    .find((effect) => effect !== null);
  return first?.roleId === roleId ? first : undefined;
}

export function checkOnceOnly({ entries, history, before, rules }: Step): void {
  const earlier = (): Entry[] => since(history.slice(0, before.count), rewritesRecord);
  for (const answer of ofKind(entries, 'answered')) {
    const use = powerUsed(history, answer);
    if (!use) continue;
    const onceEach = use.roleId === 'magician' || (use.roleId === 'witch' && rules.witchUses === 'one-each');
    const again = ofKind(earlier(), 'answered')
      .filter(({ fact }) => fact.step.roleId === use.roleId)
      .map((old) => powerUsed(history, old))
      .some((old) => old?.by === use.by && (!onceEach || old.kind === use.kind));
    insist(!again, `the ${use.roleId} used a once-only power twice`);
  }
  for (const { cause } of ofKind(entries, 'stopped').map(({ fact }) => fact)) {
    if (cause.roleId !== 'prince' && cause.roleId !== 'priest') continue;
    const again = ofKind(earlier(), 'stopped').some(
      ({ fact }) => fact.cause.roleId === cause.roleId && fact.cause.by === cause.by,
    );
    insist(!again, `the ${cause.roleId} used a once-only power twice`);
  }
}

function spentBy(state: GameState, id: PlayerId): string {
  const { roleId } = who(state, id);
  return state.marks
    .filter(({ kind, bearer, cause }) => kind === 'spent' && bearer === id && cause.roleId === roleId)
    .map(({ value }) => value)
    .sort()
    .join();
}

export function checkSwappedUses({ command, before, after }: Step): void {
  if (command.type !== 'swapRoles') return;
  const follows = (from: PlayerId, to: PlayerId): boolean =>
    who(after, to).roleId !== who(before, from).roleId || spentBy(after, to) === spentBy(before, from);
  const { player, other } = command;
  insist(follows(player, other) && follows(other, player), 'a spent use did not follow its card');
}
