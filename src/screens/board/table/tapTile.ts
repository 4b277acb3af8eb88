import { viewFor, type Command, type PlayerId } from '../../../engine';
import type { BoardView } from '../../../engine/view/types';
import { act, openSheet, useBoard, viewerOf } from '../../../stores/board';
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

/** Does what the step wants of a player, or else opens their sheet. Tiles needn't redraw when that changes. */
export function tapTile(player: PlayerId): void {
  const { game } = useLiveGame.getState();
  const command = game && commandFor(viewFor(game, viewerOf(useBoard.getState())), player);
  if (command) act(command);
  else openSheet({ kind: 'player', player });
}
