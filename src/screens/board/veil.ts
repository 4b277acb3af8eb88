// The game as a player may see it. Secrets are taken out of the data, so no part can show one by mistake.
import { roleOf, TEAM_NAMES } from '../../data/catalog';
import { boardView, type Game } from '../../engine';
import { bareName } from '../../engine/game/phrases';
import type { BoardView, LogEntry, PromptView, TileView } from '../../engine/view/types';

export interface ShownBoard extends BoardView {
  veiled: boolean;
  /** How much of the prompt is held back. With `all`, it can't be answered. */
  withheld: 'none' | 'some' | 'all';
}

type Filter = (text: string) => boolean;

/** Passes text that names no role of this game and no team of killers. */
function harmlessIn(game: Game): Filter {
  const words = game.state.cast
    .map((id) => bareName(roleOf(game.roles, id)))
    .concat(TEAM_NAMES.werewolf, TEAM_NAMES.vampire)
    .map((word) => word.toLowerCase());
  return (text) => !words.some((word) => ` ${text.toLowerCase()}`.includes(` ${word}`));
}

function veilTile(tile: TileView, openPick: boolean): TileView {
  return {
    ...tile,
    role: null,
    team: null,
    life: tile.unannounced ? 'alive' : tile.life,
    unannounced: false,
    badges: tile.badges.filter(({ secret }) => !secret),
    awake: false,
    picked: openPick && tile.picked,
    barred: null,
  };
}

function isWhollySecret({ kind, role, say, options, tally }: PromptView, harmless: Filter): boolean {
  return (
    role !== null ||
    kind === 'dawn' ||
    (kind === 'opening' && !say.every(harmless)) ||
    options.some(({ chosen, secret }) => chosen && secret) ||
    Boolean(tally?.watched.length)
  );
}

function blankPrompt({ id }: PromptView): PromptView {
  return {
    id,
    kind: 'call',
    role: null,
    title: 'Secrets are hidden',
    icon: 'lock',
    progress: null,
    say: [],
    sayAfter: null,
    secrets: [],
    signals: [],
    options: [],
    pick: null,
    tally: null,
    pretend: false,
    decoy: false,
    confirmLabel: '',
    unfinished: null,
  };
}

function veilPrompt(prompt: PromptView | null, harmless: Filter): Pick<ShownBoard, 'prompt' | 'withheld'> {
  if (!prompt) return { prompt, withheld: 'none' };
  if (isWhollySecret(prompt, harmless)) return { prompt: blankPrompt(prompt), withheld: 'all' };
  const sentences = prompt.say.flatMap((line) => line.split(/(?<=[.!?]) /));
  const say = sentences.filter(harmless);
  const options = prompt.options.filter(({ secret }) => !secret);
  return {
    prompt: { ...prompt, say, options, secrets: [], signals: [] },
    withheld: say.length < sentences.length || prompt.secrets.length > 0 ? 'some' : 'none',
  };
}

export function shownBoard(game: Game, veiled: boolean): ShownBoard {
  const board = boardView(game);
  if (!veiled) return { ...board, veiled, withheld: 'none' };
  const harmless = harmlessIn(game);
  const { prompt, withheld } = veilPrompt(board.prompt, harmless);
  const tiles = board.tiles.map((tile) => veilTile(tile, withheld !== 'all'));
  return {
    ...board,
    veiled,
    withheld,
    prompt,
    tiles,
    alive: tiles.filter(({ life }) => life === 'alive').length,
    day: board.day && { ...board.day, notices: board.day.notices.filter(harmless) },
    ending: null,
  };
}

export function veilLog(game: Game, log: readonly LogEntry[]): LogEntry[] {
  const harmless = harmlessIn(game);
  return log
    .filter(
      ({ secret, phase, text, outcome }) =>
        !secret && phase !== 'over' && harmless(`${text} ${outcome ?? ''}`),
    )
    .map((entry) => (entry.heading ? entry : { ...entry, icon: 'circle-small', team: null }));
}
