import { play, viewFor, type Command, type Game, type PlayerId } from '../../src/engine';
import { openContext } from '../../src/engine/game/context';
import { openPrompt } from '../../src/engine/game/flow';
import { playerOf } from '../../src/engine/game/players';
import { memoized } from '../../src/engine/memo';
import { inEnglish } from '../../src/engine/messages/render';
import type { BoardView, PromptView } from '../../src/engine/view/types';
import { inWords, type InWords } from '../inWords';
import { PLAYED_AT } from '../tableSetup';

export type Board = InWords<BoardView>;

const boards = new WeakMap<Game, Board>();

/** Plays a game by name, through the same view and commands as the board. A refusal throws. */
export class Moderator {
  /** Every board that was on the screen, oldest first, but for those of a card that a correction rewrote. */
  readonly seen: Board[] = [];

  constructor(public game: Game) {}

  get board(): Board {
    const board = memoized(boards, this.game, () => inWords(viewFor(this.game, 'moderator')));
    if (this.seen.at(-1) !== board) this.seen.push(board);
    return board;
  }

  get prompt(): InWords<PromptView> {
    const { prompt } = this.board;
    if (!prompt) throw new Error('the game is already over');
    return prompt;
  }

  /** The options of the open prompt, a plain pick’s included. */
  offerIds(): string[] {
    return openPrompt(openContext(this.game))?.offers.map(({ id }) => id) ?? [];
  }

  idOf(name: string): PlayerId {
    const found = this.game.state.players.find((player) => player.name === name);
    if (!found) throw new Error(`unknown name ${name}`);
    return found.id;
  }

  namesOf(ids: readonly PlayerId[]): string[] {
    return ids.map((id) => playerOf(this.game, id).name).sort();
  }

  tile(name: string): Board['tiles'][number] | undefined {
    return this.board.tiles.find(({ id }) => id === this.idOf(name));
  }

  send(command: Command): void {
    const { game, refusal } = play(this.game, command, PLAYED_AT);
    if (refusal) throw new Error(inEnglish(refusal));
    this.game = game;
  }

  /** A card counts as read only once the moderator has moved past it. */
  correct(command: Command): void {
    const open = this.board.prompt?.id;
    while (this.seen.length > 0 && this.seen.at(-1)?.prompt?.id === open) this.seen.pop();
    this.send(command);
  }

  choose(optionId: string | null): void {
    this.send({ type: 'chooseOption', promptId: this.prompt.id, optionId });
  }

  tap(name: string): void {
    this.send({ type: 'tapPlayer', promptId: this.prompt.id, player: this.idOf(name) });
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
