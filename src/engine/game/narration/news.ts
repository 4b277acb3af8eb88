// What has happened since the last card that was read: for the table, and for the moderator alone.
import { roleOf } from '../../../data/catalog';
import type { Team } from '../../../data/types';
import { aloud, type Speech } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { Cause, Fact, FactOf } from '../facts';
import { paceNews } from '../pace';
import { isAlive, playerOf } from '../players';
import type { Question } from '../powers';
import type { PlayerId } from '../record';
import { ASKED_ALOUD, isNightStage } from '../time';
import { lineOf, type Line } from './lines';

/** What the house rule lets the table learn of a player who is out. */
export function revealedCard(game: GameSnapshot, id: PlayerId): { roleId: string | null; team: Team | null } {
  const { roleId, death } = playerOf(game, id);
  const reveal = death ? game.setup.rules.reveal : 'none';
  return { roleId: reveal === 'role' ? roleId : null, team: reveal === 'team' && death ? death.team : null };
}

export function revelation(game: GameSnapshot, player: PlayerId): Speech[] {
  const { roleId, team } = revealedCard(game, player);
  if (roleId) return [aloud('news.role', { player, role: roleId })];
  return team ? [aloud('news.team', { player, team })] : [];
}

function lastToRename({ state }: GameSnapshot, player: PlayerId): Fact | undefined {
  return state.unheard.findLast((fact) => fact.kind === 'mended' && fact.misnamed.includes(player));
}

function questionsOf({ roles, rulebook }: GameSnapshot, { roleId }: Cause): Question[] {
  return roleId === null
    ? []
    : rulebook.powersOf(roleOf(roles, roleId)).flatMap(({ question }) => question ?? []);
}

/** Whether the table saw the attack made or heard it stopped, and so waits to learn how it came out. */
function wasInTheOpen(game: GameSnapshot, { attack, cause }: FactOf<'stopped'>): boolean {
  const { stage, answered } = game.state;
  if (attack.kind === 'vote') return true;
  if (!isAlive(game, attack.target)) return false;
  if (stage === 'dawn')
    return answered.some(
      ({ step }) => step.name === ASKED_ALOUD && step.chooser === cause.by && step.roleId === cause.roleId,
    );
  return (
    questionsOf(game, cause).some(({ say }) => say) ||
    questionsOf(game, attack.cause).some(
      ({ address, choices }) => address && choices.some(({ targets }) => targets),
    )
  );
}

/** Only the first is told, or the table could count the attacks. */
function openEscape(game: GameSnapshot, player: PlayerId): Fact | undefined {
  return game.state.unheard.find(
    (fact) => fact.kind === 'stopped' && fact.attack.target === player && wasInTheOpen(game, fact),
  );
}

function newsOf(game: GameSnapshot, fact: Fact): Speech[] {
  switch (fact.kind) {
    case 'died': {
      const { player, life, death } = fact;
      // Dawn announces the night's dead together.
      if (life === 'dead' && isNightStage(death.stage)) return [];
      return [aloud(life === 'left' ? 'news.goneHome' : 'news.out', { player }), ...revelation(game, player)];
    }
    case 'stopped':
      return fact === openEscape(game, fact.attack.target)
        ? [aloud('news.stays', { player: fact.attack.target })]
        : [];
    case 'verdict':
      if (fact.verdict === 'annulled') return [aloud('log.overturned')];
      return fact.verdict === 'spared' ? [aloud('news.spared', { player: fact.player })] : [];
    case 'paced':
      return [paceNews(fact.doubleUntil)];
    case 'announced':
      return [fact.speech];
    case 'revived':
      return fact.announced ? [aloud('news.back', { player: fact.player })] : [];
    case 'mended':
      return fact.misnamed
        .filter((player) => !isAlive(game, player) && fact === lastToRename(game, player))
        .flatMap((player) => [aloud('news.wrongCard', { player }), ...revelation(game, player)]);
    case 'joined':
      return [aloud('news.joined', { player: fact.player })];
    default:
      return [];
  }
}

export function news(game: GameSnapshot): Speech[] {
  return game.state.unheard.flatMap((fact) => newsOf(game, fact));
}

/** Whether the player has gone out again since. */
function isOutdatedRevival(game: GameSnapshot, fact: Fact): boolean {
  if (fact.kind !== 'revived') return false;
  const last = game.state.unheard.findLast(
    (other) => other.kind === 'revived' && other.player === fact.player,
  );
  return fact !== last || !isAlive(game, fact.player);
}

/** Why things turned out as they did, where the table is not to know. */
export function privateNotes(game: GameSnapshot): Line[] {
  return game.state.unheard
    .filter((fact) => fact.kind !== 'announced' && !isOutdatedRevival(game, fact))
    .flatMap((fact) => lineOf(game, fact) ?? [])
    .filter(({ text }) => text.some(({ audience }) => audience === 'moderator'));
}
