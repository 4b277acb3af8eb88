import { checkStored } from '../../../../scripts/playtest/invariants';
import { gameOf } from '../../../../test/games';
import { summarize } from '../..';
import { badgesOn, BO, changeRole, DI, kill, out, played, playedUnder } from '../../__tests__/helpers';

test.each([
  ['cult-leader', 'In the cult', false],
  ['mummer', 'Swayed', false],
  ['dire-wolf', 'Companion', false],
  ['pet-wolf', 'Tethered', false],
  ['doppelganger', 'Chosen', false],
  ['priest', 'Shielded', true],
])('what a wrong %s left (“%s”) stays when the card is corrected: %s', (id, badge, stays) => {
  const game = played(`werewolf ${id}`, { [id]: 'Di' });
  expect(badgesOn(game, 'Di')).toEqual([badge]);
  game.send(changeRole(BO, 'villager'));
  expect(badgesOn(game, 'Di')).toEqual(stays ? [badge] : []);
  game.send(changeRole(BO, id));
  expect(badgesOn(game, 'Di')).toEqual([badge]);
});

test.each([
  ['priest', (game) => game.upTo('priest').pick('Di')],
  ['witch', (game) => game.upTo('werewolf').pick('Di').answer('save', 'Di')],
  ['warlock', (game) => game.upTo('werewolf').pick('Di').pick('Di', 'Ed')],
])('a player whom the %s covers is listed as protected', (id, cover) => {
  const game = gameOf(`werewolf ${id} seer`);
  cover(game);
  expect(summarize(game.game).players[DI].statuses).toContain('protected');
});

test.each([
  [
    'a side and a direction',
    () => played('werewolf nostradamus the-blob', { nostradamus: 'village', 'the-blob': 'right' }),
  ],
  ['both answers of a check', () => played('werewolf seer', { seer: 'Ann' }, {}, { seer: 'Di' })],
  ['a sick pack', () => played('werewolf diseased', kill('Bo'))],
  ['a trade', () => played('werewolf warlock', { werewolf: 'Di', warlock: ['Di', 'Ed'] })],
  [
    'a new card and a new ability',
    () => played('werewolf seer apprentice-seer frankensteins-monster', kill('Bo')),
  ],
  ['a new wolf and a new side', () => played('werewolf cursed blind-mary', kill('Bo'), out('Cy'))],
])('a game reopens whose marks hold %s', (_, play) => {
  expect(() => checkStored(play().game)).not.toThrow();
});

test.each([
  [{}, [null]],
  [{ witchSeesVictim: false }, ['blind']],
  [{ witchUses: 'one-each' }, ['cure', 'poison']],
  [{ witchUses: 'one-each', witchSeesVictim: false }, ['blind-cure', 'poison']],
])('under %j, saved games know the Witch’s calls as %j', (rules, names) => {
  const steps = playedUnder(rules, 'werewolf witch', {}).game.events.flatMap(({ fact }) => fact.step ?? []);
  expect(steps.filter(({ roleId }) => roleId === 'witch').map(({ name }) => name)).toEqual(names);
});
