import fc from 'fast-check';
import { botAnswer } from '../../../../scripts/playtest/bot';
import { gameOf } from '../../../../test/games';
import { sized } from '../../../../test/sized';
import { ROLES } from '../../../data/catalog';
import { seededRandom } from '../../random';

/** What the table hears of a night, and the controls that the moderator's thumb is seen to use. */
function overheard(game) {
  const heard = [];
  for (game.upTo('nightfall'); game.board.phase === 'night'; game.pick()) {
    const { kind, say, sayAfter, options, pick } = game.prompt;
    if (kind === 'call' && say.length > 0)
      heard.push(...say, { options: options.map(({ id }) => id), picks: pick !== null });
    if (sayAfter) heard.push(sayAfter);
  }
  return heard;
}

const houseRules = fc.record({
  witchUses: fc.constantFrom('one', 'one-each'),
  reveal: fc.constantFrom('role', 'team', 'none'),
  tannerEndsGame: fc.constant(false),
});

test.each(ROLES.map(({ id }) => id))('a night sounds the same with the %s alive, spent or dead', (id) => {
  const soundsAlike = fc.property(houseRules, fc.integer(), (rules, seed) => {
    const deal = () => gameOf(`${id} werewolf werewolf seer`, { players: 24, rules });
    const unused = deal().night();

    const used = deal();
    const random = seededRandom(seed);
    while (used.prompt.kind !== 'day') used.send(botAnswer(used.game, random));

    const dead = deal().night();
    if (dead.out.length === 0) dead.send({ type: 'eliminate', player: 0, quietly: false });

    const [first, ...others] = [unused, used, dead].map((game) => [overheard(game), overheard(game)]);
    expect(others).toEqual([first, first]);
  });
  fc.assert(soundsAlike, {
    seed: ROLES.findIndex((role) => role.id === id),
    numRuns: sized({ quick: 1, full: 3 }),
  });
});
