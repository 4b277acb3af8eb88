// A moderator who knows no rules, and chooses among what the board shows.
import type { Control, ScreenSnapshot, FastDriver } from './fastDriver';

/** A whole number below `bound`. */
type Dice = (bound: number) => number;

const MOST_TAPS = 6000;

export const isOver = ({ heading }: ScreenSnapshot) => heading === 'Game Over';

export function nextTap(snapshot: ScreenSnapshot, dice: Dice): Control {
  const { controls, inSheet } = snapshot;
  const any = (among: Control[]) => (among.length > 0 ? among[dice(among.length)] : undefined);
  const oneIn = (odds: number, among: Control[]) => (dice(odds) === 0 ? any(among) : undefined);
  const within = (name: string, unless: RegExp) =>
    controls.filter(({ area, label }) => area === name && !unless.test(label));
  const named = (pattern: RegExp) => controls.filter(({ label }) => pattern.test(label));

  const tiles = within('Players', /^(Turn|Mirror) the|, (dead|gone home|picked|hand up|barred)/);
  const choices = within('Choices', /, barred: /).filter(({ checked }) => !checked);
  const bar = within('Next step', /^(Undo$|Previous page$|Show a card$|Back to )|discussion$/);
  // The big button is missing while it waits for a choice.
  const [big, beside] = [bar.filter(({ last }) => last), bar.filter(({ last }) => !last)];
  const votes = named(/^(Accuse|Spare|Eliminate|Most votes)$/);
  const hands = [...named(/more hands?$/), ...within('Only for you', /^$/)];
  const pointedAt = named(/^Most votes$/).length > 0 ? tiles : [];

  function choose() {
    if (inSheet) return any(named(/^End day$/)) ?? named(/^Close$/).at(-1);
    if (big[0]?.label === 'Read on') return big[0];
    if (votes.length > 0) return oneIn(3, choices) ?? oneIn(2, pointedAt) ?? oneIn(2, big) ?? any(votes);
    if (hands.length > 0) return oneIn(4, big) ?? oneIn(3, tiles) ?? any(hands);
    if (big.length > 0) return oneIn(4, choices) ?? oneIn(6, beside) ?? big[0];
    return oneIn(8, beside) ?? oneIn(2, choices) ?? any(tiles) ?? any(choices) ?? any(beside);
  }

  const choice = choose();
  if (!choice) throw new Error(`A dead end: ${JSON.stringify(snapshot)}`);
  return choice;
}

/** Plays the open game to its end. `visit` sees each snapshot, and returns a fresh one if it taps. */
export async function playToTheEnd(
  driver: FastDriver,
  dice: Dice,
  visit?: (snapshot: ScreenSnapshot) => Promise<ScreenSnapshot | void>,
) {
  let snapshot = await driver.look();
  for (let taps = 0; !isOver(snapshot); taps++) {
    if (taps === MOST_TAPS) throw new Error(`The game goes nowhere: ${JSON.stringify(snapshot)}`);
    snapshot = (await visit?.(snapshot)) ?? snapshot;
    snapshot = await driver.tap(nextTap(snapshot, dice));
  }
}
