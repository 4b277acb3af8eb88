// Fits the table behind src/engine/deck/fairness.ts: a logistic regression, with each number drawn towards 0.
import { BUNDLED_ROLES } from '../../src/data/catalog';
import type { CardCount } from '../../src/data/types';
import { countCards, isPlain, rolesOf, wolvesIn } from '../../src/engine/deck/cards';
import {
  canClaim,
  claimRows,
  CLAIMS,
  CLOSELY_FITTED,
  narrowing,
  PAIRED,
  pairScale,
  tableName,
  tableRows,
  tableTerms,
  USUAL_NARROWING,
} from '../../src/engine/deck/fairness';

/** A deck, and how many of its games the village won and lost to its hunters. */
export interface Sample {
  roleIds: string[];
  won: number;
  lost: number;
}

const SWEEPS = 200;
/** A pairing that fewer decks hold gets no row. */
const FEWEST_DECKS = 60;

type Row = [row: string, amounts: number[]];

function pairingRows(
  specials: readonly CardCount[],
  players: number,
  wolves: number,
  narrowed: number,
): Row[] {
  return specials.flatMap(({ role: { id }, count }): Row[] => [
    [id + PAIRED + CLAIMS, [count * (narrowed - USUAL_NARROWING)]],
    [id + PAIRED + tableName(players, wolves), [count]],
    ...specials
      .filter((other) => id < other.role.id)
      .map((other): Row => [id + PAIRED + other.role.id, [count * other.count * pairScale(players)]]),
  ]);
}

function rowsOf(roleIds: readonly string[]): Row[] {
  const cards = rolesOf(roleIds, BUNDLED_ROLES);
  const [players, wolves] = [cards.length, wolvesIn(cards)];
  const narrowed = narrowing(players, wolves, cards.filter(canClaim).length);
  const terms = tableTerms(players, wolves);
  const rows: [string, number][] = [
    ...tableRows(players, wolves),
    ...claimRows(players, wolves).map((row, place): [string, number] => [
      row,
      place === 0 ? narrowed ** 2 : narrowed,
    ]),
  ];
  const specials = countCards(roleIds, BUNDLED_ROLES).filter(({ role }) => !isPlain(role));
  for (const { role, count } of specials) rows.push([role.id, count]);
  return rows
    .filter(([, amount]) => amount !== 0)
    .map(([row, amount]): Row => [row, terms.map((term) => term * amount)])
    .concat(players <= CLOSELY_FITTED ? pairingRows(specials, players, wolves, narrowed) : []);
}

/** How hard each of a row's numbers is drawn to 0. A pairing or one table's row needs a single number. */
function stiffnessOf(row: string): number[] {
  if (BUNDLED_ROLES.has(row)) return [2, 4, 60, 30, 10];
  if (row.includes(PAIRED)) return [row.endsWith(CLAIMS) ? 10 : 150];
  return /\d/.test(row) ? [row.includes('claims') ? 15 : 60] : [0.3, 0.3, 0.3, 0.3];
}

interface Unknown {
  value: number;
  stiffness: number;
  samples: number[];
  amounts: number[];
}

/** One Newton step for one number at a time. */
export function fitTable(samples: readonly Sample[]): Record<string, number[]> {
  const table = new Map<string, Unknown[]>();
  for (const [sample, { roleIds }] of samples.entries()) {
    for (const [row, amounts] of rowsOf(roleIds)) {
      const unknowns =
        table.get(row) ??
        stiffnessOf(row).map((stiffness): Unknown => ({ value: 0, stiffness, samples: [], amounts: [] }));
      table.set(row, unknowns);
      for (const [place, unknown] of unknowns.entries()) {
        unknown.samples.push(sample);
        unknown.amounts.push(amounts[place]!);
      }
    }
  }

  for (const [row, [first]] of table)
    if (row.includes(PAIRED) && first!.samples.length < FEWEST_DECKS) table.delete(row);

  const leans = new Float64Array(samples.length);
  const unknowns = [...table.values()].flat();
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (const unknown of unknowns) {
      let slope = -unknown.stiffness * unknown.value;
      let curvature = unknown.stiffness;
      unknown.samples.forEach((sample, place) => {
        const { won, lost } = samples[sample]!;
        const amount = unknown.amounts[place]!;
        slope += amount * (won - (won + lost) / (1 + Math.exp(-leans[sample]!)));
        curvature += (amount ** 2 * (won + lost)) / 6;
      });
      const step = slope / curvature;
      unknown.value += step;
      unknown.samples.forEach((sample, place) => (leans[sample]! += step * unknown.amounts[place]!));
    }
  }
  const rows = [...table].map(([row, numbers]): Row => [
    row,
    numbers.map(({ value }) => Number(value.toFixed(2))),
  ]);
  return Object.fromEntries(
    rows.filter(([, numbers]) => numbers.some((number) => Math.abs(number) > 0.01)).sort(),
  );
}
