// A second opinion on the generator, from the role table and the written rules. It shares only
// the list of cards that can kill on night 1.
import { firstNightDeathsOf } from '../generator/qualities';

const ZERO = 500;
/** A death on night 1 is counted as this much weight, so that one sum carries both. */
const DEATH = 2 * ZERO;
const count = (cards, id) => cards.filter((card) => (id === null ? card.wolf : card.id === id)).length;
const isFree = (role, wildCards) =>
  wildCards || role.team === 'village' || (role.wolf && role.team === 'werewolf');

function copyRange(role, { requiredRoleIds, wildCards }, { index, box }) {
  const asked = requiredRoleIds.filter((id) => id === role.id).length;
  const needed = requiredRoleIds
    .flatMap((id) => index.get(id).needs)
    .filter((need) => need.roleId === role.id);
  const least = Math.max(asked, ...needed.map((need) => need.count));
  const owned = Math.min(role.maxCopies, box[role.id]?.owned ?? Infinity);
  const suggested = isFree(role, wildCards) && box[role.id]?.suggest !== false;
  const most = isFree(role, false) ? owned : Math.min(owned, least + 3);
  return [least, suggested ? most : Math.min(owned, asked > 0 ? least : 0)];
}

function wolfCounts({ playerCount, requiredRoleIds }, index) {
  const required = requiredRoleIds.map((id) => index.get(id));
  const asked = count(required, null);
  const usual = [-1, 0, 1]
    .map((step) => Math.round(playerCount / 5) + step)
    .filter((wolves) => wolves >= Math.max(1, asked) && wolves < playerCount - wolves - 1);
  return usual.length > 0 || asked >= playerCount - asked ? usual : [asked];
}

/** A bit for every sum of weights that so many of these roles can make, on top of those in `start`. */
function sums(start, roles, slots, copiesAllowed, death) {
  let table = Array.from({ length: slots + 1 }, (_, size) => (size === 0 ? BigInt(start) : 0n));
  for (const role of roles) {
    const next = table.map(() => 0n);
    for (let copies = 0; copies <= Math.min(slots, role.maxCopies); copies++) {
      if (!copiesAllowed(role, copies)) continue;
      const weight = BigInt(copies * role.weight + (copies > 0 ? death * firstNightDeathsOf(role) : 0));
      for (let size = 0; size + copies <= slots; size++) next[size + copies] |= table[size] << weight;
    }
    table = next;
  }
  return table[slots];
}

const deathsToSpare = (players, wolves) => players - 1 - (2 * wolves + 1);

/** Every balance that some legal deck has; with `safeOnly`, one that can't be won on night 1. */
export function reachableBalances(request, collection, safeOnly = false) {
  let bits = 0n;
  const ranges = new Map(collection.offered.map((role) => [role, copyRange(role, request, collection)]));
  for (const wolves of wolfCounts(request, collection.index)) {
    for (const present of [[], ['seer'], ['villager'], ['seer', 'villager']]) {
      const allowed = (role, copies) => {
        const [least, most] = ranges.get(role);
        if (copies < least || copies > most) return false;
        if (copies === 0) return !present.includes(role.id);
        return role.needs.every((need) => {
          if (need.roleId === null) return wolves >= need.count;
          return need.roleId === role.id ? copies >= need.count : present.includes(need.roleId);
        });
      };
      const side = (wolf) => collection.offered.filter((role) => role.wolf === wolf);
      const death = safeOnly ? DEATH : 0;
      const packs = sums(1n << BigInt(ZERO), side(true), wolves, allowed, death);
      const decks = sums(packs, side(false), request.playerCount - wolves, allowed, death);
      bits |= safeOnly
        ? BigInt.asUintN(DEATH * (deathsToSpare(request.playerCount, wolves) + 1), decks)
        : decks;
    }
  }
  return [...bits.toString(2)]
    .reverse()
    .flatMap((bit, place) => (bit === '1' ? [(place % DEATH) - ZERO] : []));
}

/** All that is wrong with an answer, given the balances that can be reached. */
export function faultsOf(answer, request, collection, balances) {
  if ('error' in answer) return balances.length === 0 ? [] : [`refused: ${answer.error}`];
  const cards = answer.roleIds.map((id) => collection.index.get(id));
  const off = Math.abs(answer.balance - request.targetBalance);
  const isNearestOf = (others) =>
    off <= 2 || others.every((other) => off <= Math.abs(other - request.targetBalance));
  const safeBalances = () => reachableBalances(request, collection, true);
  const deaths = [...new Set(cards)].reduce<number>(
    (sum, card) => sum + firstNightDeathsOf(card as never),
    0,
  );
  const isSafe = deaths <= deathsToSpare(cards.length, count(cards, null));
  const checks = {
    size: cards.length === request.playerCount,
    sum: cards.reduce((sum, card) => sum + card.weight, 0) === answer.balance,
    owned: cards.every((card) => collection.offered.includes(card)),
    copies: [...new Set([...answer.roleIds, ...request.requiredRoleIds])].every((id) => {
      const [least, most] = copyRange(collection.index.get(id), request, collection);
      return count(cards, id) >= least && count(cards, id) <= most;
    }),
    needs: cards.every((card) => card.needs.every((need) => count(cards, need.roleId) >= need.count)),
    wolves: wolfCounts(request, collection.index).includes(count(cards, null)),
    firstNight: isSafe || safeBalances().length === 0,
    nearest: isNearestOf(balances) || (isSafe && isNearestOf(safeBalances())),
    warning: (answer.warning !== null) === off > 2,
  };
  return Object.keys(checks).filter((name) => !checks[name]);
}
