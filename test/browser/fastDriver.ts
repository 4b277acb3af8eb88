// Looks and taps in one trip to the page, for tests that make thousands of taps.
import type { Page } from '@playwright/test';
import { spaceOutClicks } from './fixtures';
import { skipPainting } from './painting';

export interface Control {
  index: number;
  role: string;
  label: string;
  /** The label of the group or region that it lies in. */
  area: string;
  checked: boolean;
  /** Nothing follows it in its row. */
  last: boolean;
}

export interface ScreenSnapshot {
  /** The title of the top sheet, or else of the screen. */
  heading: string;
  inSheet: boolean;
  /** The language that the app speaks. */
  locale: string;
  /** The heading of the board's step card. */
  step: string;
  alerts: string[];
  /** Those that are enabled, and under no sheet. */
  controls: Control[];
}

declare function skipASecond(): void;

function installDriver() {
  const CONTROLS =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';
  let controls: HTMLElement[] = [];
  let hasMoved = () => false;

  const drawn = () => scheduler.postTask(() => {});

  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => !element.closest('[aria-hidden=true], [inert]') && element.checkVisibility(),
    );

  function look(): ScreenSnapshot {
    const [sheet] = shown('[role=dialog], [role=alertdialog]');
    const [title] = shown('[role=heading]');
    controls = shown(CONTROLS).filter((control) => !control.matches('[aria-disabled=true], :disabled'));
    return {
      heading: sheet?.ariaLabel ?? (title?.textContent || title?.ariaLabel) ?? '',
      inSheet: sheet !== undefined,
      locale: document.documentElement.lang,
      step: shown('[aria-label=Step] [role=heading]')[0]?.textContent ?? '',
      alerts: shown('[role=alert]').map((alert) => alert.textContent),
      controls: controls.map((control, index) => ({
        index,
        role: control.role ?? 'textbox',
        label: control.ariaLabel ?? control.textContent,
        area: control.closest('[role=group], [role=region], [role=radiogroup]')?.ariaLabel ?? '',
        checked: (control.ariaChecked ?? control.ariaSelected) === 'true',
        last: !control.nextElementSibling,
      })),
    };
  }

  /** Scrolls to a control, and finds a spot on it that nothing covers. */
  function spotOn(control: HTMLElement) {
    skipASecond();
    for (const block of ['nearest', 'center'] as const) {
      control.scrollIntoView({ block, inline: 'nearest' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const spot = [x + width / 2, y + height / 2] as const;
      hasMoved = () => {
        const now = control.getBoundingClientRect();
        return now.x !== x || now.y !== y;
      };
      if (control.contains(document.elementFromPoint(...spot))) return spot;
    }
    return null;
  }

  const driver = {
    spotOf: (index: number) => spotOn(controls[index]!),
    hasMoved: () => hasMoved(),
    /** JSON crosses to the test much faster than objects do. */
    async look() {
      await drawn();
      await drawn();
      await drawn();
      while (document.querySelector('[aria-busy=true]')) await drawn();
      return JSON.stringify(look());
    },
    async tap(index: number, times: number, rests: boolean) {
      const control = controls[index]!;
      const spot = spotOn(control);
      if (!spot) return null;
      if (control.matches('input, textarea')) control.focus();
      const [clientX, clientY] = spot;
      if (rests) {
        const thumb = { bubbles: true, clientX, clientY };
        control.dispatchEvent(new MouseEvent('mousedown', { ...thumb, buttons: 1 }));
        await new Promise(requestAnimationFrame);
        await drawn();
        control.dispatchEvent(new MouseEvent('mouseup', thumb));
      }
      for (let count = 1; count <= times; count++) {
        // A click with no count is a screen reader's, which the double-tap guard lets through.
        const click = { bubbles: true, clientX, clientY, detail: times === 1 ? 0 : count };
        document.elementFromPoint(...spot)?.dispatchEvent(new MouseEvent('click', click));
        await drawn();
      }
      return driver.look();
    },
  };
  return Object.assign(window, { driver }).driver;
}

declare const driver: ReturnType<typeof installDriver>;

export class FastDriver {
  private constructor(readonly page: Page) {}

  /** Call it before the app opens. */
  static async on(page: Page, { painted = Boolean(process.env.SHOTS) } = {}) {
    await page.addInitScript(spaceOutClicks);
    await page.addInitScript(installDriver);
    if (!painted) await page.addInitScript(skipPainting);
    return new FastDriver(page);
  }

  async look(): Promise<ScreenSnapshot> {
    return JSON.parse(await this.page.evaluate(() => driver.look()));
  }

  /** A list draws its rows only after it has been measured. */
  async lookOnceLaidOut() {
    await this.page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    return this.look();
  }

  /** Takes a control of the latest snapshot. Null when it is covered or gone. A thumb that `rests` gives it time to prepare. */
  async tryTap({ index }: Control, times = 1, rests = false): Promise<ScreenSnapshot | null> {
    const snapshot = await this.page.evaluate((args) => driver.tap(...args), [index, times, rests] as const);
    return snapshot === null ? null : JSON.parse(snapshot);
  }

  /** Scrolls to a control of the latest snapshot. Null when it is covered or gone. */
  async spotOf({ index }: Control) {
    const spot = await this.page.evaluate((at) => driver.spotOf(at), index);
    return spot && { x: spot[0], y: spot[1] };
  }

  /** Whether the control that was last aimed at has left its place since. */
  hasMoved() {
    return this.page.evaluate(() => driver.hasMoved());
  }

  async tap(control: Control): Promise<ScreenSnapshot> {
    const snapshot = await this.tryTap(control);
    if (!snapshot) throw new Error(`"${control.label}" is covered, and can't be tapped`);
    return snapshot;
  }
}

export function labeled({ controls, heading }: ScreenSnapshot, label: string): Control {
  const found = controls.findLast((control) => control.label === label);
  if (!found) throw new Error(`No "${label}" on "${heading}", only: ${controls.map((it) => it.label)}`);
  return found;
}
