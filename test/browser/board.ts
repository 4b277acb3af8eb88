// The Game Board as a moderator uses it: by what is on the screen, and nothing else.
import type { Locator, Page } from '@playwright/test';
import { literal, local, said, saidLike, translated } from './language';

type Target = string | RegExp | Locator;

const inSeat = () => `, ${saidLike('board.tile.seat', { seat: 2 })}`;

export class Board {
  constructor(readonly page: Page) {}

  /** "Night 2", "Dawn 2", "Day 2" or "Game Over". */
  get banner() {
    const phases = (['night', 'dawn', 'day'] as const).map((phase) =>
      saidLike(`phase.${phase}`, { count: 2 }),
    );
    const name = new RegExp(`^(${[...phases, saidLike('over.title')].join('|')})$`);
    return this.page.getByRole('heading', { level: 1, name });
  }

  /** The card with the words to read. */
  get step() {
    return this.page.getByRole('region', { name: local('Step') });
  }

  /** "Seer", "Nightfall", "Ann is accused". */
  get title() {
    return this.step.getByRole('heading');
  }

  get secrets() {
    return this.step.getByRole('group', { name: local('Only for you') });
  }

  /** A role's options and the day powers. A label holds ", barred: " when it can't be chosen. */
  get choices() {
    return this.step.getByRole('group', { name: local('Choices') }).getByRole('checkbox');
  }

  /** Each is named "Ann, seat 1, Seer", then any of "dead", "gone home", marks, "accused", "awake", "picked", "barred: …". */
  get tiles() {
    return this.page
      .getByRole('group', { name: local('Players') })
      .getByRole('button', { name: new RegExp(inSeat()) });
  }

  get bigButton() {
    return this.page
      .getByRole('group', { name: local('Next step') })
      .getByRole('button')
      .last();
  }

  /** The top sheet. */
  get sheet() {
    return this.page.getByRole('dialog');
  }

  /** A player's tile, or their row in the top sheet or on Game Over. */
  tile(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${literal(name)}${inSeat()}`) });
  }

  /** What is printed under a tile's name: its number, photo, emblem and role. */
  face(name: string) {
    return this.tile(name).locator('xpath=preceding-sibling::*[1]');
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name: local(name), exact: true });
  }

  press(target: Target) {
    return (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).click();
  }

  /** Turns to the last page of a long reading. */
  async readOn() {
    while ((await this.bigButton.getAttribute('aria-label')) === said('board.readOn'))
      await this.bigButton.click();
  }

  /** Moves on with the big button; while that waits for a choice, with the small one beside it. */
  async next() {
    await this.readOn();
    await this.page
      .getByRole('group', { name: local('Next step') })
      .getByRole('button', { disabled: false })
      .last()
      .click();
  }

  /** Answers a prompt: taps these players, then the big button. */
  async pick(...names: string[]) {
    for (const name of names) await this.tile(name).click();
    await this.next();
  }

  /** From the welcome to the first call, or to the roll call. */
  async skipOpening() {
    await this.press('Skip opening');
    await this.next();
  }

  /** Makes no choice at every step until the banner reads `phase`. */
  async passUntil(phase: string) {
    while ((await this.banner.textContent()) !== translated(phase)) await this.next();
  }

  async accuse(name: string) {
    await this.press('Accuse');
    await this.tile(name).click();
    await this.readOn();
  }

  async eliminate(name: string) {
    await this.press('Eliminate');
    await this.pick(name);
  }

  /** Also answers the question that follows a day with no elimination. */
  async endDay() {
    await this.readOn();
    await this.press('End day');
    if (await this.sheet.isVisible()) await this.press('End day');
  }

  async menu(item: string) {
    await this.press('Game menu');
    await this.press(new RegExp(`^${item}`));
  }

  /** Works at any step; by day a tap on the tile does the same. */
  async openPlayer(name: string) {
    await this.menu('Who’s who');
    await this.tile(name).click();
  }
}
