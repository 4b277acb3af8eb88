import { alarm } from './alarm';
import { art } from './art';
import { backup } from './backup';
import { board } from './board';
import { briefing } from './briefing';
import { common } from './common';
import { corrections } from './corrections';
import { decks } from './decks';
import { games } from './games';
import { help } from './help';
import { kit } from './kit';
import { language } from './language';
import { lessons } from './lessons';
import { marks } from './marks';
import { mechanisms } from './mechanisms';
import { narration } from './narration';
import { over } from './over';
import { odds } from './odds';
import { people } from './people';
import { pacing } from './pacing';
import { prompts } from './prompts';
import { readyMade } from './readyMade';
import { roles } from './roles';
import { roleScreens } from './roleScreens';
import { rulings } from './rulings';
import { scan } from './scan';
import { seating } from './seating';
import { settings } from './settings';
import { show } from './show';
import { signals } from './signals';
import { square } from './square';
import { storage } from './storage';
import { story } from './story';
import { system } from './system';
import { timer } from './timer';
import { voting } from './voting';

/** What a game can say. The names of their arguments are those of `ARGUMENT_KINDS`. */
export const GAME_MESSAGES = {
  ...lessons,
  ...marks,
  ...mechanisms,
  ...narration,
  ...prompts,
  ...roles,
  ...signals,
  ...story,
  ...voting,
};

/** Every sentence of the app, as an ICU message. Its keys and arguments type every use. */
export const ENGLISH = {
  ...GAME_MESSAGES,
  ...alarm,
  ...art,
  ...backup,
  ...board,
  ...briefing,
  ...common,
  ...corrections,
  ...decks,
  ...games,
  ...help,
  ...kit,
  ...language,
  ...odds,
  ...people,
  ...over,
  ...pacing,
  ...readyMade,
  ...roleScreens,
  ...rulings,
  ...scan,
  ...seating,
  ...settings,
  ...show,
  ...square,
  ...storage,
  ...system,
  ...timer,
};

export type MessageKey = keyof typeof ENGLISH;

/** A key whose message takes no arguments, for tables of labels. */
export type LabelKey = {
  [Key in MessageKey]: (typeof ENGLISH)[Key] extends `${string}{${string}` ? never : Key;
}[MessageKey];
