// States of the stores, for `launch({ prepare })`.
import { viewFor } from '../../src/engine';
import { newSeating } from '../../src/engine/seating/deal';
import { useBuilder } from '../../src/stores/builder';
import { useCustomRoles } from '../../src/stores/customRoles';
import { useDecks } from '../../src/stores/decks';
import { useGroups } from '../../src/stores/groups';
import { useLiveGame } from '../../src/stores/liveGame';
import { addPerson, knownAs, loadPeople } from '../../src/stores/people';
import { useSeating } from '../../src/stores/seating';
import { useSettings } from '../../src/stores/settings';
import { answerTo } from '../quietGame';
import { OWL, plainRoles, sampleDeck, setupFor } from '../storage/samples';
import { camera } from './fakes/camera';

const NAMES = [
  'Bartholomew Woolsley',
  'Wolfeschlegelsteinha',
  'Cy',
  'Di',
  'Ed',
  'Fay',
  'Gus',
  'Hana',
  'Ivo',
  'Jo',
  'Kemal',
  'Lea',
];
const ROLES = ['werewolf', 'seer', 'werewolf', 'bodyguard', 'witch', 'hunter', ...Array(6).fill('villager')];

export const DECK = sampleDeck(1, { name: 'Friday night at the old mill, with pizza', roleIds: ROLES });

export const deck = () => useDecks.getState().save(DECK, DECK.id);
export const draft = () => useBuilder.getState().open(deck());
export const customRole = () => useCustomRoles.getState().save(OWL);

function setUp(mode: string) {
  const setup = setupFor({ roles: ROLES, names: NAMES, mode });
  useSeating.getState().replace(newSeating(setup, mode, setup.seed, setup.seats));
}

export const quickPlay = () => setUp('quick');
export const rollCall = () => setUp('rollCall');
export const noCards = () => setUp('noCards');
export const scanning = () => setUp('scan');

export function scanningWithoutCamera() {
  camera.allows = false;
  scanning();
}

const game = () => useLiveGame.getState().game;
const send = (command) => expect(useLiveGame.getState().send(command)).toBeNull();

/** Makes no choice until the prompt of this role, or of this kind. */
function gameAt(wanted: string, table = { roles: ROLES, names: NAMES }) {
  useLiveGame.getState().begin(setupFor(table));
  const reached = ({ role, kind }) => role?.id === wanted || kind === wanted;
  while (!reached(viewFor(game(), 'moderator').prompt)) send(answerTo(game()));
}

export const opening = () => gameAt('opening');
export const night = () => gameAt('witch');
export const nightOf68 = () => gameAt('seer', { roles: plainRoles(68) });
export const dawn = () => gameAt('dawn');
export const day = () => gameAt('day');

export function ring() {
  useSettings.getState().update({ boardLayout: 'ring' });
  night();
}

export function defense() {
  day();
  send(answerTo(game(), 'accuse', [0]));
}

const eliminate = (player: number) => send({ type: 'eliminate', player, quietly: true });
export const someoneDies = () => eliminate(1);
export const villageWins = () => [0, 2].forEach(eliminate);
export const endGame = () => send({ type: 'endEarly' });

export function gameOver() {
  day();
  endGame();
}

/** A group with a saved deck and a won game. */
export async function club() {
  await loadPeople();
  addPerson(NAMES[0], 'first');
  deck();
  day();
  for (const player of [3, 0, 2]) send({ type: 'eliminate', player, quietly: true });
  useGroups
    .getState()
    .save('club', { name: 'The Friday mill club', memberIds: NAMES.map((name) => knownAs(name).id) });
}
