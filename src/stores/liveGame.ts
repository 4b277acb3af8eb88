import { create } from 'zustand';
import {
  play,
  resumeGame,
  startGame,
  summarize,
  viewFor,
  type Command,
  type Game,
  type GameRecord,
  type GameSetup,
  type TimePlan,
} from '../engine';
import { playedBy } from '../engine/people';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { saveChange, unsavedChanges } from '../services/storage/saveQueue';
import { t, words } from '../services/words';
import { rememberPlayers, withPeople, withPerson } from './playersAsPeople';

export interface DatedGame {
  game: Game;
  playedAt: string;
}

interface LiveGameStore {
  /** The game on the board: the one in play, or a past one that is being looked at. */
  game: Game | null;
  /** The game that takes commands, and that the clocks follow. It can have just ended. */
  inPlay: Game | null;
  /** Plays a command on the board, and gives the reason when it is refused. A past game refuses all. */
  send: (command: Command) => string | null;
  /** Plays a command on the game in play, whatever is on the board. */
  sendToGameInPlay: (command: Command) => string | null;
  /** The game that was in play stays saved, and can be opened again. */
  begin: (setup: GameSetup) => void;
  /** Gives the game in play other clocks, or the settings' again. */
  replan: (plan: TimePlan | null) => void;
  /** Puts a saved game on the board, and in play unless it is over. A damaged one gets a message, and false. */
  open: (id: string) => Promise<boolean>;
  /** Puts the past game on the board back in play. */
  reopen: () => void;
  close: (id: string) => void;
  /** Changes games' records outside of play, saves them, and shows the change wherever one is open. */
  rewrite: (games: Iterable<DatedGame>, change: (game: Game) => GameRecord) => void;
  /** For games in which forgotten people lost their seats. An Undo would otherwise make them people again. */
  unlinkForgotten: (games: Iterable<DatedGame>, ids: string[]) => void;
}

export function isLookingBack({ game, inPlay }: LiveGameStore): boolean {
  return game !== inPlay;
}

async function loadGame(id: string): Promise<Game> {
  const unsaved = unsavedChanges().filter((change) => change.place === 'games');
  const record = unsaved.find(({ key }) => key === id)?.value?.record;
  return resumeGame(record ?? (await services().repository.readGame(id)));
}

function saveGame(game: Game, playedAt: string): void {
  const { setup, events, draft } = game;
  const value = { record: { setup, events, draft }, summary: summarize(game), playedAt };
  saveChange({ place: 'games', key: setup.id, value });
}

type Move = ReturnType<typeof play> & { now: string };

const latestMoves = new WeakMap<Game, Move & { asked: string }>();
/** A move bears the time at which it was worked out, so an older one is worked out again. */
const FRESH_MS = 1000;

/** What a command makes of a game. It changes nothing, and costs nothing when asked again at once. */
export function moveBy(command: Command, before: Game): Move {
  const asked = JSON.stringify(command);
  const latest = latestMoves.get(before);
  if (latest?.asked === asked && Math.abs(Date.now() - Date.parse(latest.now)) < FRESH_MS) return latest;
  const now = new Date().toISOString();
  const move = { ...play(before, command, now), now, asked };
  latestMoves.set(before, move);
  return move;
}

export const useLiveGame = create<LiveGameStore>((set, get) => {
  function keep(game: Game, before: Game | null, playedAt: string, onBoard: boolean): void {
    // Queued first, since a listener may answer with a command of its own.
    saveGame(game, playedAt);
    void rememberPlayers(game, before).then((forgotten) => {
      const { inPlay, unlinkForgotten } = get();
      if (inPlay && forgotten.length > 0) unlinkForgotten([{ game: inPlay, playedAt }], forgotten);
    });
    set(onBoard ? { game, inPlay: game } : { inPlay: game });
  }

  return {
    game: null,
    inPlay: null,

    send: (command) => (isLookingBack(get()) ? t('games.notInPlay') : get().sendToGameInPlay(command)),

    sendToGameInPlay(command) {
      const before = get().inPlay;
      if (!before) return t('games.notInPlay');
      const { game, refusal, now } = moveBy(withPerson(command, before), before);
      latestMoves.delete(before);
      if (game !== before) keep(game, before, now, !isLookingBack(get()));
      return refusal && words(refusal);
    },

    begin: (setup) => keep(startGame(withPeople(setup)), null, setup.startedAt, true),

    replan(plan) {
      const game = get().inPlay;
      if (!game) return;
      const { plan: replaced, ...setup } = game.setup;
      keep(
        { ...game, setup: plan ? { ...setup, plan } : setup },
        game,
        new Date().toISOString(),
        !isLookingBack(get()),
      );
    },

    async open(id) {
      try {
        const game = [get().inPlay, get().game].find((held) => held?.setup.id === id) ?? (await loadGame(id));
        // Damage that only shows when the game is drawn must surface here, not at every start.
        const over = viewFor(game, 'moderator').phase === 'over';
        const other = get().inPlay === game ? null : get().inPlay;
        set({ game, inPlay: over ? other : game });
        return true;
      } catch {
        toast.error(t('storage.gameDamaged'), t('storage.gameDamagedDetail'));
        return false;
      }
    },

    reopen: () => set({ inPlay: get().game }),

    rewrite(games, change) {
      for (const { game, playedAt } of games) {
        const { id } = game.setup;
        const { inPlay } = get();
        // A clock may have moved the game in play while the others were being read.
        const changed = resumeGame(change(inPlay?.setup.id === id ? inPlay : game));
        saveGame(changed, playedAt);
        const latest = (held: Game | null): Game | null => (held?.setup.id === id ? changed : held);
        set({ game: latest(get().game), inPlay: latest(inPlay) });
      }
    },

    unlinkForgotten: (games, ids) => get().rewrite(games, (game) => playedBy(game, { ids }, null)),

    close(id) {
      const unlessClosed = (game: Game | null): Game | null => (game?.setup.id === id ? null : game);
      set({ game: unlessClosed(get().game), inPlay: unlessClosed(get().inPlay) });
    },
  };
});
