import { setTimeout as sleep } from 'node:timers/promises';
import { OWL, setupFor } from '../../../test/storage/samples';
import { liveGame, openOnSql, restartStores, takeToasts } from '../../../test/storage/storeHarness';
import { BUNDLED_ROLES } from '../../data/catalog';
import { LANGUAGES } from '../../data/messages/languages';
import { roleScript, viewFor } from '../../engine';
import { BLANK_ROLE_FORM, buildCustomRole, customRoleProblems, searchRoles } from '../../engine/catalog';
import { dateFormats } from '../../services/dates';
import {
  cardName,
  forTable,
  inNameOrder,
  playerName,
  roleDescription,
  setLanguages,
  t,
  useLanguages,
  words,
} from '../../services/words';
import { chooseLanguage } from '../language';
import { deleteAllData, onAppStateChange } from '../lifecycle';
import { useLiveGame } from '../liveGame';
import { useSettings } from '../settings';
import { useTimer } from '../timer';

jest.mock('../../data/messages/languages', () => {
  const { ENGLISH_LANGUAGE, LANGUAGES } = jest.requireActual('../../data/messages/languages');
  function listed(id, messages, roles = {}) {
    const language = { ...ENGLISH_LANGUAGE, locale: id, messages, roles };
    return { id, name: id, load: jest.fn(async () => ({ default: language })) };
  }
  const spanish = {
    ...ENGLISH_LANGUAGE.messages,
    'common.done': 'Listo',
    'kit.quoted': '«{words}»',
    'alarm.day': 'Fin del día',
    'seating.seatName': 'Asiento {seat}',
    'defense.speak': '{player}, defiéndete.',
    'opening.look': 'Mira tu carta.',
    'usualCall.kill': 'Señala.',
    'roleScreens.side.village': 'Juega con la aldea.',
  };
  return {
    ENGLISH_LANGUAGE,
    LANGUAGES: [
      LANGUAGES[0],
      listed('es', spanish, {
        seer: { name: 'Vidente' },
        witch: { name: 'Bruja' },
        tanner: { name: 'Ánima' },
      }),
      listed('de', { 'common.done': 'Fertig' }),
    ],
  };
});

const [seer, tanner, witch] = ['seer', 'tanner', 'witch'].map((id) => BUNDLED_ROLES.get(id));
let feedback;

function choose(settings) {
  for (const [setting, id] of Object.entries(settings)) chooseLanguage(setting, id);
  return sleep(1);
}

beforeEach(async () => {
  ({ feedback } = await openOnSql());
});

test.each([
  [['ja', 'de', 'es'], 'Fertig', ['de']],
  [['en', 'es'], 'Done', []],
  [['tlh'], 'Done', []],
])('a phone that prefers %j reads “%s”, and loads no other language', async (preferred, done, loaded) => {
  jest.clearAllMocks();
  feedback.preferredLanguages.mockReturnValue(preferred);
  await restartStores();
  expect(t('common.done')).toBe(done);
  expect(LANGUAGES.filter(({ load }) => load.mock?.calls.length).map(({ id }) => id)).toEqual(loaded);
  expect(feedback.loadLocaleData).toHaveBeenLastCalledWith(loaded[0] ?? 'en-GB');
});

test('the app follows the phone until it is told otherwise, and again once all data is deleted', async () => {
  feedback.preferredLanguages.mockReturnValue(['de']);
  onAppStateChange();
  await sleep(1);
  expect(t('common.done')).toBe('Fertig');
  await choose({ language: 'es' });
  await restartStores();
  expect(t('common.done')).toBe('Listo');
  expect(dateFormats().evening.format(new Date(2026, 0, 2))).toMatch(/^viernes/);
  await deleteAllData();
  expect(t('common.done')).toBe('Fertig');
});

test('the last choice stands, though an earlier one is slower to load', async () => {
  const german = await LANGUAGES[2].load();
  LANGUAGES[2].load.mockImplementationOnce(() => sleep(5, german));
  void choose({ language: 'de' });
  await choose({ language: 'es' });
  await sleep(10);
  expect(t('common.done')).toBe('Listo');
});

