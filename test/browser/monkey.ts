// Someone who taps anything, types anything, and restarts the app on a whim.
import type { Random } from '../../src/engine/random';
import { openApp } from './fixtures';
import type { Control, ScreenSnapshot, FastDriver } from './fastDriver';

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

const CRASHED = 'Something went wrong';
const WAYS_OUT = [/^(Discard|Leave)$/, /^Close$/, /^Back$/];
const HOMES = /^(Decks|Games?|Timer|Settings)$/;
const LONGEST_WAY_HOME = 40;
const TRAIL_LENGTH = 25;

export class Monkey {
  /** Its latest moves, to tell how it came to a fault. */
  readonly trail: string[] = [];
  readonly places = new Set<string>();
  private readonly tried = new Map<string, number>();
  private snapshot!: ScreenSnapshot;

  constructor(
    private readonly driver: FastDriver,
    private readonly dice: Random,
  ) {}

  async look() {
    this.see(await this.driver.look());
  }

  async move() {
    const roll = this.dice(400);
    if (roll === 0) return this.reload();
    if (roll < 20 && (await this.pressBack())) return;

    for (const control of this.byCuriosity()) {
      if (await this.tap(control, roll < 60 ? 2 : 1)) return;
    }
    // All that it saw may have been redrawn since.
    await this.goHome();
  }

  /** There is no dead end where Close and Back lead to a tab's first screen. */
  async goHome() {
    await this.look();
    for (let step = 0; this.snapshot.inSheet || !HOMES.test(this.snapshot.heading); step++) {
      if (step === LONGEST_WAY_HOME) throw new Error(`A dead end: ${JSON.stringify(this.snapshot)}`);
      const exit = this.find(...WAYS_OUT);
      if (exit && (await this.tap(exit, 1))) continue;
      // A toast can lie over Back for a few seconds.
      await this.driver.page.waitForTimeout(250);
      await this.look();
    }
  }

  private see(snapshot: ScreenSnapshot) {
    if (snapshot.heading === CRASHED) throw new Error('A screen crashed');
    const damage = snapshot.alerts.find((alert) => /Could not save|damaged/.test(alert));
    if (damage) throw new Error(damage);
    this.snapshot = snapshot;
    this.places.add(snapshot.heading.replace(/\d+/g, 'N'));
  }

  private note(move: string) {
    if (this.trail.push(`${this.snapshot.heading}: ${move}`) > TRAIL_LENGTH) this.trail.shift();
  }

  private find(...labels: RegExp[]) {
    return labels.map((label) => this.snapshot.controls.find((it) => label.test(it.label))).find(Boolean);
  }

  private kindOf({ role, area, label }: Control) {
    const place = role === 'tab' ? 'tabs' : this.snapshot.heading;
    return `${place} ${area} ${role} ${area === 'Players' ? '' : label.split(' ')[0]}`.replace(/\d+/g, '');
  }

  /** The controls in a random order that favors the less tried, or it would never get far from a tab. */
  private byCuriosity() {
    const weariness = (control: Control) =>
      control.area === 'Next step' ? 0.3 : Math.sqrt(1 + (this.tried.get(this.kindOf(control)) ?? 0));
    return this.snapshot.controls
      .map((control) => ({ control, rank: this.dice(10_000) * weariness(control) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ control }) => control);
  }

  private async tap(control: Control, times: number) {
    const kind = this.kindOf(control);
    const snapshot = await this.driver.tryTap(control, times);
    if (!snapshot) return false;
    this.note(`${times === 1 ? 'tap' : 'double tap'} "${control.label}"`);
    this.tried.set(kind, 1 + (this.tried.get(kind) ?? 0));
    this.see(snapshot);
    if (control.role === 'textbox' || control.role === 'searchbox') await this.type();
    return true;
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
    const back = this.find(/^Back$/);
    if (!this.snapshot.inSheet) return back !== undefined && this.tap(back, 1);
    this.note('back');
    await this.driver.page.keyboard.press('Escape');
    await this.look();
    return true;
  }

  private async reload() {
    this.note('reload');
    await openApp(this.driver.page);
    await this.look();
  }
}
