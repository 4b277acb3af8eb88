// Looks and taps in one trip to the page, for tests that make thousands of taps.
import type { Page } from '@playwright/test';

export interface Control {
  index: number;
  role: string;
  label: string;
  /** The label of the group or region that it lies in. */
  area: string;
  checked: boolean;
}

export interface Sight {
  /** The title of the top sheet, or else of the screen. */
  heading: string;
  inSheet: boolean;
  /** The heading of the board's step card. */
  step: string;
  alerts: string[];
  /** Those that are enabled, and under no sheet. */
  controls: Control[];
}

function growThumb() {
  const GUARD_MS = { from: 300, to: 400 };
  const CONTROLS =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';
  const guards = new Map<unknown, () => void>();
  const { setTimeout: later, clearTimeout: cancel } = window;
  let controls: HTMLElement[] = [];

  Object.assign(window, {
    setTimeout(run: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) {
      if (ms < GUARD_MS.from || ms > GUARD_MS.to) return later(run, ms, ...args);
      const fire = () => {
        clearTimeout(id);
        run(...args);
      };
      const id = later(fire, ms);
      guards.set(id, fire);
      return id;
    },
    clearTimeout(id: number) {
      guards.delete(id);
      cancel(id);
    },
  });

  const drawn = () => scheduler.postTask(() => {});

  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => !element.closest('[aria-hidden=true], [inert]') && element.checkVisibility(),
    );

  function look(): Sight {
    const [sheet] = shown('[role=dialog], [role=alertdialog]');
    controls = shown(CONTROLS).filter((control) => !control.matches('[aria-disabled=true], :disabled'));
    return {
      heading: sheet?.ariaLabel ?? shown('[role=heading]')[0]?.textContent ?? '',
      inSheet: sheet !== undefined,
      step: shown('[aria-label=Step] [role=heading]')[0]?.textContent ?? '',
      alerts: shown('[role=alert]').map((alert) => alert.textContent),
      controls: controls.map((control, index) => ({
        index,
        role: control.role ?? 'textbox',
        label: control.ariaLabel ?? control.textContent,
        area: control.closest('[role=group], [role=region], [role=radiogroup]')?.ariaLabel ?? '',
        checked: control.ariaChecked === 'true',
      })),
    };
  }

  /** Scrolls to a control, and finds a spot on it that nothing covers. */
  function spotOn(control: HTMLElement) {
    for (const block of ['nearest', 'center'] as const) {
      control.scrollIntoView({ block, inline: 'nearest' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const spot = [x + width / 2, y + height / 2] as const;
      if (control.contains(document.elementFromPoint(...spot))) return spot;
    }
    return null;
  }

  const thumb = {
    /** Skips the wait for each double-tap guard. JSON crosses to the test much faster than objects do. */
    async look() {
      await drawn();
      for (const fire of [...guards.values()]) fire();
      await drawn();
      await drawn();
      return JSON.stringify(look());
    },
    async tap(index: number, times: number) {
      const control = controls[index]!;
      const spot = spotOn(control);
      if (!spot) return null;
      if (control.matches('input, textarea')) control.focus();
      for (let tap = 0; tap < times; tap++) {
        document.elementFromPoint(...spot)?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
        await drawn();
      }
      return thumb.look();
    },
  };
  return Object.assign(window, { thumb }).thumb;
}

/** Painting without a GPU costs more than all the rest. Layout and hit testing go on without it. */
function skipPainting() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('#root { opacity: 0 }');
  document.adoptedStyleSheets = [sheet];
}

declare const thumb: ReturnType<typeof growThumb>;

export class Thumb {
  private constructor(readonly page: Page) {}

  /** Call it before the app opens. */
  static async on(page: Page, { painted = Boolean(process.env.SHOTS) } = {}) {
    await page.addInitScript(growThumb);
    if (!painted) await page.addInitScript(skipPainting);
    return new Thumb(page);
  }

  async look(): Promise<Sight> {
    return JSON.parse(await this.page.evaluate(() => thumb.look()));
  }

  /** A list draws its rows only after it has been measured. */
  async lookOnceLaidOut() {
    await this.page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    return this.look();
  }

  /** Takes a control of the latest sight. Null when it is covered or gone. */
  async tryTap({ index }: Control, times = 1): Promise<Sight | null> {
    const sight = await this.page.evaluate((args) => thumb.tap(...args), [index, times] as const);
    return sight === null ? null : JSON.parse(sight);
  }

  async tap(control: Control): Promise<Sight> {
    const sight = await this.tryTap(control);
    if (!sight) throw new Error(`"${control.label}" is covered, and can't be tapped`);
    return sight;
  }
}

export function labeled({ controls, heading }: Sight, label: string): Control {
  const found = controls.findLast((control) => control.label === label);
  if (!found) throw new Error(`No "${label}" on "${heading}", only: ${controls.map((it) => it.label)}`);
  return found;
}
