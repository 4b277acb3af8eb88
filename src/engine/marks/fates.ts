// Deaths that are set now and come later.
import type { Team } from '../../data/types';
import { attack } from '../game/attacks';
import type { MarkContext } from '../game/context';
import { dropMark, isDue, marksOf } from '../game/marking';
import { isAlive, living } from '../game/players';
import type { MarkRule } from '../game/powers';
import { accusationsIn } from '../game/state';
import { countOf } from '../lists';
import { privately, type KeyWith, type LogKey } from '../messages/message';

function diesWhenDue(deed: KeyWith<'target', LogKey>, blame: Team | null): (maker: MarkContext) => void {
  return (maker) => {
    const target = maker.mark.bearer;
    if (isDue(maker) && isAlive(maker.game, target))
      attack(maker, target, privately(deed, { target }), { kind: 'fate', blame });
  };
}

export const wounded: MarkRule = {
  kind: 'wounded',
  badge: {
    label: 'mark.wounded',
    icon: 'bandage',
    explain: ({ mark }) => privately('mark.wounded.why', { player: mark.bearer }),
  },
  nightEnd: diesWhenDue('log.diedOfWounds', 'werewolf'),
};

export const doomed: MarkRule = {
  kind: 'doomed',
  badge: {
    label: 'mark.doomed',
    explain: ({ mark }) => privately('mark.doomed.why', { player: mark.bearer }),
  },
  nightEnd: diesWhenDue('log.mason.spokeOf', null),
};

export const bitten: MarkRule = {
  kind: 'bitten',
  badge: {
    label: 'mark.bitten',
    explain: ({ mark }) => privately('mark.bitten.why', { player: mark.bearer }),
  },
  reminder({ game, mark }, occasion) {
    const waiting = marksOf(game, mark).filter(({ bearer }) => isAlive(game, bearer));
    if (mark !== waiting[0]) return null;
    if (occasion !== 'dawn') return occasion === 'day' ? privately('day.biteWaits') : null;
    const players = living(game, ({ id }) => waiting.some(({ bearer }) => bearer === id));
    return privately('mark.bitten.reminder', { players });
  },
  accusation(maker, accused) {
    const { game, mark, role } = maker;
    if (countOf(accusationsIn(game.state), accused) === 1) return;
    dropMark(maker);
    attack(maker, mark.bearer, privately('log.diedOfBite', { target: mark.bearer, role: role.id }));
  },
};
