import { launch, press, wait } from '../app';
import { act, screen } from '@testing-library/react-native';
import { services } from '../../../src/services';
import { useBoard } from '../../../src/stores/board';
import { useLiveGame } from '../../../src/stores/liveGame';
import { usePastGames } from '../../../src/stores/pastGames';
import { useSettings } from '../../../src/stores/settings';
import { OWL, plainRoles, setupFor } from '../../storage/samples';
import { club, customRole, night } from '../states';

async function untilPreloaded(label: string | RegExp) {
  const found = () => screen.queryAllByLabelText(label, { includeHiddenElements: true });
  for (let pause = 0; pause < 5 && found().length === 0; pause++) await wait(500);
  expect(found()).not.toEqual([]);
  expect(screen.queryByLabelText(label)).toBeNull();
}

test('a preloaded board makes no sound and lets the phone sleep', async () => {
  await launch({ prepare: night, route: 'GameHome' });
  const ambience = jest.spyOn(services().sound, 'loopAmbience');
  const awake = jest.spyOn(services().display, 'keepAwake');
  act(() => useSettings.getState().update({ ambience: true }));
  await untilPreloaded(/^Cy, seat 3/);
  expect(ambience).not.toHaveBeenCalled();
  await press('Resume game');
  expect([ambience, awake].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});

test('the town square hides the secrets when it opens, and not when it is preloaded', async () => {
  await launch({ prepare: night, route: 'Timer' });
  await untilPreloaded('Still among you');
  expect(useBoard.getState().hidden).toBe(false);
  await press('Town square');
  expect(useBoard.getState().hidden).toBe(true);
});

test('a preloaded screen that is opened with params starts from them', async () => {
  await launch({ prepare: customRole, route: 'CustomRoles' });
  await untilPreloaded('Save role');
  await press(`Edit ${OWL.name}`);
  expect(screen.getByDisplayValue(OWL.name)).toBeVisible();
});

test('Who’s here? ticks nobody from a game that was deleted while it was preloaded', async () => {
  await launch({ prepare: club, route: 'GameHome' });
  await untilPreloaded('Deck for 12');
  const [{ id }] = usePastGames.getState().games;
  await act(() => usePastGames.getState().remove(id));
  expect(useLiveGame.getState().game).toBeNull();
  await press('Who’s here?');
  expect(screen.getByText('0 playing')).toBeVisible();
});

test('Standings opens on the people of the latest game, though the store had read an earlier table', async () => {
  await launch({ prepare: club, route: 'GameHome' });
  const names = ['Pia', 'Quin', 'Rex', 'Sue', 'Tom'];
  const setup = {
    ...setupFor({ roles: plainRoles(5), names }),
    id: 'later',
    startedAt: '2027-01-01T20:00:00.000Z',
  };
  act(() => useLiveGame.getState().begin(setup));
  await untilPreloaded('Everyone');
  await press('Standings');
  expect(screen.getByLabelText('Everyone')).toBeChecked();
});

test('a screen is preloaded again once it has been opened and left', async () => {
  await launch({ prepare: customRole, route: 'CustomRoles' });
  await untilPreloaded('Save role');
  await press('New role');
  await press('Back');
  await untilPreloaded('Save role');
});
