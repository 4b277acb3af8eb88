// Someone who taps or holds anything, types anything, picks any file, and restarts the app on a whim.
import { readFile } from 'node:fs/promises';
import type { FileChooser } from '@playwright/test';
import type { Random } from '../../src/engine/random';
import type { Control, ScreenSnapshot, FastDriver } from './fastDriver';
import { followLocale, said, translated } from './language';

export const AWKWARD_NAMES = [
  `O'Hara "Jr"`,
  '<img src=x><b>Bo',
  'ليلى',
  'דוד לוי',
  '👩‍👩‍👧 🐺',
  "') OR 1=1 --",
  '$& {0} %s \\ &amp;',
];

const AWKWARD_TEXTS = [
  ...AWKWARD_NAMES,
  ...['', '   ', '\u200b', '\u202eevil', 'e\u0301'.repeat(21), 'x'.repeat(3000), 'constructor', '__proto__'],
  ...[
    '0',
    '-3',
    '5',
    '9',
    '68',
    '1e9',
    '٧',
    '0:05',
    '99:99',
    'Ann, Bo; Cy\tDi',
    "'); DROP TABLE games",
    'wolf',
    '(',
  ],
];

type Key = Parameters<typeof said>[0];

const DAMAGE: Key[] = ['storage.couldNotSave', 'storage.gameDamaged', 'storage.damaged'];
/** The first of these that is on the screen leads out. A card that is shown has to be let go of first. */
const WAYS_OUT: Key[] = [
  'common.discard',
  'seating.leave',
  'kit.holding',
  'common.close',
  'common.back',
  'common.done',
];
const HOMES: Key[] = ['help.appName', 'decks.title', 'games.title', 'timer.title', 'settings.title'];
const LONGEST_WAY_HOME = 60;
const LONG_PRESS_MS = 600;
const TRAIL_LENGTH = 25;

export class Monkey {
  /** Its latest moves, to tell how it came to a fault. */
  readonly trail: string[] = [];
  readonly places = new Set<string>();
  private readonly tried = new Map<string, number>();
  private snapshot!: ScreenSnapshot;
  private lastDownload = Promise.resolve(Buffer.from('Not a backup'));
  private chooser: FileChooser | undefined;

  constructor(
    private readonly driver: FastDriver,
    private readonly dice: Random,
  ) {
    driver.page.on('filechooser', (chooser) => (this.chooser = chooser));
    driver.page.on('download', (download) => {
      const earlier = this.lastDownload;
      // The end of the test may cut it short.
      this.lastDownload = download
        .path()
        .then((file) => readFile(file))
        .catch(() => earlier);
    });
  }

  async look() {
    this.see(await this.driver.look());
  }

  async move() {
    const roll = this.dice(400);
    if (this.chooser) return this.chooseFile(this.chooser);
    if (roll === 0) return this.reload();
    if (roll < 20 && (await this.pressBack())) return;

    for (const control of this.byCuriosity()) {
      if (await (roll >= 397 ? this.hold(control) : this.tap(control, roll < 60 ? 2 : roll < 70 ? 0 : 1)))
        return;
    }
    // All that it saw may have been redrawn since.
    await this.goHome();
  }

  /** There is no dead end where Close and Back lead to a tab's first screen. */
  async goHome() {
    await this.look();
    for (let step = 0; !this.isHome(); step++) {
      if (step === LONGEST_WAY_HOME) throw new Error(`A dead end: ${JSON.stringify(this.snapshot)}`);
      const exit = this.find(...WAYS_OUT);
      if (exit && (await this.tap(exit, 1))) continue;
      // A toast can lie over Back for a few seconds.
      await this.driver.page.waitForTimeout(250);
      await this.look();
    }
  }

  private isHome() {
    return !this.snapshot.inSheet && HOMES.some((key) => said(key) === this.snapshot.heading);
  }

