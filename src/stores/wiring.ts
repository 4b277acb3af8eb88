import { useLanguages } from '../services/words';
import { useBoard } from './board';
import { moveClocksWithGame, moveGameWithClocks } from './gameClock';
import { followLanguageChoice } from './language';
import { useLiveGame } from './liveGame';
import { useSettings } from './settings';
import { soundTurnOfGame } from './sounds';
import { fitClocksToSettings, useTimer } from './timer';
import { syncLockScreenAlarm } from './timerAlarm';
import { followGameOnBoard, saveViewpoint } from './viewpoints';

let subscriptions: (() => void)[] = [];

/** Every way in which one store follows another. */
export function wireStores(): void {
  for (const unsubscribe of subscriptions) unsubscribe();
  subscriptions = [
    useLiveGame.subscribe(({ game, inPlay }, before) => {
      if (game !== before.game) followGameOnBoard(game, before.game);
      if (inPlay === before.inPlay) return;
      soundTurnOfGame(inPlay, before.inPlay);
      moveClocksWithGame(inPlay, before.inPlay);
    }),
    useTimer.subscribe(moveGameWithClocks),
    useSettings.subscribe(fitClocksToSettings),
    useSettings.subscribe(followLanguageChoice),
    useLanguages.subscribe(() => syncLockScreenAlarm(useTimer.getState())),
    useBoard.subscribe(saveViewpoint),
  ];
}
