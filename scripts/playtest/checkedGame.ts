import { play, type Command, type Game } from '../../src/engine';
import { openContext } from '../../src/engine/game/context';
import { openPrompt } from '../../src/engine/game/flow';
import { phraseOf } from '../../src/engine/game/naming';
import { inStory } from '../../src/engine/game/narration/story';
import type { Prompt } from '../../src/engine/game/prompts/prompt';
import type { Phrase } from '../../src/engine/messages/phrase';
import { inEnglish } from '../../src/engine/messages/render';
import { PLAYED_AT } from '../tableSetup';
import { checkReplay, checkUndo } from './invariants';
import { checkRules, type Card, type Entry } from './referee';

function cardOf(game: Game, prompt: Prompt | null): Card | null {
  if (!prompt) return null;
  const { say, sayAfter = [] } = prompt.script();
  const open = prompt.decoy ? [] : prompt.offers.filter(({ barred }) => !barred);
  return {
    step: prompt.step,
    // The referee hears both styles.
    spoken: [...new Set(say.concat(inStory(game, game.events, say), sayAfter))]
      .map((line) => inEnglish(phraseOf(game, line)))
      .join(' '),
    options: open.map(({ id, pick }) => ({ id, picks: pick?.count ?? 0 })),
  };
}

/** A game in which every command that is taken is checked. */
export class CheckedGame {
  prompt: Prompt | null;
  private card: Card | null = null;
  private readonly history: Entry[] = [];

  constructor(public game: Game) {
    this.prompt = openPrompt(openContext(game));
  }

  send(command: Command): Phrase | null {
    const { game: before, card: cardBefore, history } = this;
    const { game, refusal } = play(before, command, PLAYED_AT);
    if (refusal) return refusal;
    this.game = game;
    this.prompt = openPrompt(openContext(game));
    this.card = cardOf(game, this.prompt);
    checkReplay(before, command, game, history);
    checkUndo(before, game);
    checkRules({
      rules: game.setup.rules,
      command,
      before: before.state,
      after: game.state,
      cardBefore,
      cardAfter: this.card,
      entries: history.slice(before.events.length),
      history,
    });
    return null;
  }
}
