import { NO_SCAN_PROGRESS } from '../../scan/progress';
import { isEmptySeat, isTaken, moveSeat, photoIdsOf, seatPlayers, vacateSeat } from '../seats';
import { EMPTY_SEAT } from '../types';

const ada = { name: ' Ada ', photoId: 'ada.jpg', roleId: 'seer', cardCode: 's' };
const ben = { name: 'Ben', photoId: null, roleId: 'werewolf', cardCode: 'w' };
const seating = { mode: 'scan', roleIds: ['seer', 'werewolf'], seats: [ada, ben], scan: NO_SCAN_PROGRESS };

it.each([
  [{}, { taken: false, empty: true }],
  [{ name: '  ' }, { taken: false, empty: true }],
  [{ name: 'Ada' }, { taken: true, empty: false }],
  [{ photoId: 'ada.jpg' }, { taken: true, empty: false }],
  [{ roleId: 'seer' }, { taken: false, empty: false }],
])('judges a seat with %j as %j', (held, judged) => {
  const seat = { ...EMPTY_SEAT, ...held };
  expect({ taken: isTaken(seat), empty: isEmptySeat(seat) }).toEqual(judged);
});

it('moves nobody past either end of the list', () => {
  expect(moveSeat(seating, 0, -1)).toBe(seating);
  expect(moveSeat(seating, 2, 0)).toBe(seating);
});

it('closes the gap when a seat is vacated, and keeps the deck', () => {
  expect(vacateSeat(seating, 0)).toEqual({ ...seating, seats: [ben, EMPTY_SEAT] });
});

it('seats other players at the same cards, and clears the seats left over', () => {
  expect(seatPlayers(seating, [{ ...EMPTY_SEAT, name: 'Cy', photoId: 'cy.jpg' }]).seats).toEqual([
    { ...ada, name: 'Cy', photoId: 'cy.jpg' },
    { ...ben, name: '' },
  ]);
});

it('lists only the faces that were taken', () => {
  const seats = [ada, EMPTY_SEAT, ben];
  expect(photoIdsOf(seats)).toEqual(['ada.jpg']);
});
