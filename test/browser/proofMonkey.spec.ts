import { expect, openApp, test } from './fixtures';
import { AWKWARD_NAMES, Monkey } from './monkey';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { seedSamples, startGameWith, startSetUpWith } from './tables';
import { FastDriver } from './fastDriver';

const { runs, moves } = sized({ quick: { runs: 1, moves: 300 }, full: { runs: 10, moves: 2000 } });
const MOVES_BETWEEN_WAYS_HOME = 150;

for (const run of numbered(runs)) {
  test(`a monkey makes ${moves} moves, and meets no exception and no dead end (${run})`, async ({
    page,
    context,
  }) => {
    test.setTimeout(moves * 500);
    const monkey = new Monkey(await FastDriver.on(page), diceFor(run));
    const table = { ...tableFor(casts(6)[run]!), names: AWKWARD_NAMES, faces: 2 };
    if (run % 2 === 0) await page.setViewportSize({ width: 320, height: 568 });
    if (run % 4 === 2) await context.grantPermissions(['camera']);

    // It starts in a game, in a scan, or on a fresh install.
    if (run % 3 === 1) await startGameWith(page, table).then(() => seedSamples(page, { decks: 2, games: 2 }));
    else if (run % 3 === 2) await startSetUpWith(page, { ...table, mode: 'scan' });
    else await openApp(page);

    page.on('pageerror', (error) => console.log([...monkey.trail, error].join('\n')));
    await monkey.look();
    try {
      for (const move of numbered(moves)) {
        await monkey.move();
        if (move % MOVES_BETWEEN_WAYS_HOME === 0) await monkey.goHome();
      }
    } catch (error) {
      console.log(monkey.trail.join('\n'));
      throw error;
    }
    console.log(`It saw ${monkey.places.size} differently titled screens and sheets.`);
    expect(monkey.places.size).toBeGreaterThan(8);
  });
}
