import { aloud, privately, publicly, type Speech } from '../../messages/message';
import type { GameContext, GameSnapshot } from '../context';
import { notices, reminders } from '../listeners';
import { news, privateNotes, revelation } from '../narration/news';
import { diedTonight, playersWhere } from '../players';
import type { PlayerId } from '../record';
import { beginDay } from '../stages';
import { areEyesClosed } from '../time';
import { tableStep, type Prompt, type Script } from './prompt';

/** The line that wakes the table, unless it has been read already. */
export function sunrise(game: GameSnapshot): Speech[] {
  return game.state.stage === 'dawn' && areEyesClosed(game) ? [aloud('dawn.sunrise')] : [];
}

function dawnScript(game: GameContext, dead: PlayerId[]): Script {
  const notes = [...privateNotes(game), ...reminders(game, 'dawn')];
  return {
    title: publicly('dawn.title'),
    icon: 'weather-sunset-up',
    say: [
      ...sunrise(game),
      dead.length > 0 ? aloud('dawn.deaths', { players: dead }) : aloud('dawn.noDeaths'),
      ...dead.flatMap((id) => revelation(game, id)),
      ...news(game),
      ...notices(game),
    ],
    notes: notes.length > 0 ? notes : [{ text: [privately('dawn.noAttacks')], icon: 'sleep' }],
    passLabel: publicly('button.confirm'),
  };
}

export function dawnPrompt(game: GameContext): Prompt {
  const dead = playersWhere(game, (player) => diedTonight(game, player));
  return {
    step: tableStep('dawn'),
    script: () => dawnScript(game, dead),
    carriesNews: true,
    offers: [],
    pass() {
      if (dead.length === 0) game.record({ kind: 'nobodyDied' });
      beginDay(game);
    },
  };
}
