import { cards } from '../../deck/__tests__/helpers';
import { withoutSeat, withSeatMoved } from '../../scan/progress';
import { unscannedRoles, withCardsSwapped } from '../../scan/scannedCards';
import { isReady } from '../begin';
import { newSeating } from '../deal';
import { patchSeat, seatPlayers } from '../seats';

const DECK = { deckId: null, deckName: null, roleIds: cards('werewolf seer villager*3') };

test('a set-up is ready once every card has a holder who knows it, or a roll call will find them', () => {
  const ready = cards('quick scan rollCall noCards').filter((mode) => isReady(newSeating(DECK, mode, 1)));
  expect(ready).toEqual(['quick', 'rollCall']);
});

test('two scanned cards change places with their codes, unless the codes were taught wrong', () => {
  const scanned = ['werewolf', 'villager', 'seer'].reduce(
    (seating, roleId, seat) => patchSeat(seating, seat, { roleId, cardCode: 'ABC'[seat] }),
    newSeating(DECK, 'scan', 1),
  );
  const held = (codesStay) =>
    withCardsSwapped(scanned, 1, 2, codesStay)
      .seats.slice(0, 3)
      .map(({ roleId, cardCode }) => `${roleId} ${cardCode}`);
  expect(unscannedRoles(scanned)).toEqual(cards('villager*2'));
  expect(held(false)).toEqual(['werewolf A', 'seer C', 'villager B']);
  expect(held(true)).toEqual(['werewolf A', 'seer B', 'villager C']);
});

test('turns at the camera follow players who move or leave', () => {
  const progress = { turns: [{ seat: 1 }, { seat: 3 }], returning: [0, 1, 2, 3] };
  expect(withoutSeat(progress, 1)).toEqual({ turns: [{ seat: 2 }], returning: [0, 1, 2] });
  expect(withSeatMoved(progress, 3, 1).returning).toEqual([0, 2, 3, 1]);
  expect(withSeatMoved(progress, 0, 2).returning).toEqual([2, 0, 1, 3]);
});

test.each([
  ['Ann', 'ANN', true],
  ['Ann', '', true],
  ['', 'Bo', true],
  ['Ann', 'Bo', false],
])('a card that %j has seen, in a seat now named %j, counts as seen: %s', (before, name, seen) => {
  const seating = patchSeat(newSeating(DECK, 'noCards', 1), 0, { name: before, seen: true });
  expect(seatPlayers(seating, [{ name, photoId: null }]).seats[0]).toMatchObject({ name, seen });
});
