import {
  DEFAULT_HOUSE_RULES,
  EMPTY_DRAFT,
  playerOf,
  resumeGame,
  type RecordedSetup,
} from '../../../../../engine';
import {
  holdersOf,
  nextCall,
  now,
  openContext,
  openPrompt,
  tonightsCalls,
  wakersOf,
  type Fact,
  type GameContext,
  type RoleCall,
} from '../../../../../engine/savedFormat';

/** Format 1 could stop calling a dead role while the table couldn't yet rule out an heir. */
function wasSkipped(game: GameContext, called: RoleCall): boolean {
  const holders = holdersOf(game, called);
  return (
    holders.length > 0 &&
    holders.every(({ self }) => (playerOf(game, self).death?.tick ?? Infinity) < now(game)) &&
    wakersOf(game, called).length === 0
  );
}

/** The fact that keeps a night at its open call, if a skipped one would now come before it. */
export function holdOpenCall(setup: RecordedSetup, facts: readonly Fact[]): Fact | null {
  if (setup.rules.callDeadRoles || setup.rules.reveal !== 'role' || facts.at(-1)?.kind === 'ended')
    return null;
  const game = openContext(
    resumeGame({
      setup: { ...setup, rules: { ...DEFAULT_HOUSE_RULES, ...setup.rules } },
      events: [],
      draft: EMPTY_DRAFT,
    }),
  );
  for (const fact of facts) game.record(fact);
  if (openPrompt(game)?.step.kind !== 'call') return null;
  const open = nextCall(
    game,
    tonightsCalls(game).filter((called) => !wasSkipped(game, called)),
  );
  if (!open || open === nextCall(game)) return null;
  return {
    kind: 'callHeld',
    step: { kind: 'call', roleId: open.role.id, name: open.call.name ?? null, chooser: null },
  };
}