describe('a language that won’t load', () => {
  const [, spanish, german] = LANGUAGES;
  const failOnce = ({ load }) => load.mockRejectedValueOnce(new Error('Failed to fetch'));
  const TOLD = [expect.stringContaining('Could not load that language')];

  test.each(['language', 'tableLanguage'])(
    'as the %s leaves the old one chosen, and says so',
    async (key) => {
      await choose({ [key]: 'es' });
      failOnce(german);
      await choose({ [key]: 'de' });
      expect([forTable.t('common.done'), takeToasts()]).toEqual(['Listo', TOLD]);
      await restartStores();
      expect(useSettings.getState()[key]).toBe('es');
      await choose({ [key]: 'de' });
      expect(forTable.t('common.done')).toBe('Fertig');
    },
  );

  test('is not told of once another has been chosen', async () => {
    failOnce(german);
    void choose({ language: 'de' });
    await choose({ language: 'es' });
    expect([t('common.done'), takeToasts()]).toEqual(['Listo', []]);
  });

  test('goes back past another that failed too', async () => {
    [german, spanish].forEach(failOnce);
    void choose({ language: 'de' });
    await choose({ language: 'es' });
    expect([useSettings.getState().language, takeToasts()]).toEqual([null, TOLD]);
  });

  test('at the start stays chosen, and is tried again on each return to the app', async () => {
    await choose({ language: 'de' });
    failOnce(german);
    expect([await restartStores(), takeToasts()]).toEqual(['ready', TOLD]);
    failOnce(german);
    onAppStateChange();
    await sleep(1);
    expect([useSettings.getState().language, takeToasts()]).toEqual(['de', TOLD]);
  });

  test.each(['language', 'tableLanguage'])(
    'at the start loads once it is chosen again as the %s',
    async (key) => {
      await choose({ [key]: 'de' });
      setLanguages(useLanguages.getInitialState());
      failOnce(german);
      await restartStores();
      expect([forTable.t('common.done'), takeToasts()]).toEqual(['Done', TOLD]);
      await choose({ [key]: 'de' });
      expect(forTable.t('common.done')).toBe('Fertig');
    },
  );
});

test('the table hears and sees its own language, in its own quotation marks', async () => {
  useLiveGame.getState().begin(setupFor({ roles: ['werewolf', 'seer', 'villager', 'villager', 'villager'] }));
  await choose({ tableLanguage: 'es' });
  const { title, say } = viewFor(liveGame(), 'moderator').prompt;
  expect([title, ...say].map(words)).toEqual(expect.arrayContaining(['Welcome', 'Mira tu carta.']));
  const speech = { key: 'defense.speak', args: { player: 'Seat 4' }, aloud: true };
  expect(t('board.then', { speech })).toBe('Then: «Asiento 4, defiéndete.»');
  expect([playerName('Seat 4'), forTable.playerName('Seat 4'), forTable.roleName(seer)]).toEqual([
    'Seat 4',
    'Asiento 4',
    'Vidente',
  ]);
});

test('a role is shown, found and kept from namesakes under both its names, and sorted by the new one', async () => {
  expect(cardName(seer)).toBe('Seer');
  await choose({ language: 'es' });
  const roles = [OWL, seer, tanner, witch];
  expect(inNameOrder(roles).map(cardName)).toEqual([
    OWL.name,
    'Ánima (Tanner)',
    'Bruja (Witch)',
    'Vidente (Seer)',
  ]);
  for (const typed of ['vid', 'seer', 'Vidente (Seer)'])
    expect(searchRoles(roles, typed, words)).toEqual([seer]);
  expect(customRoleProblems({ ...BLANK_ROLE_FORM, name: 'bruja' }, [], [words]).name.args.role).toBe(witch);
});

test('a custom role can’t take a name that only the table hears', async () => {
  await choose({ tableLanguage: 'es' });
  const form = { ...BLANK_ROLE_FORM, name: 'bruja' };
  expect(customRoleProblems(form, [], [words, forTable.words]).name.args.role).toBe(witch);
});

test('a custom role that was made in English is described and called in the new language', async () => {
  const form = { ...BLANK_ROLE_FORM, name: 'Owl', power: 'kill' };
  const roles = ['', 'Point to your victim.'].map((words) => buildCustomRole('owl', { ...form, words }));
  await choose({ language: 'es' });
  for (const role of roles) {
    expect(roleDescription(role)).toMatch(/^Juega con la aldea\./);
    expect(words(roleScript(role).calls[0].say)).toContain('Señala.');
  }
});

test('a waiting alarm is worded again', async () => {
  useTimer.getState().start('day');
  await choose({ language: 'es' });
  expect(feedback.alarm.set).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Fin del día' }));
});
