import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CUSTOM_EMBLEMS } from '../../../src/data/emblems';
import { migrate, MIGRATIONS } from '../../../src/services/storage/sqlite/migrations';
import { t } from '../../../src/services/words';
import { nodeSql, rowsOf, sqliteFile } from '../nodeSql';

/** What format 1 offered, with the label that each had. */
const OFFERED = {
  star: 'Star',
  sword: 'Sword',
  'axe-battle': 'Axe',
  'shield-sword': 'Shield',
  'chess-knight': 'Knight',
  'chess-queen': 'Queen',
  heart: 'Heart',
  'skull-crossbones': 'Skull',
  candle: 'Candle',
  'key-variant': 'Key',
  bell: 'Bell',
  'book-open-variant': 'Book',
  'flask-round-bottom': 'Flask',
  'medical-bag': 'Doctor’s bag',
  anvil: 'Anvil',
  barley: 'Barley',
  'chef-hat': 'Chef’s hat',
  violin: 'Fiddle',
  bird: 'Bird',
  snake: 'Snake',
  rodent: 'Rat',
  rabbit: 'Rabbit',
  fish: 'Fish',
  'spider-web': 'Web',
  'weather-night': 'Moon',
  'white-balance-sunny': 'Sun',
  snowflake: 'Snowflake',
  'diamond-stone': 'Gem',
  'dice-5': 'Die',
  anchor: 'Anchor',
};

it.each([...Object.entries(OFFERED), ['never-offered', 'Star']])(
  'gives a custom role saved with the icon %s the emblem %s, in its games too',
  async (icon, label) => {
    const file = await sqliteFile(readFileSync(path.join(__dirname, 'format-1.db')));
    file.run(`UPDATE shelves SET value = json_replace(value, '$.role.icon', ?) WHERE shelf = 'customRoles'`, [
      icon,
    ]);
    file.run(`UPDATE games SET setup = json_replace(setup, '$.customRoles[0].icon', ?)`, [icon]);
    await migrate(nodeSql(file), MIGRATIONS);

    const emblem = CUSTOM_EMBLEMS.find((offer) => t(offer.label) === label).icon;
    expect(
      rowsOf(
        file,
        `SELECT value ->> '$.role.icon' AS emblem FROM keyValueRecords WHERE kind = 'customRoles'`,
      ),
    ).toEqual([{ emblem }]);
    expect(
      rowsOf(file, `SELECT setup ->> '$.customRoles[0].icon' AS emblem FROM games WHERE id = 'mid-night'`),
    ).toEqual([{ emblem }]);
  },
);
