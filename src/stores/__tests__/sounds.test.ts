import { answerTo } from '../../../test/quietGame';
import { setupFor } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores } from '../../../test/storage/storeHarness';
import { useLiveGame } from '../liveGame';
import { useSettings } from '../settings';

let played;
const heard = () => played.mock.calls.splice(0).join();

function send(command) {
  expect(useLiveGame.getState().send(command)).toBeNull();
  return heard();
}

const answer = (optionId, ...players) => send(answerTo(liveGame(), optionId, players));

beforeEach(async () => {
  played = (await openOnSql()).feedback.sound.play;
  useLiveGame.getState().begin(setupFor({ roles: ['werewolf', 'magistrate', ...Array(5).fill('villager')] }));
});

test('a howl, a peal and a toll mark the turns of a game, the same whatever happened', () => {
  expect([answer('skip'), answer(), answer(), answer()]).toEqual(['howl', '', 'morning', '']);
  expect([answer('accuse', 2), answer('spare'), answer('overturn')]).toEqual(['', 'toll', '']);
  expect([answer('end-day'), answer(), answer('kill', 3), answer()]).toEqual(['howl', '', 'morning', '']);
  expect(answer('eliminate', 0)).toBe('toll');
});

test('an undo, a note, a restart and a look at a past game replay nothing', async () => {
  expect([answer('skip'), answer(), answer()]).toEqual(['howl', '', 'morning']);
  expect([send({ type: 'undo' }), answer(), send({ type: 'note', player: null, text: 'Tea' })]).toEqual([
    '',
    '',
    '',
  ]);
  await restartStores();
  expect([heard(), answer(), answer('eliminate', 0), answer()]).toEqual(['', '', 'toll', '']);
  const { id } = liveGame().setup;
  await restartStores();
  expect([await useLiveGame.getState().open(id), heard()]).toEqual([true, '']);
});

test('with Sound off, there is none', () => {
  useSettings.getState().update({ sound: false });
  expect([answer('skip'), answer(), answer(), answer(), answer('eliminate', 2)].join('')).toBe('');
});
