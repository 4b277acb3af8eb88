import { gameOf } from '../../../test/games';
import { BLANK_ROLE_FORM, buildCustomRole } from '../catalog';

/** Plays on. A step is a command, a list of answers to one prompt, or the plan of the night or day that is due. */
export function playOn(game, ...steps) {
  for (const step of steps) {
    if (Array.isArray(step)) game.answer(...step);
    else if (step.type) game.send(step);
    else if (game.board.phase === 'day') game.day(step);
    else game.night(step);
  }
  return game;
}

/** Ann, Bo, Cy… hold these roles at a table of eight. */
export const played = (roles, ...steps) => playOn(gameOf(roles), ...steps);
export const playedBy = (players, roles, ...steps) => playOn(gameOf(roles, { players }), ...steps);
export const playedUnder = (rules, roles, ...steps) => playOn(gameOf(roles, { rules }), ...steps);

export const [ANN, BO, CY, DI, ED, FLO] = Array(6).keys();

export const kill = (werewolf) => ({ werewolf });
export const out = (eliminate) => ({ eliminate });
export const swap = (player, other, options) => ({ type: 'swapRoles', player, other, ...options });
export const revive = (player, options) => ({ type: 'revive', player, ...options });
export const changeRole = (player, roleId, options) => ({ type: 'changeRole', player, roleId, ...options });
export const sendHome = (player) => ({ type: 'sendHome', player, quietly: false });
export const remove = (player) => ({ type: 'eliminate', player, quietly: false });
export const accuser = (player) => ({ type: 'nameAccuser', player });
export const join = (roleId) => ({
  type: 'join',
  seat: { name: 'Zed', roleId, photoId: null, cardCode: null },
  after: ANN,
});

export const texts = (lines) => lines.map(({ text }) => text);
export const badgesOn = (game, name) => game.tile(name).badges.map(({ label }) => label);

/** The moderator's own role, with the id `own`. */
export const knight = (fields) => buildCustomRole('own', { ...BLANK_ROLE_FORM, name: 'Knight', ...fields });

/** The titles of the calls from here to dawn. */
export function callsTonight(game) {
  const from = game.seen.length;
  game.upTo('dawn');
  return game.seen.slice(from).flatMap(({ prompt }) => (prompt.kind === 'call' ? prompt.title : []));
}
