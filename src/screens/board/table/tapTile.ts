import { viewFor, type BoardView, type Command, type PlayerId } from '../../../engine';
import { act, openSheet, prepare, useBoard, viewerOf } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { standingOption } from '../step/options';

function commandFor({ prompt, day, tiles }: BoardView, player: PlayerId): Command | null {
  if (!prompt) return null;
  const promptId = prompt.id;
  if (standingOption(prompt, 'accuse')?.chosen) return { type: 'answer', promptId, players: [player] };
  if (prompt.pick || prompt.tally || (prompt.kind === 'day' && day?.pointing))
    return { type: 'tapPlayer', promptId, player };
  const mayAccuse = tiles.some(({ id, life, accused }) => id === player && life === 'alive' && !accused);
  if (prompt.kind !== 'defense' || !mayAccuse) return null;
  return { type: 'nameAccuser', player: day?.accuser === player ? null : player };
}

/** Read at the touch, so that tiles needn't redraw when what the step wants of them changes. */
function commandNow(player: PlayerId): Command | null {
  const { game } = useLiveGame.getState();
  return game && commandFor(viewFor(game, viewerOf(useBoard.getState())), player);
}

export function touchTile(player: PlayerId): void {
  const command = commandNow(player);
  if (command) prepare(command);
}

/** Does what the step wants of a player, or else opens their sheet. */
export function tapTile(player: PlayerId): void {
  const command = commandNow(player);
  if (command) act(command);
  else openSheet({ kind: 'player', player });
}
