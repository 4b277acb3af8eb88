import fc from 'fast-check';
import { rowsOf } from '../../../test/storage/nodeSql';
import { OWL, plainRoles, sampleDeck, setupFor, SEVEN_ROLES } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { deckBalance } from '../../engine/deck';
import { without } from '../../engine/lists';
import { DEAL_MODES } from '../../engine/game/record';
import { seededRandom } from '../../engine/random';
import { heldCards, moveSeat, patchSeat } from '../../engine/seating/seats';
import { unseenSeats, withCardSeen } from '../../engine/seating/walk';
import * as entropy from '../../services/entropy';
import { useBoard } from '../board';
import { useBox } from '../box';
import { useCustomRoles } from '../customRoles';
import { useDecks } from '../decks';
import { useLiveGame } from '../liveGame';
import { useSeating } from '../seating';
import { beginGame, changeSetUp, playAgainChange, savedDeckUpdate } from '../setUpChanges';

const ROLES = ['werewolf', 'drunk', OWL.id, ...SEVEN_ROLES];

const seating = () => useSeating.getState().seating!;
const unheld = () => without(seating().roleIds, heldCards(seating().seats));

/** A moderator who remembers each card that the app has shown, until they agree to deal again. */
async function moderator(seed: number) {
  const random = seededRandom(seed);
  const any = (items) => items[random(items.length)];
  jest.spyOn(entropy, 'newSeed').mockImplementation(() => random(2 ** 31));
  const { file } = await openOnSql();
  useCustomRoles.getState().save(OWL);
  const saved = useDecks
    .getState()
    .save({ ...sampleDeck(1), roleIds: ROLES, playerCount: ROLES.length, requiredRoleIds: ['bodyguard'] });
  const deck = { ...saved, deckId: saved.id, deckName: saved.name };
  useLiveGame.getState().begin(setupFor({ id: 'past', roles: SEVEN_ROLES }));
  useLiveGame.getState().send({ type: 'endEarly' });
  const pastGame = liveGame();
  await restartStores();
  const pastRows = () => [
    rowsOf(file, "SELECT * FROM games WHERE id = 'past'"),
    rowsOf(file, "SELECT * FROM events WHERE gameId = 'past'"),
  ];
  const past = pastRows();

  const shown = new Map<string, unknown>();
  /** What each player was last shown on the phone. */
  const believed = new Map<string, unknown>();
  let names = 0;
  let asked: string[] = [];

  function see(what: string, value: unknown) {
    if (shown.has(what)) expect([what, value]).toEqual([what, shown.get(what)]);
    if (value) shown.set(what, value);
  }

  function look() {
    for (const [seat, { name }] of seating().seats.entries())
      if (name === '') useSeating.getState().updateSeat(seat, { name: `P${names++}` });
    const { mode, seats, spareRoleId, customRoles } = seating();
    for (const { name, roleId, seen } of seats) {
      see(`card of ${name} by ${mode}`, mode !== 'noCards' || seen ? roleId : null);
      if (mode === 'noCards' && seen) expect(roleId).toBe(believed.get(name));
    }
    see('spare card', spareRoleId);
    see('custom role', customRoles[0]);
  }

  async function request(change, isNewGame = false) {
    const before = seating();
    const made = await changeSetUp(change, async (consequences) => {
      asked = consequences.map(({ key }) => key);
      return random(2) === 0;
    });
    if (!made) return expect(seating()).toBe(before);
    if (isNewGame && asked.length > 0) shown.clear();
    for (const what of shown.keys()) {
      const isCard = what.startsWith('card');
      if (isCard ? asked.some((key) => /(deal|show)Again/.test(key)) : isNewGame) shown.delete(what);
    }
    if (change.type === 'swap' && asked.length > 0) {
      for (const seat of [change.seat, change.other])
        shown.delete(`card of ${before.seats[seat].name} by ${before.mode}`);
    }
    if (before?.mode === 'noCards' && seating().mode !== 'noCards' && before.seats.some(({ seen }) => seen))
      expect(asked).not.toEqual([]);
    const pinned = before?.requiredRoleIds.filter((id) => before.roleIds.includes(id)) ?? [];
    if (!isNewGame && !asked.includes('seating.pinsLeave'))
      expect(without(pinned, seating().roleIds)).toEqual([]);
  }

  const start = (cards) =>
    request(
      { type: 'start', deck: cards, mode: any(DEAL_MODES) },
      cards.roleIds.length !== seating()?.firstRoleIds.length,
    );
  const anySeat = () => random(seating().seats.length);

  function scanNext() {
    const seat = seating().seats.findIndex(({ roleId }) => roleId === null);
    if (seating().mode === 'scan' && seat >= 0)
      useSeating.getState().change((it) => patchSeat(it, seat, { roleId: any(unheld()) }));
  }

  async function restart() {
    const before = seating();
    await restartStores();
    expect([seating(), takeToasts()]).toEqual([before, []]);
  }

  async function walk(stops: number[]) {
    for (const seat of seating().mode === 'noCards' ? stops : []) {
      useSeating.getState().walkTo(seat);
      if (random(10) === 0) await restart();
      believed.set(seating().seats[seat].name, seating().seats[seat].roleId);
      useSeating.getState().change(withCardSeen);
    }
    useSeating.getState().walkTo(null);
  }

  const thoughts = {
    add: () => request({ type: 'add', names: [''] }),
    paste: () =>
      request({
        type: 'seatList',
        names: [`P${names++}`, `P${names++}`],
        placing: { from: anySeat(), replaceAll: false, addSeats: true },
      }),
    drop: () => request({ type: 'drop', seat: anySeat(), roleId: any([undefined, ...unheld()]) }),
    move: () => useSeating.getState().change((it) => moveSeat(it, anySeat(), anySeat())),
    switch: () => request({ type: 'switch', mode: any(DEAL_MODES) }),
    scan: () => [scanNext(), scanNext(), scanNext()],
    walk: () => walk([anySeat(), anySeat(), anySeat()]),
    swap: () => request({ type: 'swap', seat: anySeat(), other: anySeat() }),
    redeal: () => request({ type: any(['shuffle', 'rebalance']) }),
    sameDeck: () => start(deck),
    newGame: () =>
      random(2)
        ? start({ deckId: null, deckName: null, roleIds: plainRoles(6) })
        : request(playAgainChange(pastGame, true), true),
    editRole: () => useCustomRoles.getState().save({ ...OWL, weight: random(5) }),
    loseCard: () => useBox.getState().update(seating().spareRoleId ?? 'villager', { owned: 0 }),
    restart,
  };

  async function think(thought: keyof typeof thoughts) {
    asked = [];
    await thoughts[thought]();
    look();
  }

  async function begin() {
    for (let seat = 0; seat < seating().seats.length; seat++) scanNext();
    if (unseenSeats(seating()).length > 0) expect(beginGame({ updateSavedDeck: false })).toBe(false);
    await walk(unseenSeats(seating()));
    const last = seating();
    const updateSavedDeck = random(2) === 0 && savedDeckUpdate(last) !== null;
    expect(beginGame({ updateSavedDeck })).toBe(true);
    await restartStores();
    expect(liveGame().setup.seats).toMatchObject(last.seats.map(({ name, roleId }) => ({ name, roleId })));
    expect(useBoard.getState().hidden).toBe(last.mode === 'noCards');
    expect(liveGame().setup.spareRoleId).toBe(last.roleIds.includes('drunk') ? last.spareRoleId : null);
    const kept = updateSavedDeck ? { roleIds: last.roleIds } : saved;
    const balance = deckBalance(kept.roleIds, useCustomRoles.getState().index);
    expect(useDecks.getState().decks).toMatchObject([{ ...kept, balance }]);
    expect(pastRows()).toEqual(past);
  }

  return { think, begin };
}

it('changes no shown card, saved deck or past game without a question that was answered', async () => {
  const thought = fc.constantFrom(
    ...'add paste drop drop drop move switch switch switch scan scan walk walk walk swap redeal sameDeck newGame editRole loseCard restart'.split(
      ' ',
    ),
  );
  const evening = fc.asyncProperty(
    fc.nat(),
    fc.array(thought, { maxLength: 40, size: 'max' }),
    async (seed, thoughts) => {
      const { think, begin } = await moderator(seed);
      for (const next of ['sameDeck', ...thoughts]) await think(next);
      await begin();
    },
  );
  await fc.assert(evening, { seed: 11, numRuns: 100 });
}, 120_000);
