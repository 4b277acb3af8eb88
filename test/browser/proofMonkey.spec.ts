import type { Page } from '@playwright/test';
import { LANGUAGES } from '../../src/data/messages/languages';
import type { SampleTable } from '../storage/samples';
import { FastDriver } from './fastDriver';
import { expect, openApp, openTab, tap, test } from './fixtures';
import { AWKWARD_NAMES, Monkey } from './monkey';
import { casts, diceFor, numbered, sized, tableFor } from './proofs';
import { seedSamples, setSettings, startGameWith, startSetUpWith } from './tables';

const { runs, moves } = sized({ quick: { runs: 3, moves: 120 }, full: { runs: 10, moves: 2000 } });
const MOVES_BETWEEN_WAYS_HOME = sized({ quick: 60, full: 150 });

async function inAGame(page: Page, table: SampleTable) {
  await startGameWith(page, table);
  await seedSamples(page, { decks: 2, games: 3, people: 8 });
}

async function atAClub(page: Page, tab: 'Game' | 'Settings', screen: RegExp) {
  await openApp(page);
  await seedSamples(page, { decks: 2, games: 3, people: 8 });
  await openTab(page, tab);
  await tap(page, screen);
}

const STARTS: Record<string, (page: Page, table: SampleTable) => Promise<unknown>> = {
  'a game': inAGame,
  'Who’s here?': (page) => atAClub(page, 'Game', /^Who’s here/),
  Backup: (page) => atAClub(page, 'Settings', /^Backup/),
  'a deal without cards': (page, table) => startSetUpWith(page, { ...table, mode: 'noCards' }),
  'a fresh install': openApp,
  'a scan': async (page, table) => {
    await page.context().grantPermissions(['camera']);
    await startSetUpWith(page, { ...table, mode: 'scan' });
  },
  'a roll call where everyone points': (page, table) =>
    inAGame(page, { ...table, mode: 'rollCall', rules: { voting: 'plurality' } }),
  'the standings': (page) => atAClub(page, 'Game', /^Standings/),
  'a scan without a camera': (page, table) => startSetUpWith(page, { ...table, mode: 'scan' }),
  'a game in another language': async (page, table) => {
    await inAGame(page, table);
    await setSettings(page, { language: LANGUAGES.at(-1)!.id });
  },
};

for (const run of numbered(runs)) {
  const [where, start] = Object.entries(STARTS)[run - 1]!;

  test(`from ${where}, a monkey makes ${moves} moves, and meets no exception and no dead end (${run})`, async ({
    page,
  }) => {
    test.setTimeout(120_000 + moves * 500);
    const monkey = new Monkey(await FastDriver.on(page), diceFor(run));
    if (run % 2 === 0) await page.setViewportSize({ width: 320, height: 568 });
    await start(page, { ...tableFor(casts(6)[run]!), names: AWKWARD_NAMES, faces: 2 });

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
    await test.info().attach('places', { body: [...monkey.places].join('\n') });
    console.log(`It saw ${monkey.places.size} differently titled screens and sheets.`);
    expect(monkey.places.size).toBeGreaterThan(8);
  });
}
