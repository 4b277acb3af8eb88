import { alarm } from './alarm';
import { art } from './art';
import { board } from './board';
import { common } from './common';
import { decks } from './decks';
import { games } from './games';
import { help } from './help';
import { kit } from './kit';
import { roleScreens } from './roleScreens';
import { scan } from './scan';
import { seating } from './seating';
import { settings } from './settings';
import { storage } from './storage';
import { timer } from './timer';

/** Every sentence of the app, as an ICU message. Its keys and arguments type every use. */
export const ENGLISH = {
  ...alarm,
  ...art,
  ...board,
  ...common,
  ...decks,
  ...games,
  ...help,
  ...kit,
  ...roleScreens,
  ...scan,
  ...seating,
  ...settings,
  ...storage,
  ...timer,
};

export type MessageKey = keyof typeof ENGLISH;
