// What a town square shows. All of it is public.
import { roleOf } from '../../data/catalog';
import type { CardCount } from '../../data/types';
import type { Game } from '../game/history';
import { revealedCard } from '../game/narration/news';
import { isKnownOut, playerOf } from '../game/players';
import { announcedCards } from '../game/prompts/opening';
import { isNightStage, roundOf } from '../game/time';
import { sumOf } from '../lists';
import { memoized } from '../memo';
import type { BoardView, Grave } from './types';

export function graveyardOf(game: Game): Grave[] {
  return game.state.chairs
    .map((id) => playerOf(game, id))
    .flatMap((player) => (player.death && isKnownOut(game, player) ? { player, death: player.death } : []))
    .sort((a, b) => a.death.tick - b.death.tick)
    .map(({ player: { id, name, life }, death }) => {
      const { roleId, team } = revealedCard(game, id);
      const role = roleId === null ? null : roleOf(game.roles, roleId);
      const phase = isNightStage(death.stage) ? 'night' : 'day';
      return { id, name, life, round: roundOf(death.tick), phase, role, team: role?.team ?? team };
    });
}

const decks = new WeakMap<readonly string[], CardCount[]>();

export function rolesInPlay(game: Game, graveyard: readonly Grave[]): CardCount[] {
  // A latecomer's card was never among them.
  const dealtIn = graveyard.filter(({ id }) => id < game.setup.seats.length);
  return memoized(decks, game.state.deck, () => announcedCards(game))
    .map(({ role, count }) => ({
      role,
      count: count - dealtIn.filter((grave) => grave.role?.id === role.id).length,
    }))
    .filter(({ count }) => count > 0);
}

/** Whether the roles in play are the cards of the living. An unshown card, a spare or a latecomer's makes them less sure. */
export function accountsForTheLiving({ alive, graveyard, rolesInPlay: roles }: BoardView): boolean {
  return graveyard.every(({ role }) => role) && sumOf(roles, ({ count }) => count) === alive;
}
