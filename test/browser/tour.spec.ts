// Every screen and sheet, on three devices and at two text sizes. With SHOTS set to a folder, it saves a picture of each.
// With TOUR set to languages' codes, such as de,zh, it is in those languages, on the two phones.
import path from 'node:path';
import type { Page } from '@playwright/test';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import { labelCode, labeledCard, microQrCard } from '../camera/pictures';
import { refuseCamera } from '../camera/pretendCamera';
import { plainRoles } from '../storage/samples';
import { Arrange } from './arrange';
import { chooseBackup, saveBackup } from './backupFiles';
import { Board } from './board';
import { expect, expectAccessible, openApp, openTab, tap, test } from './fixtures';
import { setFontScale } from './fontScale';
import { local, said, saidLike, translated } from './language';
import { layoutFaults } from './layoutFaults';
import { FIVE_ROLES, startScanning } from './scanning';
import { seedSamples, sendCommand, startGameWith, startSetUpWith } from './tables';

const PHONE = { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL = { name: 'small', width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const TABLET = { name: 'tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } };

const LONG = 'Bartholomew Woolsley';
const UNBROKEN = 'Wolfeschlegelsteinha';
const DECK = 'Friday night at the old mill, with pizza';
const NAMES = [LONG, UNBROKEN, 'Cy', 'Di', 'Ed', 'Fay', 'Gus', 'Hana', 'Ivo', 'Jo', 'Kemal', 'Lea'];
const ROLES = ['werewolf', 'seer', 'werewolf', 'bodyguard', 'witch', 'hunter', ...Array(6).fill('villager')];

/** A name that is wider than its place can only be cut or broken. */
const FORGIVEN = new RegExp(
  `^(Cut short|Broken word): .*(${[...LONG.split(' '), UNBROKEN, DECK.split(',')[0]].join('|')})`,
  'i',
);

const TOURS = process.env.TOUR
  ? process.env.TOUR.split(',').map((locale) => ({ locale, scale: 1 }))
  : [
      { locale: 'en', scale: 1 },
      { locale: 'en', scale: 2 },
    ];

/** A new translation has too many faults to wait long for each to pass. */
const eventually = expect.configure({ soft: true, ...(process.env.TOUR && { timeout: 3000 }) });

const beginning = (...message: Parameters<typeof saidLike>) => new RegExp(`^${saidLike(...message)}`);

function devicesFor(scale: number) {
  // The larger phone sets its buttons in larger type, so a label that fits one may not fit the other.
  if (process.env.TOUR) return [SMALL, PHONE];
  // Pictures take every pairing; a plain run gives large text to the phone with the least room.
  if (process.env.SHOTS) return [TABLET, SMALL, PHONE];
  return scale === 1 ? [TABLET, PHONE] : [SMALL];
}

async function startTour(page: Page, locale: string, scale: number) {
  const devices = devicesFor(scale);
  const browser = await page.context().newCDPSession(page);
  await setFontScale(page, scale);

  /** `axe` is off where another test runs it, which is only in English. */
  return async function look(screen: string, { axe = true } = {}) {
    // Each look starts on the device where the last one ended.
    for (const { name, insets, ...size } of devices.reverse()) {
      await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(size);
      const faults = async () =>
        (await page.evaluate(layoutFaults, insets)).filter((fault) => !FORGIVEN.test(fault));
      // New insets reach the app a moment after the new size.
      await eventually.poll(faults, `${screen}, ${name}`).toEqual([]);
      if (process.env.SHOTS)
        await page.screenshot({
          path: path.join(process.env.SHOTS, `${name}-${locale === 'en' ? scale : locale}-${screen}.jpg`),
        });
    }
    if (scale === 1 && (axe || locale !== 'en'))
      await expect.soft(expectAccessible(page), `${screen}, axe`).resolves.toBeUndefined();
  };
}

const NO_AXE = { axe: false };

for (const { locale, scale } of TOURS) {
  test.describe(`Tour in ${locale}, with text at ${scale * 100}%:`, () => {
    test.use({ locale });
    let look: Awaited<ReturnType<typeof startTour>>;
    let visit: (opener: string | RegExp, screen: string, options?: typeof NO_AXE) => Promise<void>;

    test.beforeEach(async ({ page }) => {
      look = await startTour(page, locale, scale);
      visit = async (opener, screen, options) => {
        await tap(page, opener);
        await look(screen, options);
        await tap(page, /^(Close|Back)$/);
      };
    });

    test('from a fresh install to the deal', async ({ page }) => {
      await openApp(page);
      await look('no-decks');
      await openTab(page, 'Game');
      await look('no-games');
      await visit('How to moderate', 'how-to');
      await openTab(page, 'Decks');
      await tap(page, 'Build deck');
      await look('builder', NO_AXE);
      await tap(page, 'Ready-made');
      await look('ready-made');
      await tap(page, /^First Howl[,，]/);
      await visit(beginning('odds.noFaces'), 'about-odds');
      await visit('Even it out', 'even-it-out', NO_AXE);
      await tap(page, 'Back');
      await visit(/^Required roles/, 'required');

      await tap(page, 'Generate');
      await look('deck', NO_AXE);
      await tap(page, 'Seer');
      await look('card');
      await visit(said('decks.swapRole', { role: BUNDLED_ROLES.get('seer') }), 'swap');
      await tap(page, 'Save');
      await page.getByRole('textbox', { name: local('Deck name') }).fill(DECK);
      await look('save');
      await tap(page, 'Save');
      await look('decks', NO_AXE);
      await tap(page, /^Friday/);
      await look('deck-detail');
      await tap(page, 'Start game');
      await look('ways-to-deal');
      await tap(page, /^Quick Play/);
      await new Arrange(page).paste(1, NAMES.join('\n'));
      await look('pasted-list', NO_AXE);
      await tap(page, said('seating.listConfirm', { count: NAMES.length }));
      await look('arrange', NO_AXE);
      await visit('Pull list', 'pull-list');
      await visit('Players', 'players', NO_AXE);
      await tap(page, 'Time');
      await page.getByText(beginning('pacing.fits', { likely: 20, most: 30 })).waitFor();
      await look('time', NO_AXE);
      await tap(page, 'Use this plan');
      await page.getByRole('radio', { name: local('No cards') }).click();
      await visit('Show cards', 'walk');
      await new Arrange(page).dealBy('Quick Play');
      await tap(page, 'Begin');
      await openTab(page, 'Decks');
      await tap(page, 'Start game');
      await tap(page, /^Roll call/);
      await look('roll-call');
    });

    test('the timer, settings and roles', async ({ page }) => {
      const search = (role: string) =>
        page.getByRole('searchbox', { name: local('Search roles') }).fill(role);
      await openApp(page);
      await openTab(page, 'Timer');
      await look('timer', NO_AXE);
      await visit('Edit lengths', 'lengths');
      await visit('Full-screen clock', 'table-clock', NO_AXE);
      await openTab(page, 'Settings');
      await look('settings', NO_AXE);
      await tap(page, 'My box');
      await look('box', NO_AXE);
      await search('Bodyguard');
      await visit(
        said('roleScreens.cardsOwnedOf', { role: BUNDLED_ROLES.get('bodyguard'), owned: 1 }),
        'cards-owned',
      );
      await tap(page, 'Back');
      await visit('Teach my cards', 'teach');
      await visit('Print card labels', 'labels', NO_AXE);
      await visit('Delete all data', 'question');
      await tap(page, 'Role guide');
      await look('guide', NO_AXE);
      await search('Alpha Wolf');
      await visit('Alpha Wolf', 'role', NO_AXE);
      await tap(page, 'Back');
      await tap(page, 'Custom roles');
      await look('custom-roles');
      await tap(page, 'New role');
      await look('new-role', NO_AXE);
      await visit('Change emblem', 'icons');
      await tap(page, 'Back');
      await tap(page, 'Back');
      await tap(page, 'About');
      await look('about', NO_AXE);
      await visit('Open-source licenses', 'licenses');
    });

    test('a game of 12, and the start of the next', async ({ page }) => {
      const board = new Board(page);
      await startGameWith(page, { roles: ROLES, names: NAMES });
      await look('opening');
      await board.skipOpening();
      await board.pick('Gus');
      await look('call');
      await board.pick('Fay');
      await look('choices');
      await board.next();
      await board.tile(LONG).click();
      await look('signal');
      await tap(page, 'Show a card');
      await look('show-cover', NO_AXE);
      await board.button('Hold to show').press('Enter');
      await look('shown-card');
      await page.keyboard.press('Enter');
      await tap(page, 'Done');
      await board.passUntil('Dawn 1');
      await look('dawn');
      await board.next();
      await look('revenge');
      await board.pick('Cy');
      await board.passUntil('Day 1');
      await look('day');
      await visit(beginning('timer.face.day', { time: '5:00' }), 'clock');
      await board.tile(LONG).click();
      await look('player', NO_AXE);
      await visit('Change role', 'change-role');
      await visit('Gone home', 'forecast');
      await tap(page, 'Close');
      await visit('Game menu', 'menu');
      for (const [item, screen] of Object.entries({
        'Who’s who': 'whos-who',
        'Game log': 'log',
        'Add a note': 'note',
        'Seat a latecomer': 'latecomer',
        'Change chairs': 'chairs',
        'Time and pace': 'pace',
      })) {
        await board.menu(item);
        await look(screen);
        await board.press('Close');
      }
      await board.accuse(LONG);
      await look('defense');
      await tap(page, beginning('timer.face.defense', { time: '1:00' }));
      await visit('Town square', 'square', NO_AXE);
      await board.readOn();
      await board.press('Count votes');
      await look('tally');
      await board.press('Cancel');
      await board.press('Eliminate');
      await look('game-over', NO_AXE);
      await board.press('Announce');
      await page.getByRole('radio', { name: local('The story') }).click();
      await look('recap');
      await board.press('Play again');
      await look('play-again', NO_AXE);
      await tap(page, 'Back');
      await look('games', NO_AXE);
      await openTab(page, 'Settings');
      await tap(page, /^Backup/);
      await look('backup');
      const saved = await saveBackup(page);
      await tap(page, 'Done');
      await chooseBackup(page, await saved.path());
      await board.button('Restore').waitFor();
      await look('restore');
    });

    test('people and standings', async ({ page }) => {
      await startGameWith(page, { roles: ROLES, names: NAMES });
      await seedSamples(page, { decks: 1, games: 5, people: 12 });
      await new Board(page).skipOpening();
      await new Board(page).passUntil('Day 1');
      for (const player of [1, 0, 2]) await sendCommand(page, { type: 'eliminate', player, quietly: true });
      for (const label of ['Announce', 'Change deck']) await tap(page, label);
      await look('next-game', NO_AXE);
      await tap(page, beginning('people.whosHere'));
      await look('whos-here');
      await visit('Saved deck', 'saved-deck', NO_AXE);
      await page.getByRole('checkbox', { name: 'Club 1' }).click();
      await visit('Edit group', 'group', NO_AXE);
      for (const label of ['Back', 'Back', 'Standings']) await tap(page, label);
      await expect(page.getByRole('radio', { name: local('All time') })).toBeVisible();
      await page.getByRole('checkbox', { name: 'Club 1' }).click();
      await look('standings');
      for (const label of ['Back', 'People']) await tap(page, label);
      await look('people');
      await tap(page, LONG);
      await expect(page.getByText(local('Roles held'))).toBeVisible();
      await look('person');
      await tap(page, 'Edit');
      await visit(/^Split/, 'split', NO_AXE);
      await tap(page, 'Edit');
      await visit('Forget', 'forget', NO_AXE);
    });

    for (const players of [5, 68]) {
      test(`a table of ${players}`, async ({ page }) => {
        const board = new Board(page);
        await startGameWith(page, { roles: plainRoles(players), names: NAMES.slice(0, players) });
        await board.skipOpening();
        await look(`night-of-${players}`, NO_AXE);
        await board.passUntil('Day 1');
        await board.press('Hide secrets');
        if (players === 5) {
          await board.press('Game menu');
          await page.getByRole('radio', { name: local('Room') }).click();
        }
        await look(`day-of-${players}`, { axe: players === 5 });
      });
    }

    test('a call with five choices', async ({ page }) => {
      const board = new Board(page);
      await startGameWith(page, { roles: [...ROLES.slice(0, 2), 'magician', ...Array(9).fill('villager')] });
      await board.skipOpening();
      while ((await board.title.textContent()) !== translated('Magician')) await board.next();
      await look('five-choices', NO_AXE);
    });

    test('scanning', async ({ page }) => {
      const camera = await startScanning(page);
      await look('scan');
      await visit('Scan options', 'scan-options');
      await camera.show(labeledCard(labelCode('seer')));
      await page.getByRole('textbox', { name: local('Name') }).fill(LONG);
      await look('scan-name');
      await tap(page, 'Use name');
      await tap(page, 'Take photo');
      await visit(new RegExp(`^1\\D+${LONG}`), 'scan-seat');
      await camera.show(microQrCard('7731'));
      await expect(page.getByText(local('Card not recognised'))).toBeVisible();
      await look('scan-unknown', NO_AXE);
      await visit('Pick role', 'scan-pick');

      await refuseCamera(page);
      await startSetUpWith(page, { roles: FIVE_ROLES, mode: 'scan' });
      await expect(page.getByText(local('No camera access'))).toBeVisible();
      await look('scan-denied', NO_AXE);
    });
  });
}
