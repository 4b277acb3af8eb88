// What a death must have set off, by the time that nothing more is waiting.
import { insist, ofKind, rewritesRecord, since, survivors, who } from './step';
import type { Entry, GameState, PlayerId, Step } from './step';

const LAST_PICK = ['hunter', 'hunter-wolf', 'assassin-wolf', 'black-cat', 'mad-destroyer'];
const EXPLODES = ['mad-bomber', 'exploding-wolf'];
const LEAVES_MARK: Record<string, string> = {
  'wolf-cub': 'enraged',
  innocent: 'outraged',
  outcast: 'hexed',
  'eye-of-the-seer': 'blinding',
  'professor-impatience': 'impatient',
};

function isAtRest({ tasks, pendingDeaths, attacks, stage }: GameState): boolean {
  return (
    tasks.length + pendingDeaths.length === 0 && attacks.every(({ night }) => night && stage === 'calls')
  );
}

function linkedTo(state: GameState, dead: PlayerId): PlayerId[] {
  return state.marks.flatMap(({ kind, bearer, cause, value }) => {
    if (kind === 'tethered' && cause.by === dead) return [bearer];
    if (bearer !== dead) return [];
    if (kind === 'companion' && who(state, cause.by).roleId === 'dire-wolf') return [cause.by];
    if (kind !== 'lover' && kind !== 'bound') return [];
    return state.marks
      .filter((mark) => mark.kind === kind && mark.value === value)
      .map((mark) => mark.bearer);
  });
}

function seatedBeside(state: GameState, player: PlayerId): PlayerId[] {
  const ring = state.chairs.filter((id) => id === player || who(state, id).life === 'alive');
  const place = ring.indexOf(player);
  return ring.filter((_, other) => [1, ring.length - 1].includes(Math.abs(other - place)));
}

function heirsOf(state: GameState, dead: PlayerId): PlayerId[] {
  const chose = (id: PlayerId): boolean =>
    state.marks.some(
      ({ kind, bearer, cause }) =>
        kind === 'chosen' && bearer === dead && cause.by === id && cause.roleId === 'doppelganger',
    );
  return survivors(state)
    .filter(({ id, roleId }) =>
      roleId === 'doppelganger'
        ? chose(id)
        : roleId === 'apprentice-seer' && who(state, dead).roleId === 'seer',
    )
    .map(({ id }) => id);
}

function checkDeath({ fact, state }: Entry<'died'>, chain: readonly Entry[], after: GameState): void {
  const { player, death, life } = fact;
  const { roleId } = who(state, player);
  const wasHit = (id: PlayerId): boolean =>
    who(after, id).life !== 'alive' ||
    ofKind(chain, 'stopped').some((stop) => stop.fact.attack.target === id);
  const leaves = (kind: string): boolean =>
    ofKind(chain, 'marked').some((made) => made.fact.mark.kind === kind);
  const inherits = (id: PlayerId): boolean =>
    ofKind(chain, 'converted').some((made) => made.fact.player === id);

  insist(linkedTo(state, player).every(wasHit), 'a player outlived the one whom they were linked to');
  insist(
    heirsOf(state, player).every((id) => wasHit(id) || inherits(id)),
    'an heir inherited nothing',
  );
  if (life === 'left') return;

  const nothing = `the death of the ${roleId} set nothing off`;
  const mark = LEAVES_MARK[roleId];
  if (mark) insist(leaves(mark), nothing);
  // Chairs can change while a death waits behind a question.
  const blast = ofKind(chain, 'deathResolved').findLast((resolved) => resolved.fact.player === player);
  if (EXPLODES.includes(roleId)) insist(seatedBeside(blast?.state ?? state, player).every(wasHit), nothing);
  if (['diseased', 'infected'].includes(roleId) && death.kind === 'pack') insist(leaves('sickened'), nothing);
  if (LAST_PICK.includes(roleId)) {
    const asked = ofKind(chain, 'answered').map((answer) => answer.fact.step);
    insist(
      asked.some((step) => step.kind === 'trigger' && step.chooser === player && step.roleId === roleId),
      nothing,
    );
  }
}

export function checkDeaths({ before, after, entries, history }: Step): void {
  if (!isAtRest(after) || entries.length === 0) return;
  const chain = isAtRest(before)
    ? entries
    : since(
        history,
        ({ state, command }) => isAtRest(state) && history[state.count - 1]?.command !== command,
      );
  // Going home at dawn takes that night's death back too.
  const mends = (entry: Entry): boolean => rewritesRecord(entry) || entry.fact.kind === 'revived';
  const standing = chain.slice(chain.findLastIndex(mends) + 1);
  for (const death of ofKind(standing, 'died')) if (!death.fact.quietly) checkDeath(death, chain, after);
}

export function checkRevived({ entries }: Step): void {
  for (const { fact, state } of entries) {
    const made =
      fact.kind === 'marked'
        ? fact.mark
        : fact.kind === 'asked'
          ? fact.task
          : fact.kind === 'attacked'
            ? fact.attack
            : fact;
    const dead = 'cause' in made ? made.cause.death : null;
    insist(dead === null || who(state, dead).life !== 'alive', 'a living player’s death set something off');
  }
}

/** With no question between the two, the death was already certain. */
export function checkDyingHeirs({ entries }: Step): void {
  entries.forEach(({ fact }, index) => {
    if (fact.kind !== 'converted' || fact.conversion.kind !== 'card' || fact.cause.death === null) return;
    const later = ofKind(entries.slice(index), 'died');
    insist(!later.some((death) => death.fact.player === fact.player), 'a dying player inherited a role');
  });
}
