// Each fact as a line of the log.
import { roleOf, VILLAGER_ID } from '../../../data/catalog';
import { EMBLEMS } from '../../../data/emblems';
import { privately, publicly, type Message } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { Attack, Ballot, Fact, FactOf, Hands } from '../facts';
import { callNamed, callTitle } from '../night';
import { paceNews } from '../pace';
import { isNightStage } from '../time';
import { conversionLine } from './conversions';
import { resultOf } from './endings';
import { isInstruction, meaningOf } from './signals';

/** Sentences that stand together. A viewer is shown those that are meant for them. */
export interface Line {
  text: readonly Message[];
  /** A short verdict after the text: "Cy lives." */
  outcome?: Message | null;
  /** Gives the line its icon and color, unless `icon` does. */
  roleId?: string | null;
  icon?: string;
}

function callLine(game: GameSnapshot, { step, awake }: FactOf<'answered'>): Line | null {
  const role = step.kind === 'call' && step.roleId !== null && roleOf(game.roles, step.roleId);
  const call = role && callNamed(game.rulebook, role, step.name);
  if (!call) return null;
  const label = callTitle({ role, call });
  const text =
    awake.length > 0
      ? privately('event.woke', { players: awake, label })
      : privately('event.nobodyWoke', { label });
  return { text: [{ ...text, audience: awake }], roleId: role.id };
}

function toldLine(fact: FactOf<'told'>): Line | null {
  const { player, roleId, signal } = fact;
  if (roleId === null || isInstruction(signal)) return null;
  return { text: [privately('event.told', { actor: player, role: roleId, parts: meaningOf(fact) })], roleId };
}

function deathLine({ player, life, death, deed }: FactOf<'died'>): Line {
  if (life === 'left') return { text: [publicly('event.wentHome', { player })], icon: 'exit-run' };
  if (!deed) {
    const say = isNightStage(death.stage) ? privately : publicly;
    return { text: [say('event.removed', { player })], icon: EMBLEMS.grave };
  }
  const { roleId } = death.cause;
  return {
    text: [deed],
    outcome: publicly('event.dies', { player }),
    ...(roleId ? { roleId } : { icon: EMBLEMS.grave }),
  };
}

function attackLine({ deed, cause }: Attack): Line {
  return cause.roleId ? { text: [deed], roleId: cause.roleId } : { text: [deed], icon: EMBLEMS.verdict };
}

/** A bare count names only the hands that hidden roles make special, so those names are secret. */
function someVoters({ voters }: Hands): Message[] {
  return voters.length > 0 ? [privately('event.someVoters', { players: voters })] : [];
}

function ballotLine(ballot: Ballot): Line {
  const { accused: player, voters: players, votesFor, votesAgainst, hands } = ballot;
  const byName = hands > 0 && players.length === hands;
  return {
    text: [
      privately('event.ballot', { player, votesFor, votesAgainst }),
      ...(byName ? [publicly('event.voters', { players, player })] : someVoters(ballot)),
    ],
    icon: EMBLEMS.hand,
  };
}

function pointedLine(count: Hands): Line {
  const { accused: player, voters: players, hands } = count;
  return {
    text:
      hands > 0 && players.length === hands
        ? [publicly('event.pointedBy', { players, player })]
        : [publicly('event.pointedAt', { player, count: hands }), ...someVoters(count)],
    icon: EMBLEMS.accused,
  };
}

