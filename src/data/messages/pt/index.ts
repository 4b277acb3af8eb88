import type { Language } from '../language';
import { alarm } from './alarm';
import { art } from './art';
import { backup } from './backup';
import { board } from './board';
import { briefing } from './briefing';
import { common } from './common';
import { corrections } from './corrections';
import { decks } from './decks';
import { games } from './games';
import { GRAMMAR } from './grammar';
import { help } from './help';
import { kit } from './kit';
import { language } from './language';
import { lessons } from './lessons';
import { marks } from './marks';
import { mechanisms } from './mechanisms';
import { narration } from './narration';
import { odds } from './odds';
import { over } from './over';
import { pacing } from './pacing';
import { people } from './people';
import { prompts } from './prompts';
import { readyMade } from './readyMade';
import { roleScreens } from './roleScreens';
import { roles } from './roles';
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

export default {
  ...GRAMMAR,
  messages: {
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
    ...lessons,
    ...marks,
    ...mechanisms,
    ...narration,
    ...odds,
    ...over,
    ...pacing,
    ...people,
    ...prompts,
    ...readyMade,
    ...roleScreens,
    ...roles,
    ...rulings,
    ...scan,
    ...seating,
    ...settings,
    ...show,
    ...signals,
    ...square,
    ...storage,
    ...story,
    ...system,
    ...timer,
    ...voting,
  },
} satisfies Language;
