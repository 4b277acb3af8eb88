import { create } from 'zustand';
import { boardView, play, resumeGame, startGame, summarize, type Game } from '../engine';
import type { Command } from '../engine/game/commands';
import type { GameSetup } from '../engine/game/record';
import { services } from '../services';
import { toast } from '../services/feedback/toast';
import { saveChange, unsavedChanges } from '../services/storage/saveQueue';

interface LiveGameStore {
  /** The game on the board, running or over. */
  game: Game | null;
  /** Gives the reason when the command is refused. */
  send: (command: Command) => string | null;
  /** The game that was on the board stays saved, and can be opened again. */
  begin: (setup: GameSetup) => void;
  /** Puts a saved game on the board. A damaged one gets a message, and false. */
  open: (id: string) => Promise<boolean>;
}

export const useLiveGame = create<LiveGameStore>((set, get) => {
  function keep(game: Game, playedAt: string): void {
    set({ game });
    const { setup, events, draft } = game;
    const value = { record: { setup, events, draft }, summary: summarize(game), playedAt };
    saveChange({ place: 'games', key: setup.id, value });
  }

  return {
    game: null,

    send(command) {
      const before = get().game;
      if (!before) return 'No game is open.';
      const now = new Date().toISOString();
      const { game, refusal } = play(before, command, now);
      if (game !== before) keep(game, now);
      return refusal;
    },

    begin: (setup) => keep(startGame(setup), setup.startedAt),

    async open(id) {
      if (get().game?.setup.id === id) return true;
      try {
        const unsaved = unsavedChanges().filter((change) => change.place === 'games');
        const record =
          unsaved.find(({ key }) => key === id)?.value?.record ?? (await services().repository.readGame(id));
        const game = resumeGame(record);
        // Damage that only shows when the game is drawn must surface here, not at every start.
        boardView(game);
        set({ game });
        return true;
      } catch {
        toast.error('A saved game is damaged', 'It could not be opened. Everything else is fine.');
        return false;
      }
    },
  };
});
