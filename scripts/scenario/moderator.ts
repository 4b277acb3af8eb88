import { boardView, play, type Command, type Game } from '../../src/engine';
import { openPrompt } from '../../src/engine/game/flow';
import { openTable } from '../../src/engine/game/table';
import type { BoardView, PromptView } from '../../src/engine/view/types';
import { PLAYED_AT } from '../tableSetup';

/** Plays a game by name, through the same view and commands as the board. A refusal throws. */
export class Moderator {
  /** Every board that was on the screen, oldest first. */
  readonly seen: BoardView[] = [];

  constructor(public game: Game) {}

  get board(): BoardView {
    const board = boardView(this.game);
    if (this.seen.at(-1) !== board) this.seen.push(board);
    return board;
  }

  get prompt(): PromptView {
    const { prompt } = this.board;
    if (!prompt) throw new Error('the game is already over');
    return prompt;
  }

  /** The options of the open prompt, a plain pick’s included. */
  offerIds(): string[] {
    return openPrompt(openTable(this.game))?.offers.map(({ id }) => id) ?? [];
  }

  seatOf(name: string): number {
    const seat = this.game.state.seats.findIndex((player) => player.name === name);
    if (seat < 0) throw new Error(`unknown name ${name}`);
    return seat;
  }

  namesOf(seats: readonly number[]): string[] {
    return seats.flatMap((seat) => this.game.state.seats[seat]?.name ?? []).sort();
  }

  send(command: Command): void {
    const { game, refusal } = play(this.game, command, PLAYED_AT);
    if (refusal) throw new Error(refusal);
    this.game = game;
  }

  choose(optionId: string | null): void {
    this.send({ type: 'chooseOption', promptId: this.prompt.id, optionId });
  }

  tap(name: string): void {
    this.send({ type: 'tapSeat', promptId: this.prompt.id, seat: this.seatOf(name) });
  }

  countHands(hands: number): void {
    this.send({ type: 'countHands', promptId: this.prompt.id, hands });
  }

  /** Chooses the option and taps the names, if any are given, then confirms. */
  answer(optionId?: string, ...names: string[]): void {
    if (optionId) this.choose(optionId);
    for (const name of names) this.tap(name);
    this.send({ type: 'answer', promptId: this.prompt.id });
  }
}