function narrate(game: GameSnapshot, fact: Fact): Line | null {
  switch (fact.kind) {
    case 'answered':
      return callLine(game, fact);
    case 'told':
      return toldLine(fact);
    case 'marked':
      return fact.deed && { text: [fact.deed], roleId: fact.mark.cause.roleId };
    case 'converted':
      return conversionLine(game, fact);
    case 'explained':
      return { text: fact.text, roleId: fact.cause.roleId };
    case 'announced':
      return fact.deed && { text: [fact.deed], roleId: fact.cause.roleId };
    case 'attacked':
      return attackLine(fact.attack);
    case 'wasted':
      return fact.attack.night ? attackLine(fact.attack) : null;
    case 'stopped': {
      const outcome = fact.survives ? privately('event.lives', { player: fact.attack.target }) : null;
      // Even after a vote, which is public, the line is the defender's.
      return {
        text: [{ ...fact.attack.deed, audience: 'moderator' }, fact.reason],
        outcome,
        roleId: fact.cause.roleId,
      };
    }
    case 'died':
      return deathLine(fact);
    case 'nobodyDied':
      return { text: [publicly('event.nobodyDied')], icon: 'sleep' };
    case 'accused':
      return { text: [publicly('event.accused', { player: fact.player })], icon: EMBLEMS.accused };
    case 'accuserNamed': {
      const { player, accuser } = fact;
      const text =
        accuser === null
          ? publicly('event.accused', { player })
          : publicly('event.accusedBy', { player, actor: accuser });
      return { text: [text], icon: EMBLEMS.accused };
    }
    case 'pointing':
      return fact.runoff.length > 0
        ? { text: [publicly('event.tied', { players: fact.runoff })], icon: EMBLEMS.verdict }
        : null;
    case 'pointedAt':
      return pointedLine(fact.count);
    case 'paced':
      return { text: [{ ...paceNews(fact.doubleUntil), audience: 'table' }], icon: 'fast-forward' };
    case 'ballot':
      return ballotLine(fact.ballot);
    case 'verdict':
      return fact.verdict === 'spared'
        ? { text: [publicly('event.spared', { player: fact.player })], icon: 'hand-heart' }
        : null;
    case 'clock':
      return { text: [publicly('event.clock')], icon: 'timer-sand-complete' };
    case 'banked':
      return { text: [fact.win.reason], outcome: resultOf(game, [fact.win]), roleId: fact.win.cause.roleId };
    case 'ended':
      return {
        text: [...(fact.reason ? [fact.reason] : []), resultOf(game, fact.wins)],
        icon: EMBLEMS.trophy,
      };
    case 'dealt': {
      const { roleId } = fact.card;
      return roleId === VILLAGER_ID
        ? null
        : { text: [privately('event.holds', { player: fact.player, role: roleId })], roleId };
    }
    case 'corrected': {
      const { player, card, wrongRoleId } = fact;
      return {
        text: [privately('event.corrected', { player, role: card.roleId, otherRole: wrongRoleId })],
        roleId: card.roleId,
      };
    }
    case 'revived': {
      const say = fact.announced ? publicly : privately;
      return { text: [say('news.back', { player: fact.player })], icon: 'heart-pulse' };
    }
    case 'renamed':
      return {
        text: [publicly('event.renamed', { text: fact.oldName, otherText: fact.name })],
        icon: 'pencil',
      };
    case 'joined':
      return { text: [publicly('event.joined', { player: fact.player })], icon: EMBLEMS.people };
    case 'changedChairs':
      return {
        text: [publicly('event.changedChairs', { player: fact.player, other: fact.other })],
        icon: 'swap-horizontal',
      };
    case 'note': {
      const { player, text } = fact;
      return {
        text: [
          player === null ? privately('grammar.text', { text }) : privately('event.note', { player, text }),
        ],
      };
    }
    case 'asked':
    case 'callHeld':
    case 'deathResolved':
    case 'dismissed':
    case 'mended':
    case 'reopened':
    case 'settled':
    case 'stage':
    case 'unbanked':
    case 'unmarked':
      return null;
  }
}

/** Null for a fact that is only bookkeeping. */
export function lineOf(game: GameSnapshot, fact: Fact): Line | null {
  const line = narrate(game, fact);
  return fact.literal ? { ...line, text: [fact.literal.text], outcome: fact.literal.outcome } : line;
}
