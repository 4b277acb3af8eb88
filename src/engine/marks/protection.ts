import { attack, attacksOn, DEFENSE_RANK } from '../game/attacks';
import { named, type MarkContext } from '../game/context';
import type { Attack } from '../game/facts';
import { dropMark, makerAndBearer } from '../game/marking';
import type { MarkRule } from '../game/powers';
import { privately } from '../messages/message';

/** Night protection has lapsed by the time that dawn's deaths set anything off. */
function coversTonight({ mark }: MarkContext, { target, night }: Attack): boolean {
  return night && target === mark.bearer;
}

export const guarded: MarkRule = {
  kind: 'protected',
  protects: true,
  badge: { label: 'mark.protected', icon: 'shield', explain: makerAndBearer('mark.protected.why') },
  defense: {
    rank: DEFENSE_RANK.guard,
    applies: coversTonight,
    stop: (maker) => privately('log.stoodGuard', named(maker)),
  },
};

export const rescued: MarkRule = {
  kind: 'rescued',
  protects: true,
  badge: { label: 'mark.rescued', explain: makerAndBearer('mark.rescued.why') },
  defense: {
    rank: DEFENSE_RANK.rescue,
    applies: coversTonight,
    stop: (maker) => privately('log.rescued', named(maker)),
  },
};

export const shielded: MarkRule = {
  kind: 'shielded',
  protects: true,
  badge: {
    label: 'mark.shielded',
    explain: ({ mark }) => privately('mark.shielded.why', { player: mark.bearer }),
  },
  defense: {
    rank: DEFENSE_RANK.shield,
    applies: ({ mark }, { target }) => target === mark.bearer,
    stop(maker) {
      dropMark(maker);
      return privately('log.shieldBroke', { role: maker.role.id });
    },
  },
};

/** Its value is the player who dies in the bearer's place. */
export const exchanged: MarkRule = {
  kind: 'exchanged',
  value: 'player',
  protects: true,
  badge: {
    label: 'mark.exchanged',
    explain: ({ mark }) =>
      privately('mark.exchanged.why', { player: mark.bearer, other: Number(mark.value) }),
  },
  defense: {
    rank: DEFENSE_RANK.exchange,
    // A death that was already passed on once is not passed back.
    applies: (maker, coming) => coversTonight(maker, coming) && coming.cause.roleId !== maker.role.id,
    stop(maker) {
      const { game, mark } = maker;
      const target = Number(mark.value);
      if (attacksOn(game, mark.bearer).length === 1) {
        attack(maker, target, privately('log.passedOn', { ...named(maker), target }), { night: true });
      }
      return privately('log.turnedAside', named(maker));
    },
  },
};
