// One line for each screen and state. A step is a label to tap or a function that works on the stores,
// and the layout is checked again after each.
import { fireEvent, screen } from '@testing-library/react-native';
import { camera } from '../fakes/camera';
import {
  customRole,
  dawn,
  day,
  deck,
  DECK,
  defense,
  draft,
  endGame,
  gameOver,
  night,
  nightOf68,
  noCards,
  opening,
  quickPlay,
  ring,
  rollCall,
  scanning,
  scanningWithoutCamera,
} from '../states';

const pasteNames = () =>
  fireEvent.changeText(screen.getByLabelText('Name for seat 1'), 'Student, Grade\nAnn, 4\nBo, 5');
const showUnknownCard = () => camera.see({ data: '7731' });

export const SCREENS = [
  { route: 'DeckList' },
  { route: 'DeckList', prepare: deck },
  { route: 'DeckBuilder', steps: ['Starters', 'Close', /^Required roles/] },
  { route: 'DeckResult', steps: [draft, 'Seer', 'Swap Seer', 'Close', 'Save'] },
  { route: 'DeckDetail', prepare: deck, params: { deckId: DECK.id }, steps: ['Start game'] },
  { route: 'Arrange', prepare: quickPlay, steps: ['Pull list', 'Close', 'Players'] },
  { route: 'Arrange', prepare: quickPlay, steps: ['Swap cards', 'Cancel', 'Time'] },
  { route: 'Arrange', prepare: noCards, steps: ['Show cards'] },
  { route: 'Arrange', prepare: rollCall, steps: [pasteNames] },
  { route: 'ScanSetup', prepare: scanning, steps: ['Scan options', 'Close', showUnknownCard, 'Pick role'] },
  { route: 'ScanSetup', prepare: scanningWithoutCamera },
  { route: 'TeachCards' },
  { route: 'TeachRole', params: { roleId: 'seer' } },
  { route: 'Labels', prepare: deck, params: { deckId: DECK.id } },
  { route: 'GameHome' },
  { route: 'GameHome', prepare: gameOver },
  { route: 'Board', prepare: opening, steps: ['Game menu', 'Who’s who'] },
  { route: 'Board', prepare: night, steps: ['Game menu', 'Add a note'] },
  { route: 'Board', prepare: nightOf68 },
  { route: 'Board', prepare: ring, steps: ['Game menu', 'End game early'] },
  { route: 'Board', prepare: dawn, steps: ['Game menu', 'Game log'] },
  { route: 'Board', prepare: day, steps: [/^Day clock/, 'Close', /^Cy, seat/, 'Change role'] },
  { route: 'Board', prepare: defense, steps: ['Count votes'] },
  { route: 'Board', prepare: day, steps: [endGame, 'Recap'] },
  { route: 'Timer', steps: ['Edit lengths', 'Close', 'Full-screen clock'] },
  { route: 'Settings', steps: ['Delete all data'] },
  { route: 'RoleGuide', steps: [/^Alpha Wolf/] },
  { route: 'MyBox', steps: [/^Bodyguard cards owned/] },
  { route: 'CustomRoles', prepare: customRole },
  { route: 'CustomRole', steps: ['Change emblem'] },
  { route: 'HowToModerate' },
  { route: 'About' },
  { route: 'Licenses', steps: [/^@babel \/ runtime/] },
];
