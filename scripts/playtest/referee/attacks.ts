// Who may be attacked, and who must then live or die.
import type { Attack } from '../../../src/engine/game/facts';
import { insist, isDark, marked, ofKind, rewritesRecord, since, tickOf, who } from './step';
import type { GameState, Step } from './step';

/** The mark without which a role stops no attack. */
const STOPS_WITH: Record<string, string> = {
  bodyguard: 'protected',
  witch: 'rescued',
  priest: 'shielded',
  warlock: 'exchanged',
  'old-woman': 'banished',
};

/** What had to stop this attack, if anything. */
function protection(state: GameState, { target, kind, night, cause }: Attack): string | undefined {
  if (kind === 'fate') return undefined;
  const { roleId, wolf } = who(state, target);
  const bears = (mark: string): boolean => marked(state, mark, target);
  const byWolves = kind === 'pack' || kind === 'wolf';
  return Object.entries({
    'a guard': night && bears('protected'),
    'a save': night && bears('rescued'),
    'a trade': night && bears('exchanged') && cause.roleId !== 'warlock',
    'a shield': bears('shielded'),
    'being away': !isDark(state) && bears('banished'),
    'being a Vampire': byWolves && roleId === 'vampire',
    'being tough': byWolves && ['tough-guy', 'tough-girl'].includes(roleId) && !marked(state, 'hexed'),
    'a curse': kind === 'pack' && ['cursed', 'blighted'].includes(roleId) && !wolf,
    'a pardon': kind === 'vote' && roleId === 'prince' && !bears('spent'),
  }).find(([, holds]) => holds)?.[0];
}

export function checkDefenses(step: Step): void {
  const { entries } = step;
  entries.forEach(({ fact, state }, index) => {
    const attack = fact.kind === 'settled' && state.attacks.find(({ id }) => id === fact.id);
    if (!attack || who(state, attack.target).life !== 'alive') return;
    const next = entries[index + 1]?.fact;
    if (next?.kind === 'died' && next.player === attack.target) {
      const ignored = protection(state, attack);
      insist(!ignored, `a player died in spite of ${ignored}`);
    } else {
      insist(state.stage === 'calls' || rewritesRecord(step), 'an attack that nothing stopped killed nobody');
    }
  });
  for (const { fact, state } of ofKind(entries, 'stopped')) {
    const mark = STOPS_WITH[fact.cause.roleId];
    if (!mark) continue;
    // A shield breaks just before it stops the attack.
    const moments = [state, step.history[state.count - 1]?.state ?? state];
    insist(
      moments.some((moment) => marked(moment, mark, fact.attack.target)),
      'a player was saved by a role that had not picked them',
    );
    insist(fact.attack.kind !== 'fate', 'a protection stopped a linked or scheduled death');
  }
}

export function checkGuardPicks({ entries, history, rules }: Step): void {
  for (const { fact } of ofKind(entries, 'marked').filter((entry) => !rewritesRecord(entry))) {
    const { kind, bearer, cause, made } = fact.mark;
    if (kind !== 'protected' || cause.roleId !== 'bodyguard') continue;
    insist(rules.guardSelf || bearer !== cause.by, 'a guard picked themselves');
    const lastNight = ofKind(since(history, rewritesRecord), 'marked')
      .map((entry) => entry.fact.mark)
      .find(
        (old) =>
          old.kind === kind &&
          old.made === made - 2 &&
          old.cause.by === cause.by &&
          old.cause.roleId === cause.roleId,
      );
    insist(lastNight?.bearer !== bearer, 'a guard picked one player two nights running');
  }
}

export function checkTiming({ entries, rules, after }: Step): void {
  for (const { fact, state } of entries) {
    if (fact.kind === 'died') insist(who(state, fact.player).life === 'alive', 'a player died twice');
    if (fact.kind === 'attacked' && fact.attack.night && fact.attack.kind !== 'fate')
      insist(rules.firstNightKill || state.round > 1, 'a player was attacked on a night with no attacks');
    if (fact.kind !== 'stage' || fact.stage !== 'dawn') continue;
    for (const { kind, bearer, until } of state.marks) {
      const due = ['wounded', 'doomed'].includes(kind) && until === tickOf(state);
      if (due && who(state, bearer).life === 'alive')
        insist(
          state.attacks.some(({ target }) => target === bearer),
          'a death did not come on its night',
        );
    }
  }
  if (after.stage !== 'calls' && after.stage !== 'over' && after.tasks.length === 0)
    insist(after.attacks.length === 0, 'an attack was left in the air');
}
