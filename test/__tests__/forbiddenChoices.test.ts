// The limits that a scenario can't state, as it can only hold choices that are allowed.
import { runScenario } from '../../scripts/scenario/run';

const NAMES = ['Ann', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida', 'Jo'];

/** Ann and Bo are wolves, and Di holds the role. The choices are for night 1, day 1, night 2… */
function failureOf(roleId, choices) {
  const dealt = { Ann: 'werewolf', Bo: 'werewolf', Di: roleId };
  return runScenario({
    name: roleId,
    seats: Object.fromEntries(NAMES.map((name) => [name, dealt[name] ?? 'villager'])),
    play: choices.map((choice, at) => ({ [at % 2 ? 'day' : 'night']: choice })),
  });
}

test.each([
  ['assassin', 'kill beyond a neighbor', [{}], 'Ed', 'Flo'],
  ['assassin', 'kill twice in a day', [{}], 'Ed', ['Ed', 'Cy']],
  ['cutthroat', 'kill beyond a neighbor', [{}], 'Cy', 'Bo'],
  ['cutthroat', 'kill on a second day', [{}, { cutthroat: 'Ed' }, {}], [], 'Cy'],
  ['cutthroat', 'kill at night', [], [], 'Cy'],
  ['investigator', 'pick three who are not in a row', [], ['Jo', 'Ann', 'Bo'], ['Ann', 'Bo', 'Ed']],
  ['magician', 'repeat a trick', [{ magician: { check: 'Ann' } }, {}], { guard: 'Bo' }, { check: 'Bo' }],
  ['troublemaker', 'make trouble twice', [{ troublemaker: true }, {}], [], true],
  ['auracabra', 'pick as many as there are wolves', [], 'Ed', ['Ed', 'Flo']],
  ['cult-leader', 'pick as many as there are wolves', [], 'Ed', ['Ed', 'Flo']],
  ['nosferatu', 'pick as many as there are wolves', [], 'Ed', ['Ed', 'Flo']],
  ['vanillacabra', 'pick as many as there are wolves', [], 'Ed', ['Ed', 'Flo']],
  ['hoodlum', 'mark more than there are wolves', [], ['Ed', 'Flo'], ['Ed', 'Flo', 'Gus']],
  ['warlock', 'save someone who is safe', [], ['Ed', 'Flo'], ['Flo', 'Gus'], { werewolf: 'Ed' }],
  ['witch', 'save someone who is safe', [], { save: 'Ed' }, { save: 'Flo' }, { werewolf: 'Ed' }],
  ['witch', 'poison herself', [], { kill: 'Ed' }, { kill: 'Di' }],
])('%s can’t %s', (roleId, _, before, allowed, forbidden, others = {}) => {
  expect(failureOf(roleId, [...before, { ...others, [roleId]: allowed }])).toBeNull();
  expect(failureOf(roleId, [...before, { ...others, [roleId]: forbidden }])).toMatch(/^(night|day) \d: /);
});

test.each([
  [
    'big-bad-wolf',
    'a second victim who is no neighbor',
    [],
    { werewolf: ['Flo', 'Gus'] },
    { werewolf: ['Flo', 'Hal'] },
  ],
  [
    'big-bad-wolf',
    'a second victim once it is dead',
    [{}, { eliminate: 'Di' }],
    { werewolf: 'Flo' },
    { werewolf: ['Flo', 'Gus'] },
  ],
  [
    'wolf-cub',
    'a second night of revenge',
    [{}, { eliminate: 'Di' }, {}, {}],
    { werewolf: 'Flo' },
    { werewolf: ['Flo', 'Gus'] },
  ],
  ['old-woman', 'an accusation of the absent', [{ 'old-woman': 'Ed' }], { accuse: 'Flo' }, { accuse: 'Ed' }],
  ['old-woman', 'a vote on the absent', [{ 'old-woman': 'Ed' }], { eliminate: 'Flo' }, { eliminate: 'Ed' }],
  ['prince', 'another vote on the day he is shown', [{}], { eliminate: 'Di' }, { eliminate: ['Di', 'Ed'] }],
  [
    'innocent',
    'a vote after a wolf has gone',
    [{ werewolf: 'Di' }],
    { eliminate: ['Ed', 'Ann'] },
    { eliminate: ['Ann', 'Ed'] },
  ],
  [
    'troublemaker',
    'a third vote',
    [{ troublemaker: true }],
    { eliminate: ['Ed', 'Flo'] },
    { eliminate: ['Ed', 'Flo', 'Gus'] },
  ],
])('%s does not allow %s', (roleId, _, before, allowed, forbidden) => {
  expect(failureOf(roleId, [...before, allowed])).toBeNull();
  expect(failureOf(roleId, [...before, forbidden])).toMatch(/^(night|day) \d: /);
});
