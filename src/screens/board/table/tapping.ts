import { type PressHandlers } from '../../../components/kit';
import { viewFor, type BoardView, type Command, type PlayerId } from '../../../engine';
import { useBoard, viewerOf } from '../../../stores/board';
import { useLiveGame } from '../../../stores/liveGame';
import { opening, sending } from '../handlers';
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

/**
 * What the step wants of a player, or else their sheet.
 * Read at the touch, so that tiles needn't redraw when that changes.
 */
export function tapping(player: PlayerId): PressHandlers {
  const { game } = useLiveGame.getState();
  const command = game && commandFor(viewFor(game, viewerOf(useBoard.getState())), player);
  return command ? sending(command) : opening({ kind: 'player', player });
}