  private see(snapshot: ScreenSnapshot) {
    if (snapshot.locale !== this.snapshot?.locale) followLocale(snapshot.locale);
    if (snapshot.heading === said('storage.crash')) throw new Error('A screen crashed');
    const damage = snapshot.alerts.find((alert) => DAMAGE.some((key) => alert.includes(said(key))));
    if (damage) throw new Error(damage);
    this.snapshot = snapshot;
    this.places.add(snapshot.heading.replace(/\d+/g, 'N'));
  }

  private note(move: string) {
    if (this.trail.push(`${this.snapshot.heading}: ${move}`) > TRAIL_LENGTH) this.trail.shift();
  }

  private find(...keys: Key[]) {
    return keys.map((key) => this.snapshot.controls.find(({ label }) => label === said(key))).find(Boolean);
  }

  private kindOf({ role, area, label }: Control) {
    const place = role === 'tab' ? 'tabs' : this.snapshot.heading;
    return `${place} ${area} ${role} ${area === translated('Players') ? '' : label.split(' ')[0]}`.replace(
      /\d+/g,
      '',
    );
  }

  /** The controls in a random order that favors the less tried, or it would never get far from a tab. */
  private byCuriosity() {
    const weariness = (control: Control) =>
      control.area === translated('Next step')
        ? 0.3
        : Math.sqrt(1 + (this.tried.get(this.kindOf(control)) ?? 0));
    return this.snapshot.controls
      .map((control) => ({ control, rank: this.dice(10_000) * weariness(control) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ control }) => control);
  }

  private async tap(control: Control, times: number) {
    const kind = this.kindOf(control);
    const snapshot = await this.driver.tryTap(control, times, times === 0 || this.dice(5) === 0);
    if (!snapshot) return false;
    this.note(`${['slide off', 'tap', 'double tap'][times]} "${control.label}"`);
    this.tried.set(kind, 1 + (this.tried.get(kind) ?? 0));
    this.see(snapshot);
    if (control.role === 'textbox' || control.role === 'searchbox') await this.type();
    return true;
  }

  private async hold(control: Control) {
    const spot = await this.driver.spotOf(control);
    if (!spot) return false;
    this.note(`hold "${control.label}"`);
    await this.driver.page.mouse.click(spot.x, spot.y, { delay: LONG_PRESS_MS });
    await this.look();
    return true;
  }

  /** Hands over the backup that it saved last, now and then cut short. */
  private async chooseFile(chooser: FileChooser) {
    this.chooser = undefined;
    const whole = this.dice(3) > 0;
    const buffer = (await this.lastDownload).subarray(0, whole ? undefined : -5);
    this.note(`choose a ${whole ? 'whole' : 'cut'} file`);
    await chooser.setFiles({ name: 'chosen.backup', mimeType: 'application/octet-stream', buffer });
    await this.look();
  }

  private async type() {
    const { keyboard } = this.driver.page;
    const text = AWKWARD_TEXTS[this.dice(AWKWARD_TEXTS.length)]!;
    this.note(`type ${JSON.stringify(text.slice(0, 30))}`);
    await keyboard.press('ControlOrMeta+a');
    await (text === '' ? keyboard.press('Backspace') : keyboard.insertText(text));
    if (this.dice(3) === 0) await keyboard.press('Enter');
    await this.look();
  }

  /** Escape stands in for Android's Back over a sheet, and the header's arrow does on a screen. */
  private async pressBack() {
    const back = this.find('common.back');
    if (!this.snapshot.inSheet) return back !== undefined && this.tap(back, 1);
    this.note('back');
    await this.driver.page.keyboard.press('Escape');
    await this.look();
    return true;
  }

  private async reload() {
    this.note('reload');
    await this.driver.page.reload();
    this.chooser = undefined;
    // It may come back in another language than it was left in.
    await this.driver.page
      .locator('[role=tablist], [role=group], [role=dialog]')
      .first()
      .waitFor({ state: 'attached' });
    await this.look();
  }
}
