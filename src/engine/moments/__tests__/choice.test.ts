import { inWords } from '../../../../scripts/inWords';
import { gameOf } from '../../../../test/games';
import { allMomentsOf, momentsOf } from '..';

/** Nights and days in turn. */
const played = (roles, phases, setup = {}) =>
  phases.reduce(
    (game, plan, at) => (at % 2 ? game.day(plan) : game.night(plan)),
    gameOf(roles, { players: 12, ...setup }),
  );
const found = ({ game }, words) => inWords(allMomentsOf(game)).filter(({ title }) => words.test(title));
const told = ({ game }) => inWords(momentsOf(game)).map(({ title }) => title);
const SIX = ['Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida'];
const shooting = (hunter) => [{}, { eliminate: 'Di', hunter }];

// Ann and Bo are wolves, Cy is the Seer, Di the Hunter and Ed the Bodyguard.
test.each([
  [/first to die/, ['Cy'], [{ werewolf: 'Cy' }], [{ werewolf: 'Ed' }]],
  [/first to die/, ['Cy'], [{ werewolf: 'Cy' }], [{}, { eliminate: 'Cy' }]],
  [/to the grave/, ['Ann', 'Di'], shooting('Ann'), shooting('Flo')],
  [/to the grave/, ['Di', 'Ed'], shooting('Ed'), shooting('Flo')],
  [/voted out the/, ['Cy'], [{}, { eliminate: 'Cy' }], [{}, { eliminate: 'Ed' }]],
  [/A tie/, ['Bo'], [{}, { vote: { on: 'Bo', hands: SIX } }], [{}, { vote: { on: 'Cy', hands: SIX } }]],
  [/spared/, ['Cy'], [{}, { accuse: ['Cy', 'Cy', 'Cy'] }], [{}, { accuse: ['Cy', 'Cy'] }]],
  [
    /Ann was never/,
    ['Ann'],
    Array(3)
      .fill([{}, { accuse: 'Cy' }])
      .flat(),
    Array(2)
      .fill([{}, { accuse: 'Cy' }])
      .flat(),
  ],
])('%s is about %j, and makes a better story than its like', (words, names, ...games) => {
  const [better, lesser] = games.map((phases) => played('werewolf werewolf seer hunter bodyguard', phases));
  const [moment] = found(better, words);
  expect(better.namesOf(moment.about)).toEqual(names);
  expect(moment.appeal).toBeGreaterThan(found(lesser, words)[0].appeal);
});

test.each([
  [/couldn’t live/, 'cupid', [{ cupid: ['Di', 'Ed'], werewolf: 'Di' }], ['Di', 'Ed']],
  [/in love/, 'cupid', [{ cupid: ['Ann', 'Ed'] }], ['Ann', 'Ed']],
  [/looked like/, 'lycan', [{ seer: 'Bo' }], ['Bo', 'Cy']],
  [/first try/, 'lycan', [{ seer: 'Ann' }], ['Cy']],
  [/became/, 'cursed', [{ werewolf: 'Bo' }], ['Bo']],
  [/saved/, 'bodyguard', [{ werewolf: 'Cy', bodyguard: 'Cy' }], ['Bo', 'Cy']],
  [/survived/, 'prince', [{}, { eliminate: 'Bo' }], ['Bo']],
  [/won by it/, 'tanner', [{}, { eliminate: 'Bo' }], ['Bo']],
  [/Only/, 'lycan', [{}, { vote: { on: 'Ann', hands: 'Di' } }], ['Ann', 'Di']],
  [/in love/, 'matchmaker', [{ matchmaker: ['Ann', 'Ed'] }], null],
  [/couldn’t live/, 'matchmaker', [{ matchmaker: ['Di', 'Ed'], werewolf: 'Di' }], null],
  [/became/, 'apprentice-seer', [{ werewolf: 'Cy' }], null],
  [/first try/, 'aura-seer', [{ 'aura-seer': 'Ann' }], null],
  [/first try/, 'paranormal-investigator', [{ 'paranormal-investigator': 'Ann' }], null],
  [/saved/, 'prince', [{}, { eliminate: 'Bo' }], null],
  [/walked/, 'bodyguard', [{ werewolf: 'Cy', bodyguard: 'Cy' }], null],
  [/Only/, 'werewolf', [{}, { vote: { on: 'Ann', hands: 'Bo' } }], null],
  [/Only/, 'lycan', [{}, { vote: { on: 'Bo', hands: 'Di' } }], null],
  [/fellow/, 'werewolf', [{}, { vote: { on: 'Ann', hands: 'Bo' } }, {}, { eliminate: 'Ann' }], null],
  [/voted out/, 'chupacabra', [{}, { eliminate: 'Bo' }], null],
  [/voted out|never/, 'werewolf', [{}, { eliminate: 'Bo' }], null],
  [/voted out/, 'lycan', [{}, { eliminate: 'Bo' }, {}, { eliminate: 'Di' }], null],
])('%s, with a %s and %j, rests on %j', (words, roleId, phases, names) => {
  const game = played(`werewolf ${roleId} seer`, phases);
  expect(found(game, words).map(({ about }) => game.namesOf(about))).toEqual(names ? [names] : []);
});

test('a finger counts like a hand, and a banked win like one that ends the game', () => {
  const rules = { voting: 'plurality', tannerEndsGame: false };
  const phases = [{}, { point: { Bo: ['Ann', 'Di'], Ann: ['Ed'] } }, {}, { eliminate: 'Cy' }];
  const moments = found(played('werewolf werewolf tanner', phases, { rules }), /fellow|never|won by/);
  expect(moments.map(({ title }) => title)).toEqual([
    'Cy was voted out, and won by it',
    'Ann voted against a fellow wolf',
  ]);
});

test('one death is told once, and so is one kind of moment', () => {
  expect(told(played('werewolf seer', [{}, { eliminate: 'Bo' }]))).toEqual([
    'The village voted out the Seer',
  ]);
  const guarding = (name) => ({ werewolf: name, bodyguard: name });
  expect(
    told(played('werewolf bodyguard', [guarding('Cy'), {}, guarding('Di'), {}, { werewolf: 'Cy' }])),
  ).toEqual(['Bo saved Cy’s life', 'Cy was the first to die']);
});
