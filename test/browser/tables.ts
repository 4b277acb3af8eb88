// Shortcuts to a prepared table, through the workbench that the dev entry exposes.
import type { Page } from '@playwright/test';
import type { Workbench } from '../../dev/workbench';
import { playBotGame } from '../../scripts/playtest/bot';
import type { Command, Game } from '../../src/engine';
import type { GameSetup } from '../../src/engine/game/record';
import { newSeating } from '../../src/engine/seating/deal';
import type { Settings } from '../../src/services/storage/settings';
import type { Change } from '../../src/services/storage/types';
import {
  deckChange,
  gameChange,
  plainRoles,
  sampleDeck,
  savedGame,
  setupFor,
  type SampleTable,
} from '../storage/samples';
import { openApp, openTab, tap } from './fixtures';
import { literal, said } from './language';

declare const workbench: Workbench;

interface PreparedTable extends SampleTable {
  /** How many players, from the first seat on, have a photo. */
  faces?: number;
  settings?: Partial<Settings>;
}

export const setSettings = (page: Page, patch: Partial<Settings>) =>
  page.evaluate((it) => workbench.setSettings(it), patch);

/** Plays a command on the open game, as a tap would, and gives the refusal. */
export const sendCommand = (page: Page, command: Command) =>
  page.evaluate((it) => workbench.send(it), command);

export const failWrites = (page: Page, full: boolean) =>
  page.evaluate((it) => void (workbench.disk.full = it), full);

export const photoCount = (page: Page) =>
  page.evaluate(() => workbench.saveNow().then(workbench.countPhotos));

/** Watches until the app's own save has ended, well or badly. It starts none. */
export const savingEnded = (page: Page) =>
  page.evaluate(async () => {
    do await new Promise((later) => setTimeout(later, 2));
    while (workbench.isSaving());
  });

/** Waits for the app to try a failed save again. */
export const allSaved = (page: Page) => page.waitForFunction(() => !workbench.isBehind());

/** A force-quit a moment after the last tap. The app isn't told that it is being left, or it would save. */
export async function restart(page: Page) {
  await savingEnded(page);
  await page.evaluate(() => addEventListener('visibilitychange', (event) => event.stopPropagation(), true));
  await openApp(page);
}

function drawFaces(page: Page, count: number): Promise<string[]> {
  return page.evaluate(
    (length) =>
      Array.from({ length }, (_, seat) => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 128, height: 128 });
        const pen = canvas.getContext('2d')!;
        const discs = [
          [64, 128, `hsl(${seat * 47} 45% 70%)`],
          [150, 62, '#334'],
          [56, 30, '#d9a57b'],
        ] as const;
        for (const [y, size, color] of discs) {
          pen.fillStyle = color;
          pen.beginPath();
          pen.arc(64, y, size, 0, 2 * Math.PI);
          pen.fill();
        }
        return workbench.keepPhoto(canvas.toDataURL('image/jpeg').split(',')[1]!);
      }),
    count,
  );
}

async function prepare(
  page: Page,
  { faces = 0, settings = {}, ...table }: PreparedTable,
): Promise<GameSetup> {
  await openApp(page);
  await setSettings(page, settings);
  return setupFor({ ...table, photoIds: [...(await drawFaces(page, faces)), ...(table.photoIds ?? [])] });
}

/** Starts the app, and lands on the board of a new game with these roles in these seats. */
export async function startGameWith(page: Page, table: PreparedTable) {
  const setup = await prepare(page, table);
  const onBoard = await page.evaluate(() => workbench.hasGame());
  await page.evaluate((it) => workbench.begin(it), setup);
  if (onBoard) return restart(page);
  await openTab(page, 'Game');
  await tap(page, 'Resume game');
}

/** Starts the app, and lands on the set-up of this deck, shuffled. */
export async function startSetUpWith(page: Page, table: PreparedTable) {
  const setup = await prepare(page, table);
  const players = setup.seats.map((seat, at) => ({ ...seat, name: table.names?.[at] ?? '' }));
  await page.evaluate((it) => workbench.seat(it), newSeating(setup, setup.mode, setup.seed, players));
  await openTab(page, 'Game');
  await tap(page, new RegExp(`^${literal(said('games.settingUp'))},`));
}

/** Writes straight to the open app's database, and restarts. */
export async function storeChanges(page: Page, changes: Change[]) {
  await page.evaluate((json) => workbench.store(JSON.parse(json)), JSON.stringify(changes));
  await restart(page);
}

/** Stores a game that was played in Node as the latest one, and restarts: onto its board, unless it is over. */
export const storeGame = (page: Page, game: Game) =>
  storeChanges(page, [gameChange(game, new Date().toISOString())]);

/** Fills the open app's database with saved decks, finished games and the people who played them, and restarts. */
export async function seedSamples(page: Page, { decks = 0, games = 0, people = 0 }) {
  const changes = Array.from({ length: decks }, (_, at) => deckChange(sampleDeck(at + 1)));
  await page.evaluate((it) => workbench.store(it), changes);
  const originals = JSON.stringify(
    [1, 2, 3, 4, 5].map((seed) => savedGame(playBotGame({ roleIds: plainRoles(8), seed }))),
  );
  await page.evaluate(([json, ...counts]) => workbench.storeCopies(JSON.parse(json), ...counts), [
    originals,
    games,
    people,
  ] as const);
  await restart(page);
}
