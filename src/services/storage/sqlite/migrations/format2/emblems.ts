import * as v from 'valibot';
import type { Sql } from '../../database';
import { convertRecords, unlessDamaged } from '../convert';

const STAR = 'emblem:round-star';

/** For each Material icon that format 1 offered, an emblem of the same thing. */
const EMBLEM_OF_ICON = new Map([
  ['star', STAR],
  ['sword', 'emblem:broadsword'],
  ['axe-battle', 'emblem:battle-axe'],
  ['shield-sword', 'emblem:crenulated-shield'],
  ['chess-knight', 'emblem:chess-knight'],
  ['chess-queen', 'emblem:chess-queen'],
  ['heart', 'emblem:crowned-heart'],
  ['skull-crossbones', 'emblem:skull-crossed-bones'],
  ['candle', 'emblem:candle-light'],
  ['key-variant', 'emblem:key'],
  ['bell', 'emblem:ringing-bell'],
  ['book-open-variant', 'emblem:open-book'],
  ['flask-round-bottom', 'emblem:round-bottom-flask'],
  ['medical-bag', 'emblem:first-aid-kit'],
  ['anvil', 'emblem:anvil'],
  ['barley', 'emblem:wheat'],
  ['chef-hat', 'emblem:chef-toque'],
  ['violin', 'emblem:violin'],
  ['bird', 'emblem:raven'],
  ['snake', 'emblem:snake'],
  ['rodent', 'emblem:rat'],
  ['rabbit', 'emblem:rabbit'],
  ['fish', 'emblem:salmon'],
  ['spider-web', 'emblem:spider-web'],
  ['weather-night', 'emblem:moon-bats'],
  ['white-balance-sunny', 'emblem:heraldic-sun'],
  ['snowflake', 'emblem:snowflake-2'],
  ['diamond-stone', 'emblem:cut-diamond'],
  ['dice-5', 'emblem:perspective-dice-six-faces-five'],
  ['anchor', 'emblem:anchor'],
]);

const RoleWithEmblem = v.looseObject({
  icon: v.pipe(
    v.string(),
    v.transform((icon) => EMBLEM_OF_ICON.get(icon) ?? STAR),
  ),
});
const SavedRole = v.looseObject({ role: RoleWithEmblem });
const Setup = v.looseObject({ customRoles: v.array(RoleWithEmblem) });

/** In their own records, and in the copy that each game keeps. */
export async function giveCustomRolesEmblems(sql: Sql): Promise<void> {
  await convertRecords(sql, 'customRoles', (saved) => v.parse(SavedRole, saved));
  const games = await sql.getAllAsync<{ id: string; setup: string }>(
    `SELECT id, setup FROM games WHERE setup LIKE '%"icon":%'`,
    [],
  );
  for (const { id, setup } of games) {
    const converted = unlessDamaged(() => JSON.stringify(v.parse(Setup, JSON.parse(setup))));
    if (converted) await sql.runAsync('UPDATE games SET setup = ? WHERE id = ?', [converted, id]);
  }
}
