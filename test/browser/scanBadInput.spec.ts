import { labelsFor } from '../../src/engine/scan/labels';
import { blurred, face, labelCode, labeledCard, nameCard, poster } from '../camera/pictures';
import { pretendCamera } from '../camera/pretendCamera';
import { deckChange, OWL, sampleDeck } from '../storage/samples';
import { button, expect, openApp, shot, tap, test } from './fixtures';
import { CARDS_ALONE, FIVE_ROLES, playerLabels, playerTiles, prompt, startScanning } from './scanning';
import { failWrites, photoCount, restart } from './tables';
import { doubleTap } from './touch';

test('Codes that are no card get a plain message, and the players scanned stay', async ({
  page,
  context,
}) => {
  const tabs = context.pages().length;
  const camera = await startScanning(page, { settings: CARDS_ALONE });
  await camera.show(labeledCard(labelCode('seer')));
  await expect(playerTiles(page)).toHaveCount(1);

  await camera.show(poster('https://example.com/menu'));
  await expect(page.getByRole('alert').filter({ hasText: 'Card not recognised' })).toContainText(
    'web address',
  );

  await camera.show(poster('1234567890'.repeat(200)));
  // A frame of the first poster may still be on its way, and Retry reads it again.
  await expect(async () => {
    if (await button(page, 'Retry').isVisible()) await tap(page, 'Retry');
    await expect(page.getByText('That is not a card')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await camera.show(labeledCard(labelCode('werewolf'), labelCode('villager')));
  await expect(page.getByText('One card at a time')).toBeVisible();
  await expect(playerTiles(page)).toHaveCount(1);

  await camera.show(labeledCard(labelCode('werewolf')));
  await expect(playerTiles(page)).toHaveCount(2);
  expect(context.pages()).toHaveLength(tabs);
});

test('A custom role outside the deck warns unnamed, and accepting it leaves the saved deck', async ({
  page,
}) => {
  const camera = await pretendCamera(page);
  await openApp(page);
  await page.evaluate(
    (changes) => workbench.store(changes),
    [
      deckChange(sampleDeck(1, { roleIds: FIVE_ROLES })),
      { place: 'customRoles', key: OWL.id, value: { role: OWL, retired: false } },
    ],
  );
  await openApp(page);
  for (const label of [/^Deck 1/, 'Start game', /^Scan/]) await tap(page, label);

  await camera.show(labeledCard(labelsFor([{ role: OWL, count: 1 }])[0].code));
  await expect(page.getByText('This card is not in the deck')).toBeVisible();
  await expect(page.getByText(OWL.name)).toBeHidden();
  await shot(page, 'scan-outside');
  await tap(page, 'Which role?');
  await expect(button(page, OWL.name)).toBeVisible();
  await tap(page, 'Accept card');
  await expect(playerTiles(page)).toHaveCount(1);

  await restart(page);
  await tap(page, /^Deck 1/);
  await expect(button(page, /^Villager × 3/)).toBeVisible();
  await expect(button(page, /^Night Owl/)).toHaveCount(0);
});

test('A blurred name card and a full disk each get a message, and lose nothing', async ({ page }) => {
  const camera = await startScanning(page);
  await camera.show(labeledCard(labelCode('seer')));
  await expect(prompt(page, 'Seat 1’s name')).toBeVisible();
  await camera.show(blurred(nameCard('Hannah')));
  await expect(page.getByText('Could not read a name')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hannah');
  await doubleTap(button(page, 'Use name'), 120);
  await expect(prompt(page, 'Hannah’s face')).toBeVisible();

  await failWrites(page, true);
  await camera.show(face(1));
  await tap(page, 'Take photo');
  await expect(page.getByText('Could not save')).toBeVisible();
  expect(await playerLabels(page)).toEqual(['1. Hannah, scanned']);
  await failWrites(page, false);
  expect(await photoCount(page)).toBe(1);
});

test.describe(() => {
  test.use({ expectedFaults: /Failed to load resource|wasm|ArrayBuffer instantiation/ });

  test('A missing decoder or reader is reported, and the set-up goes on by hand', async ({
    page,
    context,
  }) => {
    await context.route(/zxing_reader|traineddata/, (route) => route.fulfill({ status: 404 }));
    await startScanning(page);
    await expect(page.getByText('The card reader did not start')).toBeVisible();
    await shot(page, 'scan-no-decoder');
    await tap(page, 'Pick role');
    await tap(page, 'Seer');
    await expect(page.getByText('The name reader did not start')).toBeVisible();
    await tap(page, 'Skip');
    await expect(prompt(page, 'Seat 1’s face')).toBeVisible();
    await tap(page, 'Skip');
    await expect(prompt(page, 'Seat 2’s card')).toBeVisible();
  });
});
