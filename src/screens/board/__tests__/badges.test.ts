import { botAnswer } from '../../../../scripts/playtest/bot';
import { PLAYED_AT } from '../../../../scripts/tableSetup';
import { setupFor } from '../../../../test/storage/samples';
import { play, startGame, viewFor } from '../../../engine';
import { seededRandom } from '../../../engine/random';
import type { TileView } from '../../../engine/view/types';
import { badgesOn, rimOn } from '../table/badges';

const ROLES = [
  'werewolf',
  'martyr',
  'magistrate',
  'cupid',
  'seer',
  'apprentice-seer',
  'bodyguard',
  'villager',
];

const glimpse = (tile: TileView, secrets: boolean) => [rimOn(tile, secrets), badgesOn(tile, secrets, 3)];

test('with eyes open, a tile that holds a secret looks like any other until the eye is held', () => {
  const kept = new Set<string>();
  for (let seed = 0; seed < 20; seed++) {
    const random = seededRandom(seed);
    let game = startGame(setupFor({ roles: ROLES }));
    for (let board; (board = viewFor(game, 'moderator')).prompt;) {
      for (const tile of board.eyesClosed ? [] : board.tiles) {
        const secret = tile.awake ? 'awake' : tile.pointedAt ? 'pointed at' : tile.badges[0]?.kind;
        if (!secret || tile.accusedToday || tile.unannounced) continue;
        kept.add(secret);
        expect(glimpse(tile, false)).toEqual(['plain', []]);
        expect(glimpse(tile, true)).not.toEqual(['plain', []]);
      }
      game = play(game, botAnswer(game, random), PLAYED_AT).game;
    }
  }
  expect([...kept]).toEqual(expect.arrayContaining(['awake', 'pointed at', 'lover']));
});
