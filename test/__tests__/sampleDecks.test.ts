import { BUNDLED_ROLES } from '../../src/data/catalog';
import { DIFFICULTIES, GAME_LENGTHS, INFORMATION_LEVELS } from '../../src/data/types';
import { offeredRoles } from '../../src/engine/catalog';
import { countCards, estimatedLean, generateDeck, refitDeck } from '../../src/engine/deck';
import { rolesOf } from '../../src/engine/deck/cards';
import { inEnglish } from '../../src/engine/messages/render';
import { drawOne, seededRandom } from '../../src/engine/random';
import { expectPrintout, isInPrintouts } from '../printouts/printout';

const listed = (roleIds) =>
  countCards(roleIds, BUNDLED_ROLES)
    .map(({ role, count }) => (count > 1 ? `${role.id}*${count}` : role.id))
    .join(' ');

function sample(seed, setId) {
  const random = seededRandom(seed);
  const any = (items) => drawOne(items, random);
  const offered = offeredRoles([setId], []).filter(({ id }) => isInPrintouts(id));
  const box = any([
    {},
    {},
    {},
    { villager: { suggest: true, owned: 4 } },
    { werewolf: { suggest: true, owned: 1 } },
  ]);
  const collection = { index: BUNDLED_ROLES, offered, box };
  const request = {
    playerCount: any([5, 6, 7, 8, 9, 10, 12, 12, 15, 18, 24, 30, 45, 68]),
    targetBalance: any([0, 0, 0, -4, 3, 10, -10]),
    length: any(GAME_LENGTHS),
    difficulty: any(DIFFICULTIES),
    information: any(INFORMATION_LEVELS),
    requiredRoleIds: any([[], [], [any(offered).id]]),
    wildCards: random(4) === 0,
  };
  const heading = [
    ...Object.values(request).slice(0, 5),
    ...request.requiredRoleIds,
    request.wildCards ? 'wild' : [],
    Object.keys(box).map((id) => `few-${id}`),
  ]
    .flat()
    .join(' ');
  const { roleIds, balance, warning, error } = generateDeck(request, collection, random);
  if (error) return `${heading}\n  ${inEnglish(error)}`;

  const again = generateDeck(request, collection, random, [roleIds]).roleIds;
  const { add, remove } = refitDeck(roleIds, roleIds.length + (roleIds.length < 12 ? 4 : -4), collection);
  const lean = estimatedLean(rolesOf(roleIds, BUNDLED_ROLES));
  return [
    heading,
    `${listed(roleIds)} = ${balance}; lean ${lean.toFixed(1)}`,
    warning ? inEnglish(warning) : [],
    `again: ${listed(again)}`,
    `refit: +[${listed(add)}] -[${listed(remove)}]`,
  ]
    .flat()
    .join('\n  ');
}

function* samples(setId) {
  for (let seed = 0; seed < 50; seed++) yield sample(seed * 100 + setId.length, setId);
}

// Taste can't be asserted, but a change to it can be read: these files show what the generator builds.
test.each(['base', 'extreme', 'crowdfunded'])(
  'the sample %s decks are as last read',
  (setId) => {
    expectPrintout(`decks-${setId}.txt`, samples(setId));
  },
  60_000,
);
