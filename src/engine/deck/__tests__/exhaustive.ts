// A second opinion on the generator, from the role table and the written rules. It shares no code with it.

const ZERO = 1000;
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

/** For each number of cards, a bit for every sum of weights that so many of these roles can make. */
function sums(roles, slots, copiesAllowed) {
  let table = Array.from({ length: slots + 1 }, (_, size) => (size === 0 ? 1n << BigInt(ZERO) : 0n));
  for (const role of roles) {
    const next = table.map(() => 0n);
    for (let copies = 0; copies <= Math.min(slots, role.maxCopies); copies++) {
      if (!copiesAllowed(role, copies)) continue;
      const weight = BigInt(copies * role.weight);
      for (let size = 0; size + copies <= slots; size++) next[size + copies] |= table[size] << weight;
    }
    table = next;
  }
  return [...table[slots].toString(2)].reverse().flatMap((bit, place) => (bit === '1' ? [place - ZERO] : []));
}

/** Every balance that some legal deck has. */
export function reachableBalances(request, collection) {
  const balances = new Set<number>();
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
      const packs = sums(
        collection.offered.filter((role) => role.wolf),
        wolves,
        allowed,
      );
      const others = sums(
        collection.offered.filter((role) => !role.wolf),
        request.playerCount - wolves,
        allowed,
      );
      for (const pack of packs) for (const other of others) balances.add(pack + other);
    }
  }
  return [...balances];
}

/** All that is wrong with an answer, given the balances that can be reached. */
export function faultsOf(answer, request, collection, balances) {
  if ('error' in answer) return balances.length === 0 ? [] : [`refused: ${answer.error}`];
  const cards = answer.roleIds.map((id) => collection.index.get(id));
  const off = Math.abs(answer.balance - request.targetBalance);
  const leastOff = Math.min(...balances.map((balance) => Math.abs(balance - request.targetBalance)));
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
    nearest: off <= Math.max(2, leastOff),
    warning: (answer.warning !== null) === leastOff > 2,
  };
  return Object.keys(checks).filter((name) => !checks[name]);
}
