import * as v from 'valibot';
import { CARD_SETS, MAX_PLAYERS, MIN_PLAYERS } from '../../data/catalog';
import { LANGUAGES } from '../../data/messages/languages';
import { SCRIPT_STYLES } from '../../engine';
import { json, wholeBetween } from './schemas/common';
import { clockLength, HouseRulesSchema } from './schemas/game';

const HOUR_MS = 3_600_000;
const off = v.fallback(v.boolean(), (): boolean => false);
const on = v.fallback(v.boolean(), (): boolean => true);

const languageId = v.fallback(
  v.nullable(v.picklist(LANGUAGES.map(({ id }) => id))),
  (): string | null => null,
);

const ownedSets = v.pipe(
  v.array(v.string()),
  v.filterItems((id) => CARD_SETS.some((set) => set.id === id)),
  v.nonEmpty(),
);

const SettingsSchema = v.object({
  /** With none, the app follows the phone, and the table follows the app. */
  language: languageId,
  tableLanguage: languageId,
  ownedSetIds: v.fallback(ownedSets, (): string[] => ['base']),
  dayMs: v.fallback(clockLength, 300_000),
  nightMs: v.fallback(clockLength, 120_000),
  defenseMs: v.fallback(clockLength, 60_000),
  sound: on,
  houseRules: v.fallback(HouseRulesSchema, () => v.parse(HouseRulesSchema, {})),
  scriptStyle: v.fallback(v.picklist(SCRIPT_STYLES), 'story'),
  hideAtDaybreak: off,
  ambience: off,
  dayShrinkMs: v.fallback(wholeBetween(0, HOUR_MS), 0),
  clockRunsInDefense: off,
  lockScreenAlarm: on,
  readNames: on,
  takeFaces: on,
  boardLayout: v.fallback(v.picklist(['grid', 'ring']), 'grid'),
  wildCards: off,
  /** Decks are built to be dealt on the phone, so the cards owned are no limit. */
  noCards: off,
  /** The size that a new deck starts at. */
  playerCount: v.fallback(wholeBetween(MIN_PLAYERS, MAX_PLAYERS), 12),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});

/** A field that is missing or out of range falls back to its default, alone. */
export function parseSettings(text: string | null): Settings {
  return v.parse(v.fallback(json(SettingsSchema), DEFAULT_SETTINGS), text);
}
