import type { Page } from '@playwright/test';
import { local, said } from './language';

/** Quick Play Arrange and the roll-call start. */
export class Arrange {
  constructor(readonly page: Page) {}

  /** Each is named "Card 1: Seer". */
  get cards() {
    return this.page.getByRole('button', { name: /^Card \d+: / });
  }

  get fields() {
    return this.page.getByRole('textbox', { name: /^Name for seat/ });
  }

  /** `seat` counts from one. */
  field(seat: number) {
    return this.page.getByRole('textbox', { name: said('seating.nameForSeat', { seat }), exact: true });
  }

  names() {
    return this.fields.evaluateAll((fields: HTMLInputElement[]) => fields.map((field) => field.value));
  }

  /** The names of the roles, from card 1 to card `count`. */
  async order(count: number) {
    await this.cards.nth(count - 1).waitFor();
    return (await this.cards.allTextContents()).map((card) => card.split('\n')[1]!);
  }

  /** Through the real clipboard, since that is where a single-line field would lose its line breaks. */
  async paste(seat: number, text: string) {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.page.evaluate((it) => navigator.clipboard.writeText(it), text);
    await this.field(seat).press('ControlOrMeta+v');
  }

  /** Pastes a list, and accepts its preview. */
  async seatList(names: string[]) {
    await this.paste(1, names.join('\n'));
    await this.page.getByRole('button', { name: `Seat ${names.length} players` }).click();
  }

  dealBy(way: 'Quick Play' | 'Scan' | 'Roll call') {
    return this.page.getByRole('radio', { name: local(way), exact: true }).click();
  }

  async addPlayer(name: string) {
    await this.page.getByRole('textbox', { name: 'New player’s name' }).fill(name);
    await this.page.getByRole('button', { name: 'Add player' }).click();
  }
}
