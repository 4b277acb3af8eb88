// Marks that shape a day.
import { DEFENSE_RANK } from '../game/attacks';
import type { MarkContext } from '../game/context';
import { isDue, makerAndBearer } from '../game/marking';
import { holderOf, isAlive, playerOf } from '../game/players';
import type { MarkRule } from '../game/powers';
import { isNight, now } from '../game/time';
import { leaderOf } from '../game/weighing';
import { aloud, privately, publicly, type Speech } from '../messages/message';

const SHORT_DAY = { seconds: 60 };

/** A mark that the whole table is told of. */
function announced(kind: 'silenced' | 'banished' | 'mindless', icon: string): MarkRule {
  const why = `mark.${kind}.why` as const;
  return {
    kind,
    voteless: true,
    badge: { label: `mark.${kind}`, icon, explain: ({ mark }) => publicly(why, { player: mark.bearer }) },
    notice: ({ game, mark }) =>
      isAlive(game, mark.bearer) && mark.made >= now(game) - 1 ? aloud(why, { player: mark.bearer }) : null,
  };
}

export const silenced = announced('silenced', 'volume-off');

export const banished: MarkRule = {
  ...announced('banished', 'walk'),
  absent: true,
  defense: {
    rank: DEFENSE_RANK.immunity,
    applies: ({ game, mark }, { target }) => target === mark.bearer && !isNight(game),
    stop: ({ mark }) => privately('log.outOfReach', { player: mark.bearer }),
  },
};

export const mindless = announced('mindless', 'brain');

function exposure({ game, mark: { bearer } }: MarkContext): Speech {
  return aloud('mark.exposed.notice', { player: bearer, role: playerOf(game, bearer).roleId });
}

export const exposed: MarkRule = {
  kind: 'exposed',
  badge: { label: 'mark.exposed', explain: makerAndBearer('mark.exposed.why') },
  notice: exposure,
};

export const halfExposed: MarkRule = {
  ...exposed,
  kind: 'half-exposed',
  notice: (maker) => (playerOf(maker.game, maker.mark.bearer).wolf ? null : exposure(maker)),
};

const swayRule = makerAndBearer('mark.swayed.why');

export const swayed: MarkRule = {
  kind: 'swayed',
  needsCard: true,
  badge: { label: 'mark.swayed', explain: swayRule },
  reminder: (maker, occasion) =>
    occasion === 'vote' && leaderOf(maker.game, maker.mark.bearer) === maker.self ? swayRule(maker) : null,
  ballot: ({ mark }) => ({ kind: 'copies', voter: mark.bearer }),
};

export const stirred: MarkRule = {
  kind: 'stirred',
  eliminations: (_, eliminations) => Math.max(eliminations, 2),
  reminder: ({ game }, occasion) =>
    occasion === 'day' && game.state.today.eliminations === 0 ? privately('mark.stirred.reminder') : null,
};

/** How many were voted out today, up to the first on the werewolves' side; 0 until there is one. */
function votesToAvenge({ game }: MarkContext): number {
  const deaths = game.state.players
    .flatMap(({ death }) => (death?.kind === 'vote' && death.tick === now(game) ? death : []))
    .sort((a, b) => a.id - b.id);
  return deaths.findIndex(({ team }) => team === 'werewolf') + 1;
}

function isAvenging(maker: MarkContext): boolean {
  return isDue(maker) && votesToAvenge(maker) === 0;
}

export const outraged: MarkRule = {
  kind: 'outraged',
  eliminations: (maker, eliminations) =>
    Math.max(
      eliminations,
      isDue(maker) ? votesToAvenge(maker) || maker.game.state.today.eliminations + 1 : 0,
    ),
  votesOwed: (maker, owed) => owed + Number(isAvenging(maker)),
  notice: (maker) => (isAvenging(maker) ? aloud('mark.outraged.notice') : null),
};

function isShortDay(maker: MarkContext): boolean {
  return maker.mark.made < now(maker.game) || holderOf(maker).death?.stage === 'morning';
}

export const shortened: MarkRule = {
  kind: 'shortened',
  clockLimitMs: (maker, limit) => (isShortDay(maker) ? SHORT_DAY.seconds * 1000 : limit),
  notice: (maker) => (isShortDay(maker) ? aloud('mark.shortened.notice', SHORT_DAY) : null),
};
